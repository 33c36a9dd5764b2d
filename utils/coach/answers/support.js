// Answers that encourage or advise. None says how much is left, which would read as an offer.
import { FEELINGS, MOMENTS } from "../../../content/coach/moments.js";
import { REPLIES } from "../../../content/coach/replies.js";
import { dailyTip } from "../../guidance/dailyTip.js";
import { slippedLately } from "../../guidance/slip.js";
import { ifThenAt, stepDetail } from "../../guidance/stepDetail.js";
import { blockHolds } from "../../time/riskyBlocks.js";
import { chooserOf } from "../understand.js";
import { date, figure, hoursOf, listed, quantity, say } from "../wording.js";
import { sinceLastUse, standing } from "./figures.js";
import { stepNamedIn } from "./plan.js";

const POINTS_FROM_GUIDANCE = 2;

function entryChooser(entries) {
  const choose = chooserOf(Object.fromEntries(Object.entries(entries).map(([name, { signs }]) => [name, signs])));
  return (reading) => entries[choose(reading)];
}

const momentIn = entryChooser(MOMENTS);
const feelingIn = entryChooser(FEELINGS);

const reason = ({ profile }) => profile.motivation && `In your own words: “${profile.motivation}”`;

const detailOf = (situation, { index }) => stepDetail({ ...situation, index });

function tally(situation) {
  const { stage, used, limit, over } = situation;
  if (stage === "preview" || used === 0) return null;
  if (limit === 0 || over > 0) return standing(situation);
  return `With ${quantity(used, situation)} logged, you are still within today’s limit of ${figure(limit, situation)}.`;
}

export const greeting = (situation) => say("Hello.", standing(situation), "What’s on your mind?");

export function craving(situation, reading) {
  const moment = momentIn(reading);
  // Someone who may be at the wheel is not sent to a screen.
  if (moment === MOMENTS.travel) return say(REPLIES.cravingsPass, moment.tactic);
  const plan = ifThenAt({ ...situation, orGeneral: true });
  const advice = plan ? `Your own plan is: “${plan.text}”` : (moment?.tactic ?? REPLIES.whileItPasses);
  return say(REPLIES.craving, advice, reason(situation));
}

export const slip = (situation, reading) =>
  say(REPLIES.slip, tally(situation), momentIn(reading)?.tactic, REPLIES.afterSlip);

export const win = (situation) => say(REPLIES.win, sinceLastUse(situation));

export const struggling = (situation) =>
  say(
    REPLIES.struggling,
    situation.next && situation.profile.pace !== "gentle"
      ? "A slower pace is in Settings, and going over erases nothing."
      : "Going over erases nothing.",
    reason(situation),
  );

export function motivation(situation) {
  const avoided = situation.savings.avoided.filter((kind) => kind.amount > 0);
  return say(
    "Your reasons are worth keeping close, most of all when a craving comes.",
    avoided.length > 0 &&
      `You have already gone without ${listed(avoided.map((kind) => quantity(kind.amount, kind)))}.`,
    reason(situation) || "Write yours down in Settings, and it will be there on Today and in Panic.",
  );
}

function hourNamedIn(reading) {
  const [, digits, half] = / (\d{1,2})(?:\d\d| \d\d)? (am|pm) /.exec(reading) ?? [];
  return digits ? (digits % 12) + (half === "pm" ? 12 : 0) : null;
}

export function risky(situation, reading) {
  const plans = detailOf(situation, situation.timeline.current).ifThen;
  const tactic = momentIn(reading)?.tactic;
  const blocks = plans.map(({ block }) => block).filter(Boolean);
  const hour = hourNamedIn(reading) ?? situation.hour;
  const hoursUntil = ({ block }) => (blockHolds(block, hour) ? 0 : (block.startHour - hour + 24) % 24);
  const [{ block, text, suggestions }] = [...plans].sort((a, b) => hoursUntil(a) - hoursUntil(b));
  const during = blocks.length > 1 ? ` for ${hoursOf(block)}` : "";
  const isNow = blocks.some((each) => blockHolds(each, situation.hour));
  return say(
    tactic,
    block && `Your risky hours are ${listed(blocks.map(hoursOf))}${isNow ? ", so you are in them now" : ""}.`,
    text
      ? `Your own plan${during} is: “${text}”`
      : !tactic && `${REPLIES.planAhead} One idea${during}: “${suggestions[0]}”`,
    !block && REPLIES.noRiskyHours,
  );
}

/** The step that a message names or points at, otherwise `usual`. */
function stepAskedAbout(reading, situation, usual) {
  const { current } = situation.timeline;
  const pointedAt = / (next|tomorrow|coming) /.test(reading)
    ? situation.next
    : / (this|today|now) /.test(reading)
      ? current
      : usual;
  return stepNamedIn(reading, situation) ?? pointedAt ?? current;
}

function aboutStep(situation, step, points) {
  const limit = `${quantity(step.dailyLimit, situation)} a day`;
  return say(
    step.state === "upcoming"
      ? `Step ${step.index + 1} starts on ${date(step.startDate, situation)}, at ${limit}.`
      : `Step ${step.index + 1} ${step.state === "done" ? "was" : "is"} ${limit}.`,
    ...points.slice(0, POINTS_FROM_GUIDANCE),
    "Tap the step on the Staircase tab for more.",
  );
}

export function prepare(situation, reading) {
  if (situation.stage === "completed") return REPLIES.stayingFree;
  const step = stepAskedAbout(reading, situation, situation.next);
  const toDo = detailOf(situation, step)
    .checklist.filter(({ done }) => !done)
    .map(({ text }) => text);
  return aboutStep(situation, step, toDo.length > 0 ? toDo : [REPLIES.allTicked]);
}

export function expect(situation, reading) {
  const feeling = feelingIn(reading);
  if (feeling) return say(feeling.note, REPLIES.notADiagnosis);
  if (situation.stage === "completed") return REPLIES.afterThePlan;
  const step = stepAskedAbout(reading, situation, situation.timeline.current);
  const notices = detailOf(situation, step).notices;
  return aboutStep(
    situation,
    step,
    notices.map(({ title, text }) => `${title}: ${text[0].toLowerCase()}${text.slice(1)}`),
  );
}

export const tip = ({ timeline, summaries }) =>
  say(
    dailyTip(timeline, slippedLately(timeline, summaries)),
    "Tell me which moment is hardest and I can be more specific.",
  );
