import { PACES } from "../../constants/paces.js";
import { UNITS, countingUnit } from "../../constants/products.js";
import { toIso } from "../time/days.js";
import { bandOf, scoreAnswers } from "./score.js";

const STRONG_EASING = 5;
const LEAST_PERCENT = 5;
const SCALE = 1e6;

/** Daily limits from the baseline down to 0, and how long each lasts. */
export function buildStaircase({ unit, baselineDaily, nicScore }, pace) {
  const { grain } = UNITS[unit];
  const easing = bandOf(nicScore) === "strong" ? STRONG_EASING : 0;
  const percent = Math.max(LEAST_PERCENT, PACES[pace].percent - easing);
  // Whole numbers throughout: in floating point, 20 * (1 - 7 * 0.1) rounds down to 5.
  const scaledGrains = Math.round((baselineDaily / grain) * SCALE);
  const grains = [Math.floor(scaledGrains / SCALE)];
  while (grains.at(-1) > 0) {
    const share = Math.floor((scaledGrains * (100 - grains.length * percent)) / (100 * SCALE));
    grains.push(Math.max(0, Math.min(share, grains.at(-1) - 1)));
  }
  return { limits: grains.map((count) => count * grain), stepDays: PACES[pace].stepDays };
}

/** What a plan fixes when it starts, so that later edits to the profile cannot move it. */
export function planTerms(answers) {
  const { baselineDaily, unitCost, currency, pace } = answers;
  const basis = { unit: countingUnit(answers), baselineDaily, nicScore: scoreAnswers(answers).score };
  return { ...basis, unitCost, currency, pace, ...buildStaircase(basis, pace) };
}

/** A plan that starts on `startDate`, without the fields that follow from laying it out. */
export const draftPlan = (answers, startDate, { id = "preview", now = Date.parse(startDate) } = {}) => ({
  type: "Plan",
  id,
  startDate,
  startedAt: toIso(now),
  ...planTerms(answers),
});
