// Answers about the staircase. Each takes the situation, and the message's reading where it needs it.
import { PACES } from "../../../constants/paces.js";
import { formatCount } from "../../format/amounts.js";
import { stepOn } from "../../plan/layout.js";
import { bandOf } from "../../plan/score.js";
import { daysOver, daysOverToExtend } from "../../plan/verdicts.js";
import { addDays } from "../../time/days.js";
import { date, dateAhead, figure, quantity, say } from "../wording.js";
import { standing } from "./figures.js";

const ifPreview = ({ stage }) =>
  stage === "preview" && "Your plan hasn’t started yet, so these dates count from today.";

export function quitDate(situation) {
  const { stage, quitDate: day, today, timeline } = situation;
  if (day === today) return "Today is your quit date. From here the limit is 0, and I’m here for any craving.";
  if (day < today) {
    const after = stage === "completed" ? "Your plan is complete." : "You are on the last step.";
    return say(`Your quit date was ${date(day, situation)}.`, after, standing(situation));
  }
  const drops = timeline.steps.length - 1 - timeline.current.index;
  return say(
    `Your quit date is ${dateAhead(day, situation)}.`,
    `That is when your limit reaches 0, ${formatCount(drops, "step")} down from here.`,
    ifPreview(situation),
  );
}

export function next(situation) {
  const { stage, next: step, limit, timeline } = situation;
  if (stage === "completed")
    return "Your plan is complete, so there are no more steps. The limit stays at 0, and logging, Panic and I are all still here.";
  if (!step)
    return `You are on the last step, at 0, until ${date(timeline.current.endDate, situation)}. After that your plan is complete and the limit stays at 0.`;
  return say(
    `Your next step starts on ${dateAhead(step.startDate, situation)}.`,
    `The limit goes from ${figure(limit, situation)} to ${quantity(step.dailyLimit, situation)} a day${step.dailyLimit === 0 ? ", so that is your quit date" : ""}.`,
    ifPreview(situation) || "Ask me how to prepare when you’re ready.",
  );
}

export function tomorrow(situation) {
  const { dailyLimit } = stepOn(situation.timeline.steps, addDays(situation.today, 1));
  return dailyLimit === situation.limit
    ? say(`Tomorrow’s limit is ${quantity(dailyLimit, situation)}, the same as today’s.`, next(situation))
    : next(situation);
}

/** The step that a message names, counted from 1 as on screen. Undefined if it names none, null if there is no such step. */
export function stepNamedIn(reading, { timeline: { steps } }) {
  if (/ (last|final|zero) (step|stage) | quit (day|date) /.test(reading)) return steps.at(-1);
  if (/ first (step|stage) /.test(reading)) return steps[0];
  const number = / (?:step|stage) (?:number )?(\d+) /.exec(reading)?.[1];
  return number && (steps[number - 1] ?? null);
}

const stepInWords = (step, situation) =>
  `${quantity(step.dailyLimit, situation)} a day from ${date(step.startDate, situation)} to ${date(step.endDate, situation)}`;

export function staircase(situation) {
  const { stage, timeline } = situation;
  const { steps, current, plan } = timeline;
  const span = `${steps.length} steps, from ${quantity(plan.baselineDaily, situation)} a day down to 0 on ${date(situation.quitDate, situation)}`;
  if (stage === "completed") return `You have come down all ${span}. Your plan is complete, and the limit stays at 0.`;
  return say(
    `Your staircase has ${span}.`,
    ifPreview(situation) || `You are on step ${current.index + 1}: ${stepInWords(current, situation)}.`,
    "Tap any step on the Staircase tab to see what is coming.",
  );
}

export function namedStep(situation, reading) {
  const step = stepNamedIn(reading, situation);
  if (!step) return staircase(situation);
  return say(
    `Step ${step.index + 1} ${step.state === "done" ? "was" : "is"} ${stepInWords(step, situation)}.`,
    ifPreview(situation) || "Tap it on the Staircase tab for the detail.",
  );
}

export function overRule({ stage, limit, timeline: { current } }) {
  if (stage === "completed")
    return "Going over erases nothing. Your plan stays complete, and you keep your savings and milestones.";
  const moves = limit === 0 ? "your quit date stays where it is" : "the later dates move back with it";
  return `Going over erases nothing. If ${daysOverToExtend(current.stepDays)} or more of a step’s ${current.stepDays} days end over the limit, you get another ${current.stepDays} days on that step, and ${moves}.`;
}

export function over(situation) {
  const { stage, today, limit, summaries, unit, timeline } = situation;
  const window = timeline.current.windows.find(({ firstDay, lastDay }) => firstDay <= today && today <= lastDay);
  const count = stage === "active" && window ? daysOver(window, limit, summaries, unit).length : 0;
  return say(
    situation.over > 0
      ? standing(situation)
      : `Your log shows ${quantity(situation.used, situation)} today, which isn’t over your limit of ${figure(limit, situation)}.`,
    overRule(situation),
    count > 0 && `So far ${formatCount(count, "day has", "days have")} gone over.`,
  );
}

export function pace(situation) {
  const { next: step, profile } = situation;
  if (!step)
    return "You are already at 0, so the pace has nothing left to change. If staying there is hard, tell me about the craving or the slip.";
  const options = {
    gentle:
      "That is the slowest, and a step that proves too hard runs again by itself. Standard and brisk are in Settings.",
    standard: "In Settings, gentle takes smaller steps, and brisk takes bigger ones every 5 days.",
    brisk: "That is the fastest, though you can always use less than the limit. Standard and gentle are in Settings.",
  };
  return say(
    `You are on the ${PACES[profile.pace].label.toLowerCase()} pace, which reaches 0 on ${date(situation.quitDate, situation)}.`,
    options[profile.pace],
    "A change keeps your current step and redraws the ones after it.",
  );
}

export function score({ timeline: { plan } }) {
  return `Your dependence score is ${plan.nicScore} out of 100, in the ${bandOf(plan.nicScore)} band. It comes from your questionnaire answers and only helps to size your steps. It isn’t a diagnosis.`;
}
