import { QUIT_GUIDE } from "../../content/guidance/quitGuide.js";
import { daysBetween } from "../time/days.js";
import { slippedLately } from "./slip.js";
import { allFitting } from "./wording.js";

/** The zero step's guide. `now` marks the part for today, which is the one on slips for a day after any use. */
export function quitGuideOf({ timeline, summaries }, situation) {
  const sinceQuit = daysBetween(timeline.quitDate, timeline.day);
  const slipped = slippedLately(timeline, summaries);
  return QUIT_GUIDE.map(({ key, title, days, lines }) => ({
    key,
    title,
    now: days ? !slipped && sinceQuit >= days[0] && sinceQuit <= days[1] : slipped,
    lines: allFitting(lines, situation),
  }));
}
