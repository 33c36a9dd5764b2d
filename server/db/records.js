// A "copy" is `{ record, claims }`: a stored record with the stamps that the server has pulled back for it.
import { PULL_RECORDS } from "../../constants/api.js";
import { toIso } from "../../utils/time/days.js";

const recordsOf = (db, userId) => db.selectFrom("records").where("user_id", "=", userId);

export const copyOf = (row) => ({
  record: JSON.parse(row.body),
  claims: JSON.parse(row.claims) ?? [],
});

/** What live logs and chat are looked up by. */
function dateOf(record) {
  if (record.deleted) return null;
  if (record.type === "UseLog") return record.day;
  return record.type === "ChatMessage" ? toIso(Date.parse(record.at)) : null;
}

export async function findCopies(db, userId, ids) {
  if (ids.length === 0) return new Map();
  const rows = await recordsOf(db, userId).select(["id", "body", "claims"]).where("id", "in", ids).execute();
  return new Map(rows.map((row) => [row.id, copyOf(row)]));
}

/**
 * Gives each copy the locked user's next sequence number. Numbers start no lower than the server's clock in
 * microseconds, so those given after a restore from backup still lie beyond every cursor given before it.
 */
export async function saveCopies(trx, user, copies, now) {
  const firstSeq = Math.max(user.last_seq + 1, now * 1000);
  const rows = copies.map((copy, index) => ({
    user_id: user.id,
    id: copy.record.id,
    type: copy.record.type,
    seq: firstSeq + index,
    first_seq: firstSeq + index,
    dated: dateOf(copy.record),
    claims: copy.claims.length > 0 ? JSON.stringify(copy.claims) : null,
    body: JSON.stringify(copy.record),
  }));
  const replaced = ["seq", "dated", "claims", "body"];
  await trx
    .insertInto("records")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(["user_id", "id"])
        .doUpdateSet((row) => Object.fromEntries(replaced.map((column) => [column, row.ref(`excluded.${column}`)]))),
    )
    .execute();
  user.last_seq = rows.at(-1).seq;
  await trx.updateTable("users").set({ last_seq: user.last_seq }).where("id", "=", user.id).execute();
}

export const changedRows = (db, userId, afterSeq, limit) =>
  recordsOf(db, userId).select(["seq", "body"]).where("seq", ">", afterSeq).orderBy("seq").limit(limit).execute();

/** Every row once, a page at a time. They come in order of arrival, which an edit meanwhile does not change. */
export async function* allRows(db, userId) {
  let after = 0;
  for (;;) {
    const rows = await recordsOf(db, userId)
      .select(["first_seq", "claims", "body"])
      .where("first_seq", ">", after)
      .orderBy("first_seq")
      .limit(PULL_RECORDS)
      .execute();
    if (rows.length === 0) return;
    yield rows;
    after = rows.at(-1).first_seq;
  }
}

const parsed = async (query) => (await query.select("body").execute()).map((row) => JSON.parse(row.body));

export const liveRecords = async (db, userId, types) =>
  (await parsed(recordsOf(db, userId).where("type", "in", types))).filter((record) => !record.deleted);

export const logsOfDay = (db, userId, day) =>
  parsed(recordsOf(db, userId).where("type", "=", "UseLog").where("dated", "=", day));

export async function latestMessages(db, userId, count) {
  const live = recordsOf(db, userId).where("type", "=", "ChatMessage").where("dated", "is not", null);
  return (await parsed(live.orderBy("dated", "desc").limit(count))).reverse();
}
