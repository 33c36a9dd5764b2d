import { UNITS, countingUnit } from "../../constants/products.js";
import { tidy } from "../numbers.js";

export const MOST_POINTS = { waking: 35, amount: 40, illness: 10, riskyHours: 15 };

export const BANDS = [
  { band: "light", from: 0, to: 29 },
  { band: "moderate", from: 30, to: 59 },
  { band: "strong", from: 60, to: 100 },
];

export const bandOf = (score) => BANDS.find(({ to }) => score <= to).band;

function wakingPoints(minutes) {
  if (minutes <= 5) return MOST_POINTS.waking;
  if (minutes <= 30) return 25;
  return minutes <= 60 ? 12 : 0;
}

/** Only the amount can be fractional, so rounding it is the same as rounding the total once. */
export function scoreAnswers(answers) {
  const share = Math.min(1, answers.baselineDaily / UNITS[countingUnit(answers)].heavyUse);
  const points = {
    waking: wakingPoints(answers.wakeToFirstMin),
    amount: Math.round(tidy(share * MOST_POINTS.amount)),
    illness: answers.usesWhenIll ? MOST_POINTS.illness : 0,
    riskyHours: Math.min(MOST_POINTS.riskyHours, new Set(answers.riskyHours).size * 2),
  };
  const score = points.waking + points.amount + points.illness + points.riskyHours;
  return { score, band: bandOf(score), points };
}
