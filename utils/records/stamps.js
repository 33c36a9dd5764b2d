import { toIso } from "../time/days.js";

/** An edit always outranks the copy that it changes, even when the clock was set back. */
export const stampEdit = (record, previous, now) => ({
  deleted: false,
  ...record,
  editedAt: toIso(previous ? Math.max(now, Date.parse(previous.editedAt) + 1) : now),
});

// `unsent` is a phone's own mark, and no part of a record's content.
const contentOf = (record) =>
  JSON.stringify(
    Object.entries({ ...record, unsent: undefined })
      .filter(([, value]) => value !== undefined)
      .sort(),
  );

export const sameContent = (a, b) => contentOf(a) === contentOf(b);

/** The latest stamp wins. On a tie a deletion wins, then the content decides, the same way everywhere. */
export function outranks(challenger, holder) {
  const lead = Date.parse(challenger.editedAt) - Date.parse(holder.editedAt);
  if (lead !== 0) return lead > 0;
  if (Boolean(challenger.deleted) !== Boolean(holder.deleted)) return Boolean(challenger.deleted);
  return contentOf(challenger) > contentOf(holder);
}
