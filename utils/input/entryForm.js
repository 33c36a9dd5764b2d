import { object } from "yup";
import { EDITABLE_DAYS, QUANTITY } from "../../constants/limits.js";
import { placeInTime } from "../logs/entries.js";
import { clockMinutesOf, foreignOffsetOf } from "../logs/summary.js";
import { clockMinutesAt, dayOf, daysBetween, instantOn, toIso } from "../time/days.js";
import { numberField, typedField } from "./fields.js";
import { numberAsTyped, readNumber } from "./readNumber.js";
import { readTime, timeAsTyped } from "./readTime.js";

const isUnmoved = (log, day, minutes) => log?.day === day && clockMinutesOf(log) === minutes;

function checkDay(day, _form, { log, now }) {
  const daysAgo = daysBetween(day, dayOf(now));
  if (daysAgo < 0 && day !== log?.day) return { error: "That day is in the future. Choose today or earlier." };
  return daysAgo > EDITABLE_DAYS ? { error: `Entries can go back ${EDITABLE_DAYS} days at most.` } : {};
}

/** `log` is the entry being edited, if any. One made abroad is edited on the clock that it was made by. */
function readWhen({ day, time }, { log, now }) {
  const { value: minutes, error } = readTime(time);
  if (error) return { error };
  if (isUnmoved(log, day, minutes)) return { value: { at: log.at, day } };
  const utcOffset = log?.day === day ? foreignOffsetOf(log) : undefined;
  const instant = instantOn(day, minutes, utcOffset);
  if (instant > now) return { error: "That time is in the future. Choose a time that has passed." };
  if (clockMinutesAt(instant, utcOffset) !== minutes) return { error: "The clocks skipped that time on that day." };
  return { value: utcOffset === undefined ? placeInTime(instant) : { at: toIso(instant), day, utcOffset } };
}

/** Validate with the context `{ log, now }`. */
export const entrySchema = object({
  day: typedField(checkDay),
  time: typedField((time, form, context) =>
    checkDay(form.day, form, context).error ? readTime(time) : readWhen(form, context),
  ),
  quantity: numberField(QUANTITY, "The quantity"),
});

export const entryForm = ({ day, minutes, quantity }) => ({
  day,
  time: timeAsTyped(minutes),
  quantity: numberAsTyped(quantity),
});

export const entryFromForm = (form, context) => ({
  when: readWhen(form, context).value,
  quantity: readNumber(form.quantity).value,
});
