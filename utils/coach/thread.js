import { outranks } from "../records/stamps.js";
import { replyIdFor } from "./messages.js";

/**
 * Chat records as exchanges in order, each `{ id, at, message, reply }` with either or both. A reply sits under its
 * message whatever the two clocks said, and a record that they filed under different days shows once.
 */
export function exchangesOf(records) {
  const latest = new Map();
  for (const record of records) {
    if (!latest.has(record.id) || outranks(record, latest.get(record.id))) latest.set(record.id, record);
  }
  const exchanges = new Map();
  for (const record of latest.values()) {
    if (record.deleted) continue;
    const [id, part] = record.role === "user" ? [replyIdFor(record.id), "message"] : [record.id, "reply"];
    exchanges.set(id, { ...exchanges.get(id), id, [part]: record });
  }
  return [...exchanges.values()]
    .map((exchange) => ({ ...exchange, at: Date.parse((exchange.message ?? exchange.reply).at) }))
    .sort((a, b) => a.at - b.at);
}

/** The latest of `days` from which on they hold `count` messages, or the first if they hold fewer. */
export function reachBack(days, summaries, count) {
  let held = 0;
  return days.findLast((day) => (held += summaries[day].chats) >= count) ?? days[0];
}
