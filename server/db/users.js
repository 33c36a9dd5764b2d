import { randomUUID } from "node:crypto";
import { signedOut } from "../refusal.js";

export const createAnonymousUser = (db, now) =>
  db
    .insertInto("users")
    .values({ id: randomUUID(), anonymous: 1, last_seq: 0, created_at: now })
    .returningAll()
    .executeTakeFirstOrThrow();

/**
 * Holds the user's row until the transaction ends, by an update that changes nothing. One user's writes therefore
 * commit in the order of their sequence numbers, whichever instance takes them, and a pull never steps over one.
 */
export const lockUser = (trx, id) =>
  trx
    .updateTable("users")
    .set((row) => ({ last_seq: row.ref("last_seq") }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();

/** Runs `work(trx, user)` in one transaction, with the user locked. */
export const writeAs = (db, userId, work) =>
  db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    if (!user) throw signedOut();
    return work(trx, user);
  });

/** Sessions, identities, records and totals go with the user. */
export const deleteUser = (db, id) => db.deleteFrom("users").where("id", "=", id).execute();
