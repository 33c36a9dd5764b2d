import { totalOf } from "../logs/summary.js";
import { addDays } from "../time/days.js";

/** Whether there was any use today or yesterday, from the quit date on. */
export const slippedLately = ({ plan, quitDate, day: today }, summaries) =>
  [addDays(today, -1), today].some((day) => day >= quitDate && totalOf(summaries[day], plan.unit) > 0);
