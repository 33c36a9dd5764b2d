import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { settle } from "../../server/sync/settle.js";
import { logAt, subscriberRecords } from "../../test/samples.js";
import { NOW, startServer } from "../../test/testServer.js";
import { stampEdit } from "../../utils/records/stamps.js";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "../../utils/time/days.js";

const SEEDED = { seed: 20270106, numRuns: 3000 };

/** The stored record after each `[record, wait]` has arrived, that long after the one before. */
function afterPushes(pushes) {
  let [stored, now] = [{}, NOW];
  for (const [record, wait] of pushes) stored = settle(record, stored, (now += wait)).copy ?? stored;
  return stored.record;
}

const leads = fc.constantFrom(0, 5 * MINUTE_MS - 2000, 5 * MINUTE_MS, 6 * MINUTE_MS, HOUR_MS, DAY_MS, 400 * DAY_MS);
const waits = fc.constantFrom(0, 1, 3000, 2 * MINUTE_MS, 10 * MINUTE_MS, 2 * HOUR_MS, DAY_MS, 2 * DAY_MS);

test("a stamp over five minutes ahead is pulled back once, and a later edit beats it", async (t) => {
  const server = await startServer(t);
  const phone = await server.signIn();
  const [near, far] = [logAt(NOW + 5 * MINUTE_MS), logAt(NOW + DAY_MS)];
  await phone.push([near, far]);
  const { records, cursor } = await phone.pull();
  assert.deepEqual(records, [near, { ...far, editedAt: toIso(NOW) }]);

  server.now += MINUTE_MS;
  await phone.push([far]);
  assert.deepEqual((await phone.pull(cursor)).records, []);

  const undone = stampEdit({ ...far, deleted: true }, records[1], server.now);
  await phone.push([undone]);
  for (const wait of [MINUTE_MS, DAY_MS]) {
    server.now += wait;
    await phone.push([far]);
    assert.deepEqual((await phone.pull(cursor)).records, [undone]);
  }
});

test("a fast phone's undo stands, in any order and however often either push is repeated", () => {
  const arrivals = fc.array(fc.tuple(fc.boolean(), waits), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(leads, fc.integer({ min: 0, max: 5000 }), arrivals, (lead, pause, order) => {
      fc.pre(order.some(([isUndo]) => isUndo));
      const log = logAt(NOW + lead);
      const undo = stampEdit({ ...log, deleted: true }, log, NOW + lead + pause);
      assert.equal(afterPushes(order.map(([isUndo, wait]) => [isUndo ? undo : log, wait])).deleted, true);
    }),
    SEEDED,
  );
});

test("a fast phone's last edit stands when its pushes overtake each other", () => {
  const [profile] = subscriberRecords();
  const order = fc.array(fc.tuple(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 0, max: 20000 })), {
    minLength: 1,
  });
  fc.assert(
    fc.property(leads, order, (lead, arrivals) => {
      const edit = (count) => stampEdit({ ...profile, baselineDaily: count }, null, NOW + lead + count * 1000);
      const { baselineDaily } = afterPushes(arrivals.map(([count, wait]) => [edit(count), wait]));
      assert.equal(baselineDaily, Math.max(...arrivals.map(([count]) => count)));
    }),
    SEEDED,
  );
});

test("a clock that was once a year fast does not block later edits", () => {
  const [profile] = subscriberRecords();
  const edit = (baselineDaily, at) => stampEdit({ ...profile, baselineDaily }, null, at);
  for (const lead of [0, MINUTE_MS, HOUR_MS]) {
    const pushes = [
      [edit(1, NOW + 365 * DAY_MS), 0],
      [edit(2, NOW + DAY_MS + lead), DAY_MS],
    ];
    assert.equal(afterPushes(pushes).baselineDaily, 2);
  }
});
