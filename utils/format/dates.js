import { MINUTE_MS, daysBetween } from "../time/days.js";
import { formatCount } from "./amounts.js";
import { calendarFormatter } from "./formatters.js";

const DAY_STYLES = {
  short: { day: "numeric", month: "short" },
  weekday: { weekday: "short", day: "numeric", month: "short" },
  long: { weekday: "long", day: "numeric", month: "long" },
  full: { day: "numeric", month: "long", year: "numeric" },
  weekdayOnly: { weekday: "long" },
  weekdayShort: { weekday: "short" },
};

export const formatDay = (day, style = "short") => calendarFormatter(DAY_STYLES[style]).format(Date.parse(day));

export const formatDayRange = (from, to) => (from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`);

const NEAR_DAYS = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

export const formatNearDay = (day, today) => NEAR_DAYS[daysBetween(today, day)] ?? formatDay(day, "weekday");

/** Minutes past midnight, on the locale's clock. */
export const formatClock = (minutes) =>
  calendarFormatter({ hour: "numeric", minute: "2-digit" }).format(minutes * MINUTE_MS);

/** "6 PM" where the locale has a 12-hour clock, otherwise "18:00". */
export function formatHour(hour) {
  const twelveHour = formatClock(13 * 60).includes("13") === false;
  return twelveHour ? calendarFormatter({ hour: "numeric" }).format(hour * 60 * MINUTE_MS) : formatClock(hour * 60);
}

export const formatBlock = ({ startHour, length }) =>
  length === 24 ? "All day" : `${formatHour(startHour)} – ${formatHour(startHour + length)}`;

/** "45 min", "1 h 10 min", "3 days 4 h", rounded down. */
export function formatDuration(milliseconds) {
  const minutes = Math.max(0, Math.floor(milliseconds / MINUTE_MS));
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  if (hours < 48) return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
  const days = formatCount(Math.floor(hours / 24), "day");
  return hours % 24 ? `${days} ${hours % 24} h` : days;
}
