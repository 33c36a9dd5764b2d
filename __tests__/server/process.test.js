import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { SMTPServer } from "smtp-server";
import { apiClient } from "../../test/apiClient.js";
import { logAt, subscriberRecords } from "../../test/samples.js";
import { spawnServer } from "../../test/serverProcess.js";
import { createDatabase, onPostgres } from "../../test/testDatabase.js";
import { startMock } from "../../test/testServer.js";
import { range } from "../../utils/numbers.js";

const EMAIL = "ada@example.com";

const someLogs = (count) => range(count).map(() => logAt(Date.now()));
const idsOf = (records) => records.map(({ id }) => id).sort();

/** A function that starts servers on one database. */
async function launcher(t) {
  const database = await createDatabase();
  const started = [];
  t.after(async () => {
    await Promise.all(started.map((server) => server.stop("SIGKILL")));
    await database.remove();
  });
  return async (env) => {
    const server = await spawnServer({ ...database.env, ...env });
    started.push(server);
    return server;
  };
}

async function startMailServer(t) {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(address === EMAIL ? null : new Error(`No mailbox for ${address}`)),
    onData: (stream, _session, done) => text(stream).then((message) => inbox.push(message) && done()),
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  t.after(() => smtp.close());
  return { inbox, SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` };
}

test("a setting that cannot work stops the server, which names it", async (t) => {
  const launch = await launcher(t);
  await assert.rejects(launch({ NODE_ENV: "production" }), /exited with 1.*SMTP_URL must be set/);
  await assert.rejects(launch({ PORT: "eighty" }), /exited with 1.*PORT must be/);
  await assert.rejects(launch({ COACH_MODEL_URL: "localhost:11434" }), /exited with 1.*COACH_MODEL_URL must be/);
});

test("codes go out by mail, and the log holds no token, code, address or text", async (t) => {
  const { inbox, SMTP_URL } = await startMailServer(t);
  const COACH_MODEL_URL = await startMock(t, () => ({ raw: "private words from the model" }));
  const server = await (await launcher(t))({ NODE_ENV: "production", SMTP_URL, COACH_MODEL_URL });
  const mailedCode = () => /Planner is (\d{6})/.exec(inbox[0])[1];
  const phone = await server.visitor.signIn(EMAIL, mailedCode);
  assert.match(inbox[0], /^To: ada@example.com\r$/m);
  assert.equal((await phone.call("POST", "/auth/code", { email: "nobody@example.com" })).status, 502);

  await phone.push(subscriberRecords({ motivation: "private reason" }, "2020-01-01"));
  await phone.succeed("POST", "/coach", { id: "a", text: "private question" });
  await phone.call("POST", "/coach", { id: "private id", text: "" });
  await phone.call("GET", `/sync?since=private&token=${phone.token}`);
  await phone.call("POST", "/private", {});
  assert.equal(await server.stop(), 0);
  assert.match(server.output(), /"route":"\/coach".*no answer from the coach model|no answer.*"route":"\/coach"/s);
  assert.doesNotMatch(server.output(), new RegExp(`private|example\\.com|${phone.token}|\\b${mailedCode()}\\b`));
});

test("acknowledged records outlive a killed server, and no push is half stored", async (t) => {
  const launch = await launcher(t);
  const first = await launch();
  const phone = await first.visitor.signIn(EMAIL, first.codeFor);
  const batches = range(12).map(() => someLogs(200));
  const pushes = batches.map((batch) => phone.push(batch));
  await Promise.any(pushes);
  await first.stop("SIGKILL");
  const outcomes = await Promise.allSettled(pushes);

  const kept = new Set(idsOf(await apiClient((await launch()).url, { token: phone.token }).exported()));
  for (const [index, batch] of batches.entries()) {
    const stored = batch.filter(({ id }) => kept.has(id)).length;
    assert.ok(stored === batch.length || (stored === 0 && outcomes[index].status === "rejected"));
  }
});

test("two instances serve one user at once", { skip: !onPostgres && "needs TEST_DATABASE_URL" }, async (t) => {
  const launch = await launcher(t);
  let answers = 0;
  const saying = () => ({ json: { choices: [{ message: { content: `Answer ${(answers += 1)}` } }] } });
  const env = { COACH_MODEL_URL: await startMock(t, saying) };
  const servers = await Promise.all([launch(env), launch(env)]);
  await servers[0].visitor.succeed("POST", "/auth/code", { email: EMAIL });
  const code = await servers[0].codeFor(EMAIL);
  const session = await servers[1].visitor.succeed("POST", "/auth/verify", { email: EMAIL, code });
  const phones = range(6).map((index) => apiClient(servers[index % 2].url, session));

  await t.test("a pull during their pushes misses nothing", async () => {
    const [pushed, pulled] = [[], []];
    let busy = true;
    // Small pushes finish inside large ones, which is when numbers could commit out of order.
    const pushing = Promise.all(
      phones.map(async (phone, index) => {
        for (const logs of range(15).map((round) => someLogs((round + index) % 3 ? 2 : 300))) {
          await phone.push(logs);
          pushed.push(...logs);
        }
      }),
    ).finally(() => (busy = false));
    for (let cursor, last, turn = 0; !last; turn += 1) {
      last = !busy;
      const news = await phones[turn % 2].pull(cursor);
      pulled.push(...news.records);
      cursor = news.cursor;
    }
    await pushing;
    assert.deepEqual(idsOf(pulled), idsOf(pushed));
  });

  await t.test("a message sent to both gets one reply", async () => {
    await phones[0].push(subscriberRecords({}, "2020-01-01"));
    const replies = await Promise.all(phones.map((phone) => phone.succeed("POST", "/coach", { id: "a", text: "Hi" })));
    for (const reply of replies) assert.deepEqual(reply, replies[0]);
  });
});
