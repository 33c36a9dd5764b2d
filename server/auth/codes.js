import { randomInt } from "node:crypto";
import { CODE_LENGTH, CODE_MINUTES, CODE_TRIES } from "../../constants/api.js";
import { MINUTE_MS } from "../../utils/time/days.js";
import { CODES_AN_ADDRESS } from "../limits.js";
import { Refusal } from "../refusal.js";
import { hashOf } from "./sessions.js";

/** Replaces any earlier code for the address. Its count of codes starts again after a quiet spell or a sign-in. */
export async function issueCode(db, email, now) {
  const { max, timeWindow } = CODES_AN_ADDRESS;
  await db
    .deleteFrom("sign_in_codes")
    .where("sent_at", "<=", now - timeWindow)
    .execute();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const fresh = { code_hash: hashOf(code + email), sent_at: now, tries: 0 };
  const issued = await db
    .insertInto("sign_in_codes")
    .values({ email_hash: hashOf(email), sends: 1, ...fresh })
    .onConflict((conflict) =>
      conflict
        .column("email_hash")
        .doUpdateSet((row) => ({ ...fresh, sends: row("sign_in_codes.sends", "+", 1) }))
        .where("sign_in_codes.sends", "<", max),
    )
    .returning("sends")
    .executeTakeFirst();
  if (!issued) {
    const wait = timeWindow / MINUTE_MS;
    throw new Refusal(429, `Too many codes for this address. Use the latest one, or try again in ${wait} minutes.`);
  }
  return code;
}

/** A try is counted before it is judged, so that guesses sent together still get only their share. */
export async function spendCode(db, email, code, now) {
  const pending = await db
    .updateTable("sign_in_codes")
    .set((row) => ({ tries: row("tries", "+", 1) }))
    .where("email_hash", "=", hashOf(email))
    .where("sent_at", ">", now - CODE_MINUTES * MINUTE_MS)
    .returning("tries")
    .executeTakeFirst();
  if (!pending) throw new Refusal(400, "That code has expired or was already used. Ask for a new one.");
  if (pending.tries > CODE_TRIES) throw new Refusal(429, "Too many tries for that code. Ask for a new one.");
  const spent = await db
    .deleteFrom("sign_in_codes")
    .where("email_hash", "=", hashOf(email))
    .where("code_hash", "=", hashOf(code + email))
    .returning("tries")
    .executeTakeFirst();
  if (!spent) throw new Refusal(400, "That code is not right. Check the latest email and try again.");
}
