import { outranks, sameContent } from "../../utils/records/stamps.js";
import { RECORD_TYPES, recordProblem } from "../../utils/records/types.js";
import { correctStamp } from "./fastClocks.js";

const FIELDS = Object.fromEntries(
  Object.entries(RECORD_TYPES).map(([type, own]) => [type, ["type", "id", ...Object.keys(own), "editedAt", "deleted"]]),
);

function knownFieldsOf(record) {
  const known = {};
  for (const name of FIELDS[record.type]) if (record[name] !== undefined) known[name] = record[name];
  return known;
}

/** A deletion may name only its type, id and stamp. Phones are sent whole records, so the stored copy fills it in. */
const completed = (pushed, held) =>
  held && pushed.deleted === true && recordProblem(pushed) ? { ...held, editedAt: undefined, ...pushed } : pushed;

/** Phones look for a moved log under its first day. */
function withFirstDay(record, held) {
  if (record.type !== "UseLog" || !held || record.firstDay) return record;
  const firstDay = held.firstDay ?? (held.day === record.day ? null : held.day);
  return firstDay ? { ...record, firstDay } : record;
}

/**
 * What a pushed value does to the stored copy, if there is one: `{ problem }` to refuse it, `{ copy }` to store under
 * a new sequence number, or neither for a repeat. When the push loses, the copy is the winner, so its phone pulls it.
 */
export function settle(pushed, { record: held, claims = [] }, now) {
  if (held && pushed.type !== held.type) return { problem: `type must stay ${held.type} for this id` };
  const whole = completed(pushed, held);
  const problem = recordProblem(whole);
  if (problem) return { problem };
  const arrival = correctStamp(withFirstDay(knownFieldsOf(whole), held), held, claims, now);
  if (!held) return { copy: arrival };
  if (sameContent(arrival.record, held)) return {};
  return { copy: outranks(arrival.record, held) ? arrival : { record: held, claims: arrival.claims } };
}
