/** The instant of the latest log, or null. Logs dated after `now` by a clock since corrected are passed over. */
export function lastUseAt(summaries, now) {
  let latest = null;
  for (const day in summaries) {
    const { count, firstAt, lastAt } = summaries[day];
    if (count > 0 && firstAt <= now && lastAt > latest) latest = lastAt;
  }
  return latest === null ? null : Math.min(latest, now);
}

/** In milliseconds. Null for a past day with no logs, and for today before the first log ever. */
export function longestGapOn(day, summaries, today, now) {
  const summary = summaries[day];
  if (summary?.count > 0) return Math.max(summary.gapMs, (day === today ? now : summary.endsAt) - summary.lastAt);
  const lastUse = day === today ? lastUseAt(summaries, now) : null;
  return lastUse === null ? null : now - lastUse;
}
