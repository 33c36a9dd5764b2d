import { MOMENTS, OVERRUNS, PLAN_TACTIC, PRODUCT_PLANS, SECOND_ROUND } from "../../content/guidance/moments.js";
import { daysOver } from "../plan/verdicts.js";
import { isNightSchedule } from "./activeHours.js";
import { hoursInWords } from "./ifThen.js";
import { meanHourly } from "./pattern.js";
import { heaviestHours } from "./timetable.js";
import { allFitting, caseOf, fill, firstFitting, withMore } from "./wording.js";

// [first hour, moment]
const BY_DAY = [
  [0, "late"],
  [4, "waking"],
  [9, "morning"],
  [12, "midday"],
  [14, "afternoon"],
  [17, "evening"],
  [20, "lateEvening"],
  [22, "late"],
];
const BY_NIGHT = [
  [0, "night"],
  [5, "afterNight"],
  [12, "waking"],
  [18, "beforeNight"],
  [22, "night"],
];

function momentOf(block, active) {
  if (!block || block.length > 12) return MOMENTS.any;
  const hour = (block.startHour + Math.floor((block.length - 1) / 2)) % 24;
  return MOMENTS[(isNightSchedule(active) ? BY_NIGHT : BY_DAY).findLast(([from]) => from <= hour)[1]];
}

/** Three if-then suggestions for a block: two for its time of day and one for the product. */
export const suggestionsFor = (block, active, situation) => [
  ...momentOf(block, active).plans,
  firstFitting(PRODUCT_PLANS, situation),
];

/** Advice for a current step that has been extended, aimed at the hours that ran over in the round before. */
export function secondRoundOf({ timeline: { plan }, summaries }, step, situation, { active }, allowed) {
  if (step.state !== "current" || step.extensions === 0) return null;
  const days = daysOver(step.windows.at(-2), step.dailyLimit, summaries, plan.unit);
  const hours = days.length > 0 ? heaviestHours(meanHourly(days, summaries, plan.unit), allowed) : null;
  const where = firstFitting(OVERRUNS, caseOf({ hours }, { hours: hours && hoursInWords(hours) }));
  const { secondRound, plans } = momentOf(hours, active);
  // Zero has no supply to move about, the pack notice rules out timing it, and a further round needs fresh advice.
  const byPlan = step.dailyLimit === 0 || situation.traits.has("packNotice") || step.extensions % 2 === 0;
  const tactic = fill(byPlan ? PLAN_TACTIC : secondRound, { ...situation.words, plan: plans[step.extensions % 2] });
  return {
    round: step.extensions + 1,
    hours,
    advice: [`${where} ${tactic}`, ...allFitting(SECOND_ROUND, withMore(situation, { repeated: step.extensions > 1 }))],
  };
}
