import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { loadSituation } from "../../server/coach/situation.js";
import { readDayTotals } from "../../server/db/dayTotals.js";
import { PLAN_ID, START, logAt, logsByCount, subscriberRecords } from "../../test/samples.js";
import { NOW, startMock, startServer } from "../../test/testServer.js";
import { replyIdFor } from "../../utils/coach/messages.js";
import { builtInReply } from "../../utils/coach/responder.js";
import { safetyReplyFor } from "../../utils/coach/safety.js";
import { describeSituation } from "../../utils/coach/situation.js";
import { summarizeByDay } from "../../utils/logs/summary.js";
import { range } from "../../utils/numbers.js";
import { HOUR_MS, addDays, toIso } from "../../utils/time/days.js";

const LEFT = "How many do I have left today?";
const URGENT = "I have chest pain";

const saying = (content) => ({ json: { choices: [{ message: { role: "assistant", content } }] } });

async function setUp(t, { records = subscriberRecords(), env } = {}) {
  const server = await startServer(t, { env });
  const phone = await server.signIn();
  await phone.push(records);
  const ask = (text, more) => phone.call("POST", "/coach", { id: randomUUID(), text, ...more });
  const replyTo = async (text, more) => (await ask(text, more)).body.reply.text;
  const chat = async () => (await phone.pull()).records.filter(({ type }) => type === "ChatMessage");
  return { server, phone, ask, replyTo, chat };
}

test("the coach answers from today's figures, and both messages sync", async (t) => {
  const { ask, chat } = await setUp(t, { records: [...subscriberRecords(), ...range(7).map(() => logAt(NOW))] });
  const { body } = await ask(LEFT, { id: "first" });
  assert.match(body.reply.text, /\b13\b/);
  assert.equal(body.safety, false);
  assert.deepEqual(
    (await chat()).map(({ id, role, text, at, status }) => ({ id, role, text, at, status })),
    [
      { id: "first", role: "user", text: LEFT, at: toIso(NOW), status: "sent" },
      { ...body.reply, id: replyIdFor("first"), role: "coach", status: "sent" },
    ],
  );
});

test("today is the phone's day, or else the day in the profile's zone", async (t) => {
  const { server, phone, replyTo } = await setUp(t);
  const tomorrow = addDays(START, 1);
  await phone.push(range(7).map(() => logAt(NOW, { day: tomorrow })));
  assert.match(await replyTo(LEFT, { day: tomorrow, utcOffset: 780 }), /\b13\b/);
  for (const [timezone, today, hour] of [
    ["Pacific/Auckland", tomorrow, 1],
    ["America/St_Johns", START, 8],
    ["Nowhere", START, 12],
  ]) {
    await phone.push([{ ...subscriberRecords({ timezone })[0], editedAt: toIso((server.now += 1)) }]);
    const situation = await loadSituation(server.db, phone.userId, {}, server.now);
    assert.deepEqual([situation.today, situation.hour], [today, hour]);
  }
});

test("without an entitlement there is only the safety reply", async (t) => {
  const [profile, plan, entitlement] = subscriberRecords();
  for (const held of [[], [{ ...entitlement, expiresAt: toIso(NOW) }], [{ ...entitlement, active: false }]]) {
    const { ask, chat } = await setUp(t, { records: [profile, plan, ...held] });
    assert.equal((await ask(LEFT)).status, 403);
    assert.deepEqual(await chat(), []);
    const { body } = await ask(URGENT);
    assert.deepEqual([body.safety, body.reply.text], [true, safetyReplyFor(URGENT).text]);
  }
});

test("retries get the one reply, even at the same moment", async (t) => {
  let answers = 0;
  const COACH_MODEL_URL = await startMock(t, () => saying(`Answer ${(answers += 1)}`));
  const { replyTo, chat } = await setUp(t, { env: { COACH_MODEL_URL } });
  const replies = await Promise.all(range(5).map(() => replyTo(LEFT, { id: "once" })));
  const asked = answers;
  replies.push(await replyTo(LEFT, { id: "once" }));
  const [, ...stored] = await chat();
  assert.deepEqual(
    [...new Set(replies)],
    stored.map(({ text }) => text),
  );
  assert.equal(answers, asked);
});

test("a message and safety reply that the phone already pushed are kept, and the message becomes sent", async (t) => {
  const at = toIso(NOW - HOUR_MS);
  const message = { type: "ChatMessage", id: "m", role: "user", text: URGENT, at, status: "pending", editedAt: at };
  const reply = { ...message, id: replyIdFor("m"), role: "coach", text: "Get help now.", status: "sent", safety: true };
  const { ask, chat } = await setUp(t, { records: [message, reply] });
  assert.deepEqual((await ask(URGENT, { id: "m" })).body, {
    reply: { id: reply.id, text: reply.text, at },
    safety: true,
  });
  assert.deepEqual(await chat(), [reply, { ...message, status: "sent", editedAt: toIso(NOW), deleted: false }]);
});

test("a bad message names its cause and stores nothing", async (t) => {
  const { ask, chat } = await setUp(t);
  for (const [changes, status] of [
    [{ text: " " }, 400],
    [{ text: "a".repeat(2001) }, 400],
    [{ id: "a".repeat(160) }, 400],
    [{ id: "entitlement" }, 409],
    [{ day: "2027-02-30" }, 400],
    [{ utcOffset: "60" }, 400],
  ]) {
    const answer = await ask(LEFT, changes);
    assert.deepEqual([answer.status, answer.body.error.split(" ")[0]], [status, ...Object.keys(changes)]);
  }
  assert.deepEqual(await chat(), []);
});

test("a model is given the plan and the thread, and never an urgent message to answer", async (t) => {
  const calls = [];
  const root = await startMock(t, (call) => calls.push(call) && saying("<think>Hmm.</think> Keep going."));
  for (const path of ["", "/v1/", "/v1/chat/completions"]) {
    const { server, replyTo } = await setUp(t, { env: { COACH_MODEL_URL: root + path, COACH_MODEL: "small" } });
    assert.equal(await replyTo("Hello"), "Keep going.");
    server.now += 1000;
    await replyTo(LEFT);
    await replyTo(URGENT);
    const [, { path: called, body }, ...later] = calls.splice(0);
    const [system, ...turns] = body.messages.map(({ content }) => content);
    assert.deepEqual([called, body.model, later], ["/v1/chat/completions", "small", []]);
    assert.match(system, /2027-03-17/);
    assert.deepEqual(turns, ["Hello", "Keep going.", LEFT]);
  }
});

test("the built-in responder answers when the model errs, stalls or says nothing", async (t) => {
  const builtIn = await (await setUp(t)).replyTo(LEFT);
  const faults = [{ status: 500, json: {} }, { raw: "<html>" }, { json: {} }, saying(" "), new Promise(() => {})];
  const COACH_MODEL_URL = await startMock(t, () => faults.shift());
  const { replyTo } = await setUp(t, { env: { COACH_MODEL_URL, COACH_MODEL_TIMEOUT_MS: "500" } });
  while (faults.length > 0) assert.equal(await replyTo(LEFT), builtIn);
});

test("a model's long answer is cut to what a record holds", async (t) => {
  const { replyTo } = await setUp(t, { env: { COACH_MODEL_URL: await startMock(t, () => saying("🫁".repeat(3000))) } });
  assert.equal(await replyTo(LEFT), "🫁".repeat(2000));
});

test("replies are those that reading every log would give", async (t) => {
  const questions = [LEFT, "How much have I saved?", "How do I prepare for the next step?", "When was my last one?"];
  for (const quietDays of [0, 30]) {
    const startDate = addDays(START, -40);
    const records = subscriberRecords({}, startDate);
    const logs = logsByCount(
      startDate,
      range(40 - quietDays).map((day) => 5 + (day % 9)),
    );
    const { replyTo } = await setUp(t, { records: [...records, ...logs] });
    const summaries = summarizeByDay(logs);
    const situation = describeSituation({ records, summaries, today: START, now: NOW, utcOffset: 0 });
    for (const text of questions) assert.equal(await replyTo(text), builtInReply(text, situation));
  }
});

test("the coach answers on a step that was extended, left for weeks and resumed", async (t) => {
  const startDate = addDays(START, -40);
  const stamped = { planId: PLAN_ID, editedAt: toIso(NOW) };
  const away = { from: addDays(startDate, 7), to: addDays(START, -1), answer: "untracked", resumedOn: START };
  const records = [
    ...subscriberRecords({}, startDate),
    { type: "Verdict", id: "verdict", lastDay: addDays(startDate, 6), extended: true, revision: 1, ...stamped },
    { type: "Absence", id: "absence", ...away, ...stamped },
  ];
  const logs = logsByCount(startDate, new Array(7).fill(25));
  const { replyTo } = await setUp(t, { records: [...records, ...logs] });
  const situation = describeSituation({
    records,
    summaries: summarizeByDay(logs),
    today: START,
    now: NOW,
    utcOffset: 0,
  });
  const text = "What should I do in my risky hours?";
  assert.equal(await replyTo(text), builtInReply(text, situation));
});

test("day totals follow any run of edits, moves and deletions", async (t) => {
  const server = await startServer(t);
  const change = fc.record({
    id: fc.constantFrom("a", "b", "c"),
    day: fc.constantFrom(START, addDays(START, -1)),
    unit: fc.constantFrom("pod", "puff"),
    quantity: fc.constantFrom(0.25, 0.3, 1.1, 500),
    deleted: fc.boolean(),
    editedAt: fc.nat(5).map((seconds) => toIso(NOW + seconds * 1000)),
  });
  const totalsMatch = fc.asyncProperty(fc.array(fc.array(change, { maxLength: 4 })), async (pushes) => {
    const phone = await server.visitor.anonymous();
    for (const changes of pushes) await phone.push(changes.map((fields) => logAt(NOW, fields)));
    const expected = summarizeByDay((await phone.exported()).filter(({ deleted }) => !deleted));
    const kept = JSON.stringify(expected, [...Object.keys(expected), "count", "units", "pod", "puff", "total"]);
    assert.deepEqual(await readDayTotals(server.db, phone.userId), JSON.parse(kept));
  });
  await fc.assert(totalsMatch, { seed: 20270106, numRuns: 30 });
});
