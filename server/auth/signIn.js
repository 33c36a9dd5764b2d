import { allRows, copyOf, liveRecords } from "../db/records.js";
import { createAnonymousUser, deleteUser, lockUser } from "../db/users.js";
import { mergeArrivals } from "../sync/push.js";
import { closeAllSessions, openSession } from "./sessions.js";

const ADDED_TO_A_STARTED_PLAN = ["UseLog", "CravingEvent", "ChatMessage"];

/** The user that an identity belongs to: `userId`, unless it was taken, even by a sign-in still under way. */
async function claimIdentity(trx, name, userId) {
  const identity = await trx
    .insertInto("identities")
    .values({ name, user_id: userId })
    .onConflict((conflict) => conflict.column("name").doUpdateSet({ name }))
    .returning("user_id")
    .executeTakeFirstOrThrow();
  return identity.user_id;
}

/** A provider's identity keeps its account. A new one joins the account of the address that it proves, if any. */
async function accountIdFor(trx, { name, email }, guestId) {
  const known = name && (await trx.selectFrom("identities").selectAll().where("name", "=", name).executeTakeFirst());
  if (known) return known.user_id;
  const byEmail = email ? await claimIdentity(trx, `email:${email}`, guestId) : guestId;
  return name ? claimIdentity(trx, name, byEmail) : byEmail;
}

async function absorbGuest(trx, accountId, guestId, now) {
  const account = await lockUser(trx, accountId);
  const hasPlan = (await liveRecords(trx, accountId, ["Plan"])).length > 0;
  for await (const rows of allRows(trx, guestId)) {
    const arrivals = rows.map(copyOf).filter(({ record }) => !hasPlan || ADDED_TO_A_STARTED_PLAN.includes(record.type));
    await mergeArrivals(trx, account, arrivals, now);
  }
  await deleteUser(trx, guestId);
  return account;
}

async function promoteGuest(trx, guestId, email) {
  await closeAllSessions(trx, guestId);
  return trx
    .updateTable("users")
    .set({ anonymous: 0, email: email ?? null })
    .where("id", "=", guestId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Opens a session for a proven identity, `{ name, email }` with either or both. The caller's anonymous user, or else a
 * blank one, becomes the account if there is none yet, and is merged into it otherwise.
 */
export const signIn = (db, identity, callerId, now) =>
  db.transaction().execute(async (trx) => {
    const caller = callerId && (await lockUser(trx, callerId));
    const guest = caller?.anonymous ? caller : await createAnonymousUser(trx, now);
    const accountId = await accountIdFor(trx, identity, guest.id);
    const account =
      accountId === guest.id
        ? await promoteGuest(trx, guest.id, identity.email)
        : await absorbGuest(trx, accountId, guest.id, now);
    return { ...(await openSession(trx, accountId, now)), email: account.email };
  });
