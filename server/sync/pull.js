// Stored records are already JSON, so replies are put together as text without parsing them.
import { PULL_BYTES, PULL_RECORDS } from "../../constants/api.js";
import { allRows, changedRows } from "../db/records.js";
import { Refusal } from "../refusal.js";

const CURSOR = /^(\d{1,16})(-[0-9a-f]{8})?$/;

const cursorAt = (user, seq) => `${seq}-${user.id.slice(0, 8)}`;

const joined = (rows) => rows.map((row) => row.body).join(",");

/** A cursor that was not issued to this user, or lies beyond a restored backup, starts from the beginning. */
function seqOf(user, since) {
  if (since === undefined || since === "") return 0;
  if (typeof since !== "string" || !CURSOR.test(since)) {
    throw new Refusal(400, "since must be empty, or a cursor from an earlier reply");
  }
  const seq = parseInt(since, 10);
  return since === cursorAt(user, seq) && seq <= user.last_seq ? seq : 0;
}

export async function pullPage(db, user, since) {
  const after = seqOf(user, since);
  const rows = after === user.last_seq ? [] : await changedRows(db, user.id, after, PULL_RECORDS + 1);
  let bytes = 0;
  const page = rows.slice(0, PULL_RECORDS).filter(({ body }) => (bytes += Buffer.byteLength(body) + 1) <= PULL_BYTES);
  const cursor = cursorAt(user, page.at(-1)?.seq ?? after);
  return `{"records":[${joined(page)}],"cursor":"${cursor}","more":${page.length < rows.length}}`;
}

export async function* exportText(db, userId) {
  let separator = "";
  yield '{"records":[';
  for await (const rows of allRows(db, userId)) {
    yield separator + joined(rows);
    separator = ",";
  }
  yield "]}";
}
