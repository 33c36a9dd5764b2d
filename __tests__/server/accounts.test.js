import assert from "node:assert/strict";
import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { apiClient } from "../../test/apiClient.js";
import { logAt, logsByCount, subscriberRecords } from "../../test/samples.js";
import { onPostgres } from "../../test/testDatabase.js";
import { NOW, someEmail, startServer } from "../../test/testServer.js";
import { range } from "../../utils/numbers.js";
import { DAY_MS, MINUTE_MS, toIso } from "../../utils/time/days.js";

const EMAIL = "ada@example.com";

async function setUp(t) {
  const server = await startServer(t);
  const ask = (email = EMAIL) => server.visitor.call("POST", "/auth/code", { email });
  const verify = (code = server.codeFor(EMAIL), email = EMAIL) =>
    server.visitor.call("POST", "/auth/verify", { email, code });
  const wrongCode = () => (server.codeFor(EMAIL) === "000000" ? "000001" : "000000");
  return { server, ask, verify, wrongCode };
}

const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

async function everyRow(db) {
  const tables = await db.introspection.getTables();
  return (await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute()))).flat();
}

test("an address and code work as people type them", async (t) => {
  const { server, ask, verify } = await setUp(t);
  const { userId } = await server.signIn(EMAIL);
  const asked = await ask("  Ada@Example.COM\u00a0");
  assert.deepEqual([asked.status, asked.body], [204, null]);
  const { body } = await verify(server.codeFor(EMAIL).replace(/(...)(...)/, " $1 $2\n"), "ADA@example.com ");
  assert.deepEqual([body.userId, body.email], [userId, EMAIL]);
});

test("what is not one address gets no code", async (t) => {
  const { ask } = await setUp(t);
  const lists = ["a@example.com,b@example.com", "a@example.com\r\nBcc: b@example.com", "Ada <a@example.com>"];
  for (const email of ["", "ada", "ada@example", "a\u0000@example.com", `${"a".repeat(250)}@b.com`, 7, ...lists]) {
    const { status, body } = await ask(email);
    assert.deepEqual([status, body.error], [400, "email must be an address such as name@example.com"]);
  }
});

test("a code works once, for its own address, within ten minutes", async (t) => {
  const { server, ask, verify } = await setUp(t);
  await ask();
  server.now += 10 * MINUTE_MS;
  assert.match((await verify()).body.error, /expired/);
  await ask();
  server.now += 10 * MINUTE_MS - 1;
  assert.equal((await verify(undefined, "other@example.com")).status, 400);
  assert.deepEqual(await statusesOf([verify(), verify(), verify()]), [200, 400, 400]);
});

test("a code allows five tries, even when they are sent together", async (t) => {
  const { ask, verify, wrongCode } = await setUp(t);
  await ask();
  await Promise.all(range(4).map(() => verify(wrongCode())));
  assert.equal((await verify()).status, 200);
  await ask();
  assert.deepEqual(await statusesOf(range(7).map(() => verify(wrongCode()))), [400, 400, 400, 400, 400, 429, 429]);
  assert.equal((await verify()).status, 429);
});

test("codes are limited by address, and a refusal leaves the last one working", async (t) => {
  const { server, ask, verify } = await setUp(t);
  const askSixTimes = () => statusesOf(range(6).map(() => ask()));
  assert.deepEqual(await askSixTimes(), [204, 204, 204, 204, 204, 429]);
  server.now += 30 * MINUTE_MS;
  for (let sent = 0; sent < 5; sent += 1) assert.equal((await ask()).status, 204);
  assert.equal((await ask(EMAIL.toUpperCase())).status, 429);
  assert.equal((await verify()).status, 200);
});

test("codes are limited by caller", async (t) => {
  const { server, ask } = await setUp(t);
  for (let sent = 0; sent < 60; sent += 1) assert.equal((await ask(someEmail())).status, 204);
  const { status, body, headers } = await ask();
  assert.deepEqual([status, server.codeFor(EMAIL)], [429, undefined]);
  assert.match(body.error, /^Too many requests. Try again in \d+ minutes/);
  assert.ok(headers.get("retry-after") > 0);
});

test("tokens are stored hashed, and signing out ends only that session", async (t) => {
  const { server } = await setUp(t);
  const [phone, tablet] = [await server.signIn(EMAIL), await server.signIn(EMAIL)];
  assert.ok(!JSON.stringify(await everyRow(server.db)).includes(phone.token));
  assert.deepEqual(await statusesOf(range(2).map(() => phone.call("POST", "/auth/sign-out"))), [204, 204]);
  for (const caller of [phone, server.visitor]) {
    for (const route of ["GET /sync", "POST /sync", "POST /coach", "GET /export", "DELETE /account"]) {
      assert.equal((await caller.call(...route.split(" "))).status, 401, route);
    }
  }
  assert.equal((await tablet.call("GET", "/sync")).status, 200);
});

test("deleting an account removes all of it and nothing else", async (t) => {
  const { server } = await setUp(t);
  await (await server.signIn()).push([logAt(NOW)]);
  const before = await everyRow(server.db);
  const [phone, tablet] = [await server.signIn(EMAIL), await server.signIn(EMAIL)];
  await phone.push([...subscriberRecords(), logAt(NOW)]);
  assert.equal((await phone.call("DELETE", "/account")).status, 204);
  assert.equal((await tablet.call("GET", "/sync")).status, 401);
  assert.deepEqual(await everyRow(server.db), before);
  assert.deepEqual(await (await server.signIn(EMAIL)).exported(), []);
});

test("a deleted account leaves no trace in SQLite's files", { skip: onPostgres }, async (t) => {
  const { server } = await setUp(t);
  const { dataDir } = server.settings;
  const onDisk = (text) => readdirSync(dataDir).some((file) => readFileSync(join(dataDir, file)).includes(text));
  const phone = await server.signIn(EMAIL);
  await phone.push(subscriberRecords({ motivation: "For my daughter" }));
  assert.deepEqual([EMAIL, "daughter"].map(onDisk), [true, true]);
  await phone.succeed("DELETE", "/account");
  assert.deepEqual([EMAIL, "daughter"].map(onDisk), [false, false]);
});

for (const existing of [false, true]) {
  test(`anonymous records attach to ${existing ? "an account with no plan" : "a new account"}`, async (t) => {
    const { server } = await setUp(t);
    if (existing) await server.signIn(EMAIL);
    const guest = await server.visitor.anonymous();
    const records = [...subscriberRecords(), ...logsByCount("2027-01-01", [1100])];
    await guest.push(records);
    await guest.signIn(EMAIL, server.codeFor);
    assert.deepEqual((await (await server.signIn(EMAIL)).pull()).records, records);
    assert.equal((await guest.call("GET", "/sync")).status, 401);
  });
}

test("an account with a started plan keeps it, and gains only logs, cravings and chat", async (t) => {
  const { server } = await setUp(t);
  const first = await server.signIn(EMAIL);
  await first.push(subscriberRecords({}, "2027-01-01"));
  const { cursor } = await first.pull();
  const at = toIso(NOW);
  const added = [
    logAt(NOW),
    { type: "CravingEvent", id: "craving", startedAt: at, outcome: "passed", editedAt: at },
    { type: "ChatMessage", id: "chat", role: "user", text: "Hello", at, status: "sent", editedAt: at },
  ];
  const guest = await server.visitor.anonymous();
  await guest.push([...subscriberRecords({ baselineDaily: 5 }), ...added]);
  await guest.signIn(EMAIL, server.codeFor);
  assert.deepEqual((await first.pull(cursor)).records, added);
});

test("a stamp pulled back before sign-in is not pulled back again after it", async (t) => {
  const { server } = await setUp(t);
  await server.signIn(EMAIL);
  const [guest, fast] = [await server.visitor.anonymous(), logAt(NOW + DAY_MS)];
  await guest.push([fast]);
  server.now += MINUTE_MS;
  const phone = await guest.signIn(EMAIL, server.codeFor);
  await phone.push([fast]);
  assert.deepEqual(await phone.exported(), [{ ...fast, editedAt: toIso(NOW) }]);
});

test("a stale token never blocks sign-in, and a signed-in one never moves data", async (t) => {
  const { server } = await setUp(t);
  const [other, log] = [await server.signIn(), logAt(NOW)];
  await other.push([log]);
  for (const caller of [other, apiClient(server.url, { token: "stale" })]) {
    assert.deepEqual(await (await caller.signIn(EMAIL, server.codeFor)).exported(), []);
  }
  assert.deepEqual(await other.exported(), [log]);
});
