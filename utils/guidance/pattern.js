import { totalOf } from "../logs/summary.js";
import { range, sum } from "../numbers.js";
import { addDays, eachDay } from "../time/days.js";
import { blockHolds } from "../time/riskyBlocks.js";
import { endHourOf, hoursIn, loggedHours, openShares, statedHours } from "./activeHours.js";
import { isMetered, servingsIn } from "./timetable.js";

export const DAYS_FOR_A_PATTERN = 3;
const RECENT_DAYS = 14;
const RISKY_WEIGHT = 2;
const MOST_IN_A_REAL_HOUR = 4;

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

/** A whole waking day for logs that mark only its ends: the stated one if they fit it, or else one ending with them. */
function dayAround(logged, stated) {
  if (hoursIn(logged).every((hour) => blockHolds(stated, hour))) return { hoursFrom: "stated", active: stated };
  const length = Math.max(logged.length, stated.length);
  return { hoursFrom: "widened", active: { startHour: (endHourOf(logged) - length + 24) % 24, length } };
}

/** A quarter is logged when it runs out, so each is shared among the hours that led up to it. */
function spreadBack(logged, active, hoursEach) {
  const usual = new Array(24).fill(0);
  logged.forEach((amount, hour) => {
    const hours = range(hoursEach).map((back) => (hour - back + 24) % 24);
    const taken = hours.filter((earlier) => earlier === hour || blockHolds(active, earlier));
    for (const earlier of taken) usual[earlier] += amount / taken.length;
  });
  return usual;
}

function loggedPattern(usual, stated, plan) {
  const active = loggedHours(usual, stated);
  const servings = servingsIn(sum(usual), plan);
  if (isMetered(plan.unit)) {
    const day = dayAround(active, stated);
    return { ...day, usual: spreadBack(usual, day.active, Math.ceil(day.active.length / servings)) };
  }
  const enteredInOneGo = active.length <= 2 && servings > active.length * MOST_IN_A_REAL_HOUR;
  return { usual, ...(enteredInOneGo ? dayAround(active, stated) : { hoursFrom: "logs", active }) };
}

/** When this user is `active` and their `usual` amount in each hour, from recent logs or else their answers. */
export function usualPattern({ timeline: { plan }, profile, records, summaries, today }) {
  const stated = statedHours(profile, records);
  const days = eachDay(addDays(today, -RECENT_DAYS), today).filter((day) => totalOf(summaries[day], plan.unit) > 0);
  if (days.length >= DAYS_FOR_A_PATTERN) {
    return { basis: "logs", ...loggedPattern(meanHourly(days, summaries, plan.unit, today), stated, plan) };
  }
  const usual = estimatedHourly(plan.baselineDaily, stated, profile);
  return { basis: "answers", hoursFrom: "stated", active: stated, usual };
}
