import { totalOf } from "../logs/summary.js";
import { range, sum } from "../numbers.js";
import { addDays, eachDay } from "../time/days.js";
import { loggedHours, openShares, statedHours } from "./activeHours.js";

export const DAYS_FOR_A_PATTERN = 3;
const RECENT_DAYS = 14;
const RISKY_WEIGHT = 2;

/** The mean use in each hour of `days`, which all have logs. Today counts only as far as its latest log. */
export function meanHourly(days, summaries, unit, today) {
  const rows = days.map((day) => {
    const { hourly } = summaries[day].units[unit];
    return day === today ? hourly.slice(0, hourly.findLastIndex(Boolean) + 1) : hourly;
  });
  return range(24).map((hour) => {
    const seen = rows.filter((row) => hour < row.length);
    return sum(seen.map((row) => row[hour])) / seen.length;
  });
}

function estimatedHourly(baseline, active, { riskyHours, wakeToFirstMin }) {
  const weights = openShares(active, Math.min(wakeToFirstMin, active.length * 30)).map((share, hour) =>
    share > 0 && riskyHours.includes(hour) ? share * RISKY_WEIGHT : share,
  );
  const total = sum(weights);
  return weights.map((weight) => (baseline * weight) / total);
}

/** When this user is active and how much they usually have in each hour, from recent logs or else their answers. */
export function usualPattern({ timeline: { plan }, profile, records, summaries, today }) {
  const stated = statedHours(profile, records);
  const days = eachDay(addDays(today, -RECENT_DAYS), today).filter((day) => totalOf(summaries[day], plan.unit) > 0);
  if (days.length < DAYS_FOR_A_PATTERN) {
    return { basis: "answers", active: stated, usual: estimatedHourly(plan.baselineDaily, stated, profile) };
  }
  const usual = meanHourly(days, summaries, plan.unit, today);
  return { basis: "logs", loggedDays: days.length, active: loggedHours(usual, stated), usual };
}
