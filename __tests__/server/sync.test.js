import assert from "node:assert/strict";
import { test } from "node:test";
import { PULL_BYTES, PULL_RECORDS } from "../../constants/api.js";
import { exportText } from "../../server/sync/pull.js";
import { START, logAt, logsByCount, subscriberRecords } from "../../test/samples.js";
import { NOW, startServer } from "../../test/testServer.js";
import { range } from "../../utils/numbers.js";
import { DAY_MS, toIso } from "../../utils/time/days.js";

const edited = (record, later, changes) => ({
  ...record,
  ...changes,
  editedAt: toIso(Date.parse(record.editedAt) + later),
});

async function setUp(t) {
  const server = await startServer(t);
  return { server, phone: await server.signIn() };
}

test("records come back as they were sent, and only to their owner", async (t) => {
  const { server, phone } = await setUp(t);
  const records = [...subscriberRecords({ motivation: "'; drop table records; -- <b>\u0000\ud800 🫁" }), logAt(NOW)];
  await phone.push(records);
  const stranger = await server.signIn();
  assert.deepEqual((await stranger.pull()).records, []);

  const sameId = edited(records.at(-1), 1000, { deleted: true });
  await stranger.push([sameId]);
  assert.deepEqual((await phone.pull()).records, records);
  assert.deepEqual(await phone.exported(), records);
  assert.deepEqual(await stranger.exported(), [sameId]);
});

test("optional fields may be missing, and unknown ones are dropped", async (t) => {
  const { phone } = await setUp(t);
  const { utcOffset, deleted, ...bare } = logAt(NOW);
  await phone.push([{ ...bare, unsent: true, padding: "x".repeat(5000), ["__proto__"]: { deleted: true } }]);
  assert.deepEqual(await phone.exported(), [bare]);
});

test("an invalid record is named and never blocks the rest", async (t) => {
  const { phone } = await setUp(t);
  const [good, huge] = [logAt(NOW), logAt(NOW, { quantity: 501 })];
  const { editedAt } = good;
  const retyped = { type: "CravingEvent", id: good.id, startedAt: editedAt, outcome: "passed", editedAt };
  const records = [null, 7, huge, { ...good, id: "a\u0000" }, { ...good, id: "b", type: "constructor" }, good, retyped];
  const { rejected } = await phone.succeed("POST", "/sync", { records });
  assert.deepEqual(
    rejected.map(({ id, reason }) => [id, reason.split(" must")[0]]),
    [
      [null, "a record"],
      [null, "a record"],
      [huge.id, "quantity"],
      ["a\u0000", "id"],
      ["b", "type"],
      [good.id, "type"],
    ],
  );
  assert.deepEqual(await phone.exported(), [good]);
});

test("a repeat changes nothing, and a push that loses is sent the winner", async (t) => {
  const { phone } = await setUp(t);
  const log = logAt(NOW);
  const winner = edited(log, 2000, { quantity: 2 });
  await phone.push([winner, log]);
  const { cursor } = await phone.pull();
  await phone.push([winner]);
  assert.deepEqual(await phone.page(cursor), { records: [], cursor, more: false });
  await phone.push([edited(log, 1000, { quantity: 3 })]);
  assert.deepEqual((await phone.pull(cursor)).records, [winner]);
});

test("week-old logs reach a phone that is up to date", async (t) => {
  const { phone } = await setUp(t);
  await phone.push([logAt(NOW)]);
  const { cursor } = await phone.pull();
  const old = logAt(NOW - 7 * DAY_MS);
  await phone.push([old]);
  assert.deepEqual((await phone.pull(cursor)).records, [old]);
});

test("a bare tombstone deletes a stored record and comes back whole", async (t) => {
  const { phone } = await setUp(t);
  const log = logAt(NOW);
  const tombstone = { type: "UseLog", id: log.id, editedAt: toIso(NOW + 1), deleted: true };
  const unusable = [tombstone, log, { ...tombstone, editedAt: undefined }];
  assert.equal((await phone.succeed("POST", "/sync", { records: unusable })).rejected.length, 2);
  await phone.push([tombstone, log]);
  assert.deepEqual((await phone.pull()).records, [{ ...log, ...tombstone }]);
});

test("a log that moves keeps its first day", async (t) => {
  const { phone } = await setUp(t);
  const log = logAt(NOW);
  const movedTwice = edited(log, 2, { day: "2027-01-02" });
  for (const record of [log, edited(log, 1, { day: "2027-01-01" }), movedTwice]) await phone.push([record]);
  const { records, cursor } = await phone.pull();
  assert.deepEqual(records, [{ ...movedTwice, firstDay: log.day }]);
  await phone.push([movedTwice]);
  assert.deepEqual((await phone.pull(cursor)).records, []);
});

test("pages are bounded in records and in bytes, and miss nothing", async (t) => {
  const { phone } = await setUp(t);
  const chat = { type: "ChatMessage", role: "user", text: "🫁".repeat(2000), at: toIso(NOW), status: "sent" };
  const records = [
    ...logsByCount("2027-01-01", [1200]),
    ...range(1000).map((index) => ({ ...chat, id: `chat-${index}`, editedAt: chat.at })),
  ];
  await phone.push(records);
  const first = await phone.page();
  const second = await phone.page(first.cursor);
  assert.deepEqual([first.records.length, first.more, second.more], [PULL_RECORDS, true, true]);
  assert.ok(Buffer.byteLength(JSON.stringify(second.records)) <= PULL_BYTES + 1);
  assert.deepEqual((await phone.pull()).records, records);
});

test("a cursor that this user was never given hides nothing", async (t) => {
  const { server, phone } = await setUp(t);
  const [log, other] = [logAt(NOW), await server.signIn()];
  await other.push([logAt(NOW)]);
  await phone.push([log]);
  const beyond = (await phone.pull()).cursor.replace(/^\d/, "8");
  for (const cursor of [(await other.pull()).cursor, beyond, "0", "999999"]) {
    assert.deepEqual((await phone.pull(cursor)).records, [log]);
  }
});

test("after a restore from backup, a cursor from the lost days still finds new records", async (t) => {
  const { server, phone } = await setUp(t);
  await phone.push([logAt(NOW)]);
  const backup = await server.db.selectFrom("users").select("last_seq").executeTakeFirst();
  await phone.push([logAt(NOW), logAt(NOW)]);
  const { cursor } = await phone.pull();
  await server.db.deleteFrom("records").where("seq", ">", backup.last_seq).execute();
  await server.db.updateTable("users").set(backup).execute();

  server.now += 60000;
  const since = range(5).map(() => logAt(NOW));
  await phone.push(since);
  assert.deepEqual((await phone.pull(cursor)).records, since);
});

test("a push that cannot be stored whole leaves nothing behind", async (t) => {
  const { server, phone } = await setUp(t);
  await server.db.schema.dropTable("day_totals").execute();
  const { status, body } = await phone.call("POST", "/sync", { records: [...subscriberRecords(), logAt(NOW)] });
  assert.equal(status, 500);
  assert.doesNotMatch(body.error, /day_totals/);
  assert.deepEqual(await phone.exported(), []);
});

test("an export holds each record once, even with edits under way", async (t) => {
  const { server, phone } = await setUp(t);
  const logs = logsByCount(START, [1500], { editedAt: toIso(NOW) });
  await phone.push(logs);
  const parts = [];
  for await (const part of exportText(server.db, phone.userId)) {
    if (parts.push(part) === 2) await phone.push([logs[0], logs.at(-1)].map((log) => edited(log, 1)));
  }
  const idsOf = (records) => records.map(({ id }) => id);
  assert.deepEqual(idsOf(JSON.parse(parts.join("")).records), idsOf(logs));
});
