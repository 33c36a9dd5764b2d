// The coach writes English on a server, so nothing here follows the locale of the process.
import { formatAmount, formatCount, formatMoney, formatQuantity } from "../format/amounts.js";
import { calendarFormatter } from "../format/formatters.js";
import { timeAsTyped } from "../input/readTime.js";
import { daysBetween } from "../time/days.js";

const LOCALE = "en";

export const figure = (amount, { unit }) => formatAmount(amount, unit, LOCALE);

export const quantity = (amount, { unit }) => formatQuantity(amount, unit, LOCALE);

export const money = (amount, currency) => formatMoney(amount, currency, LOCALE);

/** "17 March", with the year when it is not this one. */
export function date(day, { today }) {
  const year = day.slice(0, 4) === today.slice(0, 4) ? undefined : "numeric";
  return calendarFormatter({ day: "numeric", month: "long", year }, "en-GB").format(Date.parse(day));
}

/** "13 January, in 5 days". For today and later. */
export function dateAhead(day, situation) {
  const days = daysBetween(situation.today, day);
  return `${date(day, situation)}, ${["which is today", "which is tomorrow"][days] ?? `in ${formatCount(days, "day")}`}`;
}

export const clockHour = (hour) => timeAsTyped((hour % 24) * 60);

export const hoursOf = ({ startHour, length }) =>
  length === 24 ? "all day" : `${clockHour(startHour)} to ${clockHour(startHour + length)}`;

export const listed = (items) => [items.slice(0, -1).join(", "), items.at(-1)].filter(Boolean).join(" and ");

/** Joins the sentences that apply. */
export const say = (...sentences) => sentences.filter(Boolean).join(" ");
