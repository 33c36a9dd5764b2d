/** Splits `items` into runs that weigh at most `max`. An item that weighs more has a run to itself. */
export function batchesOf(items, max, weightOf = () => 1) {
  const batches = [];
  let weight = Infinity;
  for (const item of items) {
    weight += weightOf(item);
    if (weight > max) {
      batches.push([]);
      weight = weightOf(item);
    }
    batches.at(-1).push(item);
  }
  return batches;
}

/** About how many records reading a day brings into memory. */
export const weightOfDay = (summary) =>
  summary ? Math.max(summary.count + summary.chats + summary.cravings, summary.unsent) : 0;
