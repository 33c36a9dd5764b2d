import { QUIT_GUIDE } from "../../content/guidance/quitGuide.js";
import { totalOf } from "../logs/summary.js";
import { addDays, daysBetween } from "../time/days.js";
import { allFitting } from "./wording.js";

/** The zero step's guide. `now` marks the part for today, which is the one on slips for a day after any use. */
export function quitGuideOf({ timeline: { plan, quitDate, day: today }, summaries }, situation) {
  const sinceQuit = daysBetween(quitDate, today);
  const slipped = [addDays(today, -1), today].some((day) => day >= quitDate && totalOf(summaries[day], plan.unit) > 0);
  return QUIT_GUIDE.map(({ key, title, days, lines }) => ({
    key,
    title,
    now: days ? !slipped && sinceQuit >= days[0] && sinceQuit <= days[1] : slipped,
    lines: allFitting(lines, situation),
  }));
}
