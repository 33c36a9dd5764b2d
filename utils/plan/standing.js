import { formatAmount, formatCount, formatQuantity } from "../format/amounts.js";
import { formatDay } from "../format/dates.js";
import { tidy } from "../numbers.js";
import { daysBetween } from "../time/days.js";

/** A day's use against its limit, in a few calm words that never invite another. */
export function describeStanding(used, limit, unit) {
  if (used > limit) return { over: true, text: `${formatAmount(tidy(used - limit), unit)} over. Your progress stays.` };
  if (limit === 0) return { over: false, text: "Nicotine-free so far today" };
  return {
    over: false,
    text: used === limit ? "At today’s limit" : `${formatAmount(tidy(limit - used), unit)} under today’s limit`,
  };
}

export const describeLimit = (limit, unit) => (limit === 0 ? "Nicotine-free" : `${formatQuantity(limit, unit)} a day`);

/** People count steps from 1. */
export const describePlace = ({ steps, current, status }) =>
  status === "completed" ? "Plan complete" : `Step ${current.index + 1} of ${steps.length}`;

export function describeExtension({ extensions, stepDays, dailyLimit, endDate }) {
  const what = dailyLimit === 0 ? "Settling at zero" : "This step";
  return `${what} needed a little longer, so you have ${extensions * stepDays} more days here, to ${formatDay(endDate)}, and everything you have done still counts.`;
}

export function describeQuitDate({ quitDate, day }) {
  const daysToGo = daysBetween(day, quitDate);
  if (daysToGo === 0) return "Today is your quit date";
  const date = formatDay(quitDate, "full");
  return daysToGo > 0 ? `Quit date ${date}, in ${formatCount(daysToGo, "day")}` : `At zero since ${date}`;
}
