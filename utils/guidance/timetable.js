import { UNITS } from "../../constants/products.js";
import { VOCABULARY } from "../../content/guidance/vocabulary.js";
import { range, sum } from "../numbers.js";
import { bestOf, hoursIn, openShares } from "./activeHours.js";

const MOST_EXTRA_WAIT_MIN = 120;
const SIX_HOURS_MIN = 360;
// [daily puffs up to, puffs in a session]
const SESSION_SIZES = [
  [20, 3],
  [100, 5],
  [300, 10],
  [600, 15],
  [Infinity, 20],
];

export const isMetered = (unit) => UNITS[unit].grain < 1;

/** What one occasion takes: a unit, a quarter, or a session of puffs. Fixed for a plan, so that its gaps only widen. */
export const servingOf = ({ unit, baselineDaily }) =>
  unit === "puff" ? SESSION_SIZES.find(([upTo]) => baselineDaily <= upTo)[1] : UNITS[unit].grain;

export const servingsIn = (limit, plan) => Math.ceil(limit / servingOf(plan));

/** Minutes from waking to the first use: the user's own, plus up to two hours as the limit falls. */
export function waitAfterWaking(steps, index, profile) {
  const shareCut = 1 - steps[index].dailyLimit / steps[0].dailyLimit;
  return profile.wakeToFirstMin + 5 * Math.round((shareCut * MOST_EXTRA_WAIT_MIN) / 5);
}

function minutesHeldBack({ hoursFrom, active }, waitMin, profile) {
  // Logged hours begin at the first use, so the user's own wait is already behind them.
  if (hoursFrom === "logs") return Math.min(waitMin - profile.wakeToFirstMin, (active.length * 60) / 4);
  return Math.min(waitMin, (active.length * 60) / 2);
}

/** The least gap that keeps a medicine within its pack's six-hour maximum. */
function leastGapMin(unit, limit) {
  const most = VOCABULARY[unit].maximum?.inSixHours;
  return limit > most ? SIX_HOURS_MIN / most : 0;
}

/**
 * A step's limit shared into equal slots across the active hours. `hourly` counts each serving in the middle of its
 * slot, and `even` is the same limit as a steady rate. `pastPack` is "daily" or "spacing" where a medicine would pass
 * its pack's maximum; there is then no timetable, as there is none at zero.
 */
export function timetableOf({ plan, steps }, index, profile, pattern) {
  const limit = steps[index].dailyLimit;
  const hourly = new Array(24).fill(0);
  const none = { hourly, even: hourly, slots: 0, pastPack: null };
  if (limit === 0) return none;
  if (limit > VOCABULARY[plan.unit].maximum?.daily) return { ...none, pastPack: "daily" };

  const waitMin = waitAfterWaking(steps, index, profile);
  const heldBack = minutesHeldBack(pattern, waitMin, profile);
  const opensAt = pattern.active.startHour * 60 + heldBack;
  const openMin = pattern.active.length * 60 - heldBack;
  const slots = servingsIn(limit, plan);
  const slotMin = openMin / slots;
  if (slotMin < leastGapMin(plan.unit, limit)) return { ...none, pastPack: "spacing" };

  const serving = servingOf(plan);
  for (const slot of range(slots)) {
    hourly[Math.floor((opensAt + (slot + 0.5) * slotMin) / 60) % 24] += Math.min(serving, limit - slot * serving);
  }
  const even = openShares(pattern.active, heldBack).map((share) => (limit * share * 60) / openMin);
  const rounded = slotMin < 20 ? Math.floor(slotMin) : 5 * Math.floor(slotMin / 5);
  const gapMin = Math.max(rounded, leastGapMin(plan.unit, limit));
  return { hourly, even, slots, pastPack: null, waitMin, opensAt, slotMin, gapMin };
}

/** The run of up to three hours in which `used` stands furthest above `allowed`, or null if no hours stand out. */
export function heaviestHours(used, allowed) {
  const excess = used.map((amount, hour) => Math.max(0, amount - allowed[hour]));
  const totalIn = (block) => sum(hoursIn(block).map((hour) => excess[hour]));
  const peak = Math.max(...excess);
  const standsOut = (hour) => excess[hour] > peak * 0.6;
  const blocks = range(24)
    .flatMap((startHour) => [1, 2, 3].map((length) => ({ startHour, length })))
    .filter((block) => hoursIn(block).every(standsOut));
  const busyHours = range(24).filter((hour) => used[hour] > 0);
  const isFlat = busyHours.length > 6 && busyHours.every(standsOut);
  if (peak < sum(used) / 100 || blocks.length === 0 || isFlat) return null;
  return bestOf(blocks, totalIn);
}
