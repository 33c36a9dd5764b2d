// Everything that looks across days reads these small summaries, never the logs themselves.
import { tidy } from "../numbers.js";
import { clockMinutesAt, dayEndsAt, instantOn, utcOffsetAt } from "../time/days.js";

/** A day's live logs in time order. A log that was moved leaves a copy behind, which its `day` tells apart. */
export const logsOn = (day, records) =>
  records
    .filter((record) => record.type === "UseLog" && !record.deleted && record.day === day)
    .map((log) => ({ log, instant: Date.parse(log.at) }))
    .sort((a, b) => a.instant - b.instant)
    .map(({ log }) => log);

/** Minutes past midnight on the clock of the place where a log was made. */
export const clockMinutesOf = (log) => clockMinutesAt(Date.parse(log.at), log.utcOffset ?? undefined);

/** The offset of a log made in another zone than the device's, otherwise undefined. */
export function foreignOffsetOf(log) {
  const offset = log.utcOffset ?? undefined;
  return offset === utcOffsetAt(Date.parse(log.at)) ? undefined : offset;
}

function midnightAfter(log) {
  const offset = foreignOffsetOf(log);
  return offset === undefined ? dayEndsAt(log.day) : instantOn(log.day, 1440, offset);
}

/**
 * `{ count, units: { [unit]: { total, hourly } }, firstAt, lastAt, endsAt, gapFrom, gapMs }`, where the gap is the
 * longest between the day's own logs. A day without logs has only `count` and `units`.
 */
export function summarizeLogs(day, records) {
  const logs = logsOn(day, records);
  const summary = { count: logs.length, units: {} };
  if (logs.length === 0) return summary;
  const firstAt = Date.parse(logs[0].at);
  Object.assign(summary, { firstAt, lastAt: firstAt, endsAt: midnightAfter(logs.at(-1)), gapFrom: firstAt, gapMs: 0 });
  for (const log of logs) {
    const instant = Date.parse(log.at);
    const hour = Math.floor(clockMinutesAt(instant, log.utcOffset ?? undefined) / 60);
    const tally = (summary.units[log.unit] ??= { total: 0, hourly: new Array(24).fill(0) });
    tally.total = tidy(tally.total + log.quantity);
    tally.hourly[hour] = tidy(tally.hourly[hour] + log.quantity);
    if (instant - summary.lastAt > summary.gapMs) {
      summary.gapFrom = summary.lastAt;
      summary.gapMs = instant - summary.lastAt;
    }
    summary.lastAt = instant;
  }
  return summary;
}

/** Summaries by day for a flat list of logs. */
export function summarizeByDay(logs) {
  const byDay = {};
  for (const log of logs) (byDay[log.day] ??= []).push(log);
  return Object.fromEntries(Object.entries(byDay).map(([day, own]) => [day, summarizeLogs(day, own)]));
}

export const totalOf = (summary, unit) => summary?.units[unit]?.total ?? 0;
