import { MODEL_RULES } from "../../content/coach/modelRules.js";
import { CHAT_LENGTH } from "../../constants/limits.js";
import { stepDetail } from "../guidance/stepDetail.js";
import { MINUTE_MS } from "../time/days.js";
import { riskyBlocks } from "../time/riskyBlocks.js";
import { clockHour, hoursOf, money, quantity } from "./wording.js";

const THREAD_MESSAGES = 12;
const THREAD_LENGTH = 6000;
const LISTED_STEPS = 40;

const minutes = (milliseconds) => (milliseconds === null ? null : Math.floor(milliseconds / MINUTE_MS));

function guidanceFor(situation, step) {
  const { briefing, expect, actions } = stepDetail({ ...situation, index: step.index });
  return { briefing, expect, actions };
}

// Numbers, dates and fixed words only: nothing that a user typed may reach the system message.
function factsOf(situation) {
  const { stage, today, profile, timeline, savings } = situation;
  if (stage === "none") return { today, plan: "none yet: the questionnaire has not been answered" };
  const { plan, steps, current } = timeline;
  return {
    today,
    localHour: clockHour(situation.hour),
    plan: stage === "preview" ? "not started: the dates are a preview" : stage,
    product: profile.productType,
    countedIn: situation.unit,
    baselinePerDay: plan.baselineDaily,
    dependenceScore: plan.nicScore,
    pace: profile.pace,
    currentStep: current.index + 1,
    limitToday: situation.limit,
    usedToday: situation.used,
    leftToday: situation.left,
    overToday: situation.over,
    quitDate: situation.quitDate,
    minutesSinceLastUse: minutes(situation.sinceLastUseMs),
    longestGapTodayMinutes: minutes(situation.longestGapMs),
    riskyHours: riskyBlocks(profile.riskyHours).map(hoursOf),
    saved: savings.money.map(({ amount, currency }) => money(amount, currency)),
    avoided: savings.avoided.map((kind) => quantity(kind.amount, kind)),
    thisStep: guidanceFor(situation, current),
    nextStep: situation.next && guidanceFor(situation, situation.next),
    recentDays: situation.recentDays,
    steps: steps
      .slice(Math.max(0, Math.min(current.index, steps.length - LISTED_STEPS)))
      .slice(0, LISTED_STEPS)
      .map((step) => `${step.index + 1}: ${step.dailyLimit} a day, ${step.startDate} to ${step.endDate}`),
  };
}

// Local servers turn a chat template's markers into real ones even inside a message, which would let text pose as a role.
const asData = (text) =>
  [...text]
    .slice(0, CHAT_LENGTH)
    .join("")
    .replace(/<(?=\S)/g, "‹")
    .replace(/\[(?=\/?[A-Z_]+\])/g, "(");

function recentTurns(thread) {
  let room = THREAD_LENGTH;
  const turns = thread
    .filter((message) => !message.deleted)
    .slice(-THREAD_MESSAGES)
    .map(({ role, text }) => ({ role: role === "coach" ? "assistant" : "user", content: asData(text) }));
  return turns.slice(turns.findLastIndex(({ content }) => (room -= content.length) < 0) + 1);
}

// Many chat templates refuse turns that do not alternate, starting with the user's.
function alternating(turns) {
  const joined = [];
  for (const turn of turns.slice(turns.findIndex(({ role }) => role === "user"))) {
    if (joined.at(-1)?.role === turn.role) joined.at(-1).content += `\n\n${turn.content}`;
    else joined.push({ ...turn });
  }
  return joined;
}

/** The `messages` of a chat-completions request. `thread` is ChatMessage records, oldest first, and may end in `text`. */
export function modelMessages({ text, situation, thread = [] }) {
  const earlier = thread.at(-1)?.role === "user" && thread.at(-1).text === text ? thread.slice(0, -1) : thread;
  const reason = situation.profile?.motivation;
  const turns = alternating([...recentTurns(earlier), { role: "user", content: asData(text) }]);
  if (reason)
    turns[0].content = `(My saved reason for quitting: ${JSON.stringify(asData(reason))})\n\n${turns[0].content}`;
  return [{ role: "system", content: `${MODEL_RULES}\n\n${JSON.stringify(factsOf(situation))}` }, ...turns];
}
