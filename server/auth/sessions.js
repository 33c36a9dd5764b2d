import { createHash, randomBytes } from "node:crypto";

export const hashOf = (secret) => createHash("sha256").update(secret).digest("hex");

const bearerHash = (request) => hashOf(/^bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "");

export async function openSession(db, userId, now) {
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({ token_hash: hashOf(token), user_id: userId, created_at: now })
    .execute();
  return { token, userId };
}

/** The user whose token the request carries, or undefined. */
export const userOf = (db, request) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.user_id")
    .select(["users.id", "users.last_seq"])
    .where("token_hash", "=", bearerHash(request))
    .executeTakeFirst();

export const closeSession = (db, request) =>
  db.deleteFrom("sessions").where("token_hash", "=", bearerHash(request)).execute();

export const closeAllSessions = (db, userId) => db.deleteFrom("sessions").where("user_id", "=", userId).execute();
