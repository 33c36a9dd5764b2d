import { identifier } from "../../utils/records/checks.js";
import { adjustDayTotals } from "../db/dayTotals.js";
import { findCopies, saveCopies } from "../db/records.js";
import { settle } from "./settle.js";

/**
 * Merges arrivals, each `{ record, claims? }`, into a locked user's records, and returns `[{ id, reason }]` for those
 * that it refuses.
 */
export async function mergeArrivals(trx, user, arrivals, now) {
  const ids = arrivals.map(({ record }) => record?.id).filter(identifier.passes);
  const stored = await findCopies(trx, user.id, ids);
  const changed = new Map();
  const rejected = [];
  for (const { record, claims } of arrivals) {
    const id = typeof record?.id === "string" ? record.id : null;
    const { problem, copy } = settle(record, changed.get(id) ?? stored.get(id) ?? { claims }, now);
    if (problem) rejected.push({ id, reason: problem });
    if (copy) changed.set(id, copy);
  }
  if (changed.size > 0) {
    const copies = [...changed.values()];
    const before = copies.flatMap(({ record }) => stored.get(record.id)?.record ?? []);
    const after = copies.map(({ record }) => record);
    await saveCopies(trx, user, copies, now);
    await adjustDayTotals(trx, user.id, before, after);
  }
  return rejected;
}

export const mergeRecords = (trx, user, records, now) =>
  mergeArrivals(
    trx,
    user,
    records.map((record) => ({ record })),
    now,
  );
