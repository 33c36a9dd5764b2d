import { lastUseAt, longestGapOn } from "../logs/gaps.js";
import { totalOf } from "../logs/summary.js";
import { tidy } from "../numbers.js";
import { stepOn } from "../plan/layout.js";
import { buildLedger } from "../plan/ledger.js";
import { activeTimeline, previewTimeline } from "../plan/timeline.js";
import { totalSavings } from "../progress/savings.js";
import { findProfile } from "../records/select.js";
import { clockMinutesAt } from "../time/days.js";
import { withSyncedSteps } from "./syncedSteps.js";

const RECENT_DAYS = 7;

const lastLoggedDay = (summaries, today) =>
  Object.keys(summaries)
    .filter((day) => day <= today && summaries[day].count > 0)
    .sort()
    .at(-1) ?? null;

/**
 * The user's own figures, on the user's own clock. `stage` is "none" (no answers yet, and no other fields), "preview"
 * (answers but no plan, so the staircase counts from today), "active" or "completed".
 */
export function describeSituation({ records = [], summaries = {}, today, now, utcOffset }) {
  const profile = findProfile(records);
  if (!profile) return { stage: "none", today };
  const started = activeTimeline(records, today);
  const timeline = started ? withSyncedSteps(started, records) : previewTimeline(profile, today);
  const { plan, steps, current } = timeline;
  const ledger = buildLedger(records, summaries, today);
  const used = totalOf(summaries[today], plan.unit);
  const lastUse = lastUseAt(summaries, now);
  return {
    stage: started ? timeline.status : "preview",
    today,
    hour: Math.floor(clockMinutesAt(now, utcOffset ?? 0) / 60),
    profile,
    timeline,
    records,
    summaries,
    unit: plan.unit,
    limit: current.dailyLimit,
    used,
    left: Math.max(0, tidy(current.dailyLimit - used)),
    over: Math.max(0, tidy(used - current.dailyLimit)),
    next: steps[current.index + 1] ?? null,
    quitDate: timeline.quitDate,
    sinceLastUseMs: lastUse === null ? null : now - lastUse,
    lastLoggedDay: lastLoggedDay(summaries, today),
    longestGapMs: longestGapOn(today, summaries, today, now),
    recentDays: ledger
      .filter((row) => row.planId === plan.id && row.day < today)
      .slice(-RECENT_DAYS)
      .map(({ day, used, tracking }) => ({ day, used, tracking, limit: stepOn(steps, day).dailyLimit })),
    savings: totalSavings(ledger, today),
  };
}
