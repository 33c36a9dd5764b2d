const START_AFTER_MS = 4000;
const PAUSE_MS = 250;
const RECENT_DAYS = 14;
const OLDER_DAYS = 16;

/**
 * Reading a day repairs its summary. After each start this reads the latest days and a random run of older ones, one
 * at a time, so that damage in a day nobody opens is found too. Returns a function that stops it.
 */
export function auditDays(diary, summaries) {
  const older = Object.keys(summaries).sort();
  const recent = older.splice(-RECENT_DAYS).reverse();
  const from = Math.floor(Math.random() * older.length);
  const queue = [...recent, ...[...older.slice(from), ...older.slice(0, from)].slice(0, OLDER_DAYS)];
  let timer = setTimeout(function next() {
    if (queue.length === 0) return;
    // A day that cannot be read now is tried again at the next start.
    diary.read([queue.shift()]).catch(() => {});
    timer = setTimeout(next, PAUSE_MS);
  }, START_AFTER_MS);
  return () => clearTimeout(timer);
}
