import { MILESTONES } from "../../content/milestones.js";
import { HOUR_MS, addDays, dayBeginsAt } from "../time/days.js";

/** Stretches without a use as `[from, to]`, in order. The last one runs to `now`. No stretch crosses a `blind` day. */
function freeStretches({ ledger, summaries, startedAt, now }, blind) {
  const stretches = [];
  let from = startedAt;
  // After a flight west, the latest logs are dated tomorrow.
  for (const { day, tracking } of [...ledger, { day: addDays(ledger.at(-1).day, 1) }]) {
    const summary = summaries[day];
    if (blind.includes(tracking)) {
      if (from !== null) stretches.push([from, dayBeginsAt(day)]);
      from = null;
      continue;
    }
    from ??= dayBeginsAt(day);
    if (!(summary?.count > 0 && summary.firstAt <= now)) continue;
    stretches.push([from, summary.firstAt], [summary.gapFrom, Math.min(now, summary.gapFrom + summary.gapMs)]);
    // The first logs replace the plan's start even if they are earlier. After that, travel never turns the count back.
    from = stretches.length === 2 ? summary.lastAt : Math.max(from, summary.lastAt);
  }
  return [...stretches, [Math.min(from, now), now]];
}

function reachedAt(stretches, length) {
  const stretch = stretches.find((ends) => ends[1] - ends[0] >= length);
  return stretch ? stretch[0] + length : null;
}

/**
 * Each milestone with the instant at which it was first reached, or null and the time still `toGo`. `inDoubt` marks
 * one that rests on days with nothing logged that have not been answered for. `startedAt` is the first plan's start.
 */
export function milestonesOf(history) {
  const stretches = history.ledger.length > 0 ? freeStretches(history, ["untracked"]) : [[history.now, history.now]];
  const doubtful = history.ledger.some((row) => row.tracking === "unanswered");
  const certain = doubtful ? freeStretches(history, ["untracked", "unanswered"]) : stretches;
  return MILESTONES.map((milestone) => {
    const length = Math.round(milestone.hoursSinceLastUse * HOUR_MS);
    const certainAt = reachedAt(certain, length);
    const achievedAt = certainAt ?? reachedAt(stretches, length);
    return {
      ...milestone,
      achievedAt,
      inDoubt: achievedAt !== certainAt,
      toGo: stretches.at(-1)[0] + length - history.now,
    };
  });
}
