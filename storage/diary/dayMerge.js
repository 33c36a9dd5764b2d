// A log that moves is written to its home day, the day it leaves and the day it reaches. The home copy tells any phone
// where the log is now, so no index of all logs is needed and a log is never counted on two days.
import { filingDayOf, homeDayOf } from "../../utils/records/dated";

export const daysNamedBy = (records) => [
  ...new Set(records.flatMap((record) => [filingDayOf(record), homeDayOf(record)])),
];

/** The days to which these records have moved, according to the copies in `days`. */
export function daysForwardedTo(days, records) {
  const ids = new Set(records.map((record) => record.id));
  const copies = Object.values(days).flatMap((held) => held.filter((copy) => ids.has(copy.id)));
  return [...new Set(copies.map(filingDayOf))].filter((day) => !days[day]);
}

/** Merges records into `days` under a rule from utils/records/merge. Returns the days that changed. */
export function mergeIntoDays(days, records, keep) {
  const indexes = new Map();
  const changed = new Set();
  const indexOf = (day) => {
    if (!indexes.has(day)) indexes.set(day, new Map(days[day]?.map((record) => [record.id, record])));
    return indexes.get(day);
  };

  for (const record of records) {
    const home = homeDayOf(record);
    const held = indexOf(home).get(record.id) ?? indexOf(filingDayOf(record)).get(record.id);
    const kept = keep(held, record);
    if (!kept) continue;
    for (const day of new Set([filingDayOf(kept), filingDayOf(held ?? kept), home])) {
      if (!days[day] || indexOf(day).get(kept.id) === kept) continue;
      indexOf(day).set(kept.id, kept);
      changed.add(day);
    }
  }
  return Object.fromEntries([...changed].map((day) => [day, [...indexOf(day).values()]]));
}
