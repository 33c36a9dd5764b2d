// One day's records as text. Logs share all but four fields with their neighbours, so each is a short row that points
// to a shared "kind": about 65 bytes a log.
import { isAwaitingReply } from "../../utils/coach/messages.js";
import { summarizeLogs } from "../../utils/logs/summary.js";
import { filedUnder } from "../../utils/records/dated.js";
import { recordProblem } from "../../utils/records/types.js";
import { toIso } from "../../utils/time/days.js";
import { parseStored } from "../device/setAside.js";

const VERSION = 1;
const DELETED = 1;
const UNSENT = 2;

export function encodeDay(records) {
  const kinds = new Map();
  const logs = [];
  const others = [];
  for (const record of records) {
    if (record.type !== "UseLog") {
      others.push(record);
      continue;
    }
    const { id, at, quantity, editedAt, deleted, unsent, ...shared } = record;
    const kind = JSON.stringify(shared);
    if (!kinds.has(kind)) kinds.set(kind, { index: kinds.size, shared });
    const instant = Date.parse(at);
    const flags = (deleted ? DELETED : 0) + (unsent ? UNSENT : 0);
    logs.push([id, instant, quantity, Date.parse(editedAt) - instant, flags, kinds.get(kind).index]);
  }
  return JSON.stringify({ v: VERSION, kinds: [...kinds.values()].map(({ shared }) => shared), logs, others });
}

function logFromRow([id, instant, quantity, editedAfter, flags, kind], kinds) {
  const at = toIso(instant);
  const editedAt = editedAfter === 0 ? at : toIso(instant + editedAfter);
  const log = { ...kinds[kind], id, at, quantity, editedAt, deleted: Boolean(flags & DELETED) };
  if (flags & UNSENT) log.unsent = true;
  return log;
}

const isRow = (row) =>
  Array.isArray(row) && [row[1], row[1] + row[3]].every((instant) => instant >= 0 && instant < 8e12);

/** Every record that can be read, and whether anything could not. */
export function decodeDay(raw) {
  if (raw === null) return { records: [], damaged: false };
  const { v, kinds, logs, others } = parseStored(raw) ?? {};
  if (v !== VERSION || ![kinds, logs, others].every(Array.isArray)) return { records: [], damaged: true };
  const records = [...logs.filter(isRow).map((row) => logFromRow(row, kinds)), ...others].filter(
    (record) => !recordProblem(record),
  );
  return { records, damaged: records.length < logs.length + others.length };
}

/** The logs' summary, with counts of the day's chat messages, cravings, and what waits for sync or the coach. */
export function summarizeDay(day, records) {
  const own = filedUnder(day, records);
  const live = (type) => own.filter((record) => record.type === type && !record.deleted).length;
  const awaiting = own.filter(isAwaitingReply).length;
  return {
    v: VERSION,
    ...summarizeLogs(day, own),
    chats: live("ChatMessage"),
    cravings: live("CravingEvent"),
    unsent: own.filter((record) => record.unsent).length,
    ...(awaiting > 0 && { awaiting }),
  };
}

const isTally = (tally) => typeof tally?.total === "number" && Array.isArray(tally.hourly);

/** A stored summary, or undefined where it has to be made again from its day. */
export function decodeSummary(raw) {
  const summary = parseStored(raw);
  const whole =
    summary?.v === VERSION && summary.count >= 0 && summary.units && Object.values(summary.units).every(isTally);
  return whole ? summary : undefined;
}
