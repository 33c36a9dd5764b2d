// A day is a "YYYY-MM-DD" string, so days sort and compare as text. An instant is epoch milliseconds.
import moment from "moment";
import { range } from "../numbers.js";

export const MINUTE_MS = 60000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DAY_FORMAT = "YYYY-MM-DD";

export const toIso = (instant) => new Date(instant).toISOString();

/** The device's calendar day at an instant. */
export const dayOf = (instant) => moment(instant).format(DAY_FORMAT);

export const addDays = (day, count) => moment.utc(Date.parse(day)).add(count, "days").toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Both ends included. Runs over years of history, so it stays clear of moment. */
export function eachDay(from, to) {
  const first = Date.parse(from);
  return range(Math.max(0, daysBetween(from, to) + 1)).map((offset) => toIso(first + offset * DAY_MS).slice(0, 10));
}

export const dayBeginsAt = (day) => moment(day, DAY_FORMAT).valueOf();

export const dayEndsAt = (day) => dayBeginsAt(addDays(day, 1));

/** Minutes east of UTC in the device's zone. */
export const utcOffsetAt = (instant) => 0 - new Date(instant).getTimezoneOffset();

/** The instant at which a day's clock shows `minutes` past midnight, in the device's zone unless an offset is given. */
export function instantOn(day, minutes, utcOffset) {
  if (utcOffset !== undefined) return Date.parse(day) + (minutes - utcOffset) * MINUTE_MS;
  return moment(day, DAY_FORMAT)
    .set({ hour: Math.floor(minutes / 60), minute: minutes % 60 })
    .valueOf();
}

/** Minutes past midnight on the clock, in the device's zone unless an offset is given. */
export const clockMinutesAt = (instant, utcOffset = utcOffsetAt(instant)) =>
  (Math.floor(instant / MINUTE_MS) + utcOffset) % 1440;
