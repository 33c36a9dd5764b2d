// Active hours have the shape of a risky block, `{ startHour, length }`, and may run past midnight.
import { range, sum } from "../numbers.js";
import { ofType } from "../records/select.js";
import { blockHolds, riskyBlocks } from "../time/riskyBlocks.js";

const USUAL = { startHour: 7, length: 16 };
const DEAD_OF_NIGHT = 3;
const EARLIEST_RISE = 4;
const STRAY_SHARE = 0.04;

export const hoursIn = ({ startHour, length }) => range(length).map((offset) => (startHour + offset) % 24);

export const endHourOf = ({ startHour, length }) => (startHour + length) % 24;

export const isNightSchedule = (active) => active.length < 24 && blockHolds(active, DEAD_OF_NIGHT);

/** For each hour of the clock, the share of it that is active and past the first `waitMin` minutes. */
export const openShares = (active, waitMin) =>
  range(24).map((hour) => {
    const offset = (hour - active.startHour + 24) % 24;
    return offset < active.length ? Math.min(1, Math.max(0, offset + 1 - waitMin / 60)) : 0;
  });

/** The longest run of risky hours, unless there is none or it is the whole day. */
export const mainRiskyBlock = (riskyHours) =>
  bestOf(
    riskyBlocks(riskyHours).filter(({ length }) => length < 24),
    ({ length }) => length,
  ) ?? null;

/** The first of `items` with the highest score. */
export function bestOf(items, score) {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

const apart = (a, b) => Math.min((a - b + 24) % 24, (b - a + 24) % 24);

// Sleeping less is less likely than sleeping at another time, and so is rising in the small hours.
const strangeness = (active) =>
  apart(active.startHour, USUAL.startHour) * (active.startHour < EARLIEST_RISE ? 3 : 1) +
  apart(endHourOf(active), endHourOf(USUAL)) +
  4 * (active.length - USUAL.length);

const POSSIBLE_DAYS = range(24)
  .flatMap((startHour) => range(25 - USUAL.length).map((extra) => ({ startHour, length: USUAL.length + extra })))
  .sort((a, b) => strangeness(a) - strangeness(b));

export const isAllDay = (riskyHours) => new Set(riskyHours).size === 24;

/** 07:00 to 23:00, moved or stretched as little as will cover every risky hour. Marking all 24 says nothing of sleep. */
export const assumedHours = (riskyHours) =>
  isAllDay(riskyHours) ? USUAL : POSSIBLE_DAYS.find((active) => riskyHours.every((hour) => blockHolds(active, hour)));

export const wakingHoursRecord = (wakeHour, sleepHour) => ({
  type: "WakingHours",
  id: "waking-hours",
  wakeHour,
  sleepHour,
});

/** The hours that the user set, or else the assumed ones. */
export function statedHours(profile, records) {
  const [own] = ofType(records, "WakingHours");
  if (!own) return { ...assumedHours(profile.riskyHours), corrected: false };
  return { startHour: own.wakeHour, length: (own.sleepHour - own.wakeHour + 24) % 24 || 24, corrected: true };
}

function quietRunFrom(startHour, usual) {
  const allowance = sum(usual) * STRAY_SHARE;
  const at = (offset) => usual[(startHour + offset) % 24];
  let length = 0;
  for (let seen = 0, offset = 0; offset < 23 && seen + at(offset) <= allowance; offset += 1) {
    seen += at(offset);
    if (at(offset) === 0) length = offset + 1;
  }
  return { startHour, length };
}

/**
 * The hours in which logs fall: all but the longest quiet run, which an odd sleepless night does not break. Quiet hours
 * count for more inside the stated sleep, so one use at breakfast and one at bedtime do not make a night schedule.
 */
export function loggedHours(usual, stated) {
  const runs = range(24)
    .filter((hour) => usual[hour] === 0)
    .map((hour) => quietRunFrom(hour, usual));
  if (runs.length === 0) return { startHour: stated.startHour, length: 24 };
  const quiet = bestOf(runs, (run) => sum(hoursIn(run).map((hour) => (blockHolds(stated, hour) ? 1 : 3))));
  return { startHour: endHourOf(quiet), length: 24 - quiet.length };
}
