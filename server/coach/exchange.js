import { replyIdFor } from "../../utils/coach/messages.js";
import { stampEdit } from "../../utils/records/stamps.js";
import { toIso } from "../../utils/time/days.js";
import { findCopies } from "../db/records.js";
import { writeAs } from "../db/users.js";
import { Refusal } from "../refusal.js";
import { mergeRecords } from "../sync/push.js";

/** The stored message with this id and the stored reply to it. Either may be missing. */
export async function findExchange(db, userId, id) {
  const copies = await findCopies(db, userId, [id, replyIdFor(id)]);
  const [message, reply] = [id, replyIdFor(id)].map((key) => copies.get(key)?.record);
  if ((message && message.role !== "user") || (reply && reply.role !== "coach")) {
    throw new Refusal(409, "id is already taken by another record");
  }
  return { message, reply };
}

/** Stores the message as sent, with `answer` as its reply unless one got there first. Returns the reply that stands. */
export const storeExchange = (db, userId, { id, text }, answer, now) =>
  writeAs(db, userId, async (trx, user) => {
    const held = await findExchange(trx, userId, id);
    const message = { type: "ChatMessage", id, role: "user", text, at: toIso(now), ...held.message, status: "sent" };
    const at = toIso(Math.max(now, Date.parse(message.at) + 1));
    const reply =
      held.reply ??
      stampEdit({ type: "ChatMessage", id: replyIdFor(id), role: "coach", at, status: "sent", ...answer }, null, now);
    const changes = [held.message?.status !== "sent" && stampEdit(message, held.message, now), !held.reply && reply];
    const [refused] = await mergeRecords(trx, user, changes.filter(Boolean), now);
    if (refused) throw new Error(`A chat record is not valid: ${refused.reason}`);
    return reply;
  });
