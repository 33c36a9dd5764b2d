import assert from "node:assert/strict";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { PUSH_BYTES, PUSH_RECORDS } from "../../constants/api.js";
import { PRIVACY, TERMS } from "../../content/legal.js";
import { RATE_LIMITS } from "../../server/limits.js";
import { logAt } from "../../test/samples.js";
import { NOW, startServer } from "../../test/testServer.js";
import { range } from "../../utils/numbers.js";

const PAGE = "<!doctype html><title>App</title>";
const BUNDLE = `/_expo/entry-${"0f".repeat(16)}.js`;
const SCRIPT = "console.log(1);".repeat(500);

function startWithWebApp(t) {
  const folder = mkdtempSync(join(tmpdir(), "planner-web-"));
  t.after(() => rmSync(folder, { recursive: true }));
  mkdirSync(join(folder, "_expo"));
  writeFileSync(join(folder, "index.html"), PAGE);
  writeFileSync(join(folder, BUNDLE), SCRIPT);
  return startServer(t, { env: { WEB_DIR: folder } });
}

test("a screen's address loads the app, and the API stays the API", async (t) => {
  const { url, visitor } = await startWithWebApp(t);
  for (const path of ["/", "/coach", "/step/3", "/account", "/day?date=2027.01"]) {
    const response = await fetch(url + path);
    const got = [response.status, await response.text(), response.headers.get("cache-control")];
    assert.deepEqual(got, [200, PAGE, "no-cache"], path);
  }
  const expected = { "/sync": 401, "/export": 401, "/auth/code": 404, "/_expo/old.js": 404, "/%zz": 400 };
  for (const path in expected) assert.equal((await visitor.call("GET", path)).status, expected[path], path);
  assert.equal((await visitor.call("POST", "/step/3", {})).status, 404);
});

test("hashed files are compressed and cached for good, and records never are", async (t) => {
  const { url, signIn } = await startWithWebApp(t);
  const response = await fetch(url + BUNDLE, { headers: { "accept-encoding": "gzip" } });
  assert.equal(await response.text(), SCRIPT);
  assert.equal(response.headers.get("content-encoding"), "gzip");
  assert.match(response.headers.get("cache-control"), /immutable/);
  assert.equal((await (await signIn()).call("GET", "/export")).headers.get("cache-control"), "no-store");
});

test("with no web build, a page says how to make one", async (t) => {
  const { visitor } = await startServer(t, { env: { WEB_DIR: join(tmpdir(), "planner-never-built") } });
  for (const path of ["/", "/coach"]) assert.match((await visitor.call("GET", path)).body.error, /build:web/);
});

test("the privacy and terms pages hold the app's own texts", async (t) => {
  const { url } = await startServer(t);
  for (const [name, { sections }] of Object.entries({ privacy: PRIVACY, terms: TERMS })) {
    const page = await (await fetch(`${url}/legal/${name}`)).text();
    for (const paragraph of sections.flatMap(({ paragraphs }) => paragraphs)) assert.ok(page.includes(paragraph));
  }
});

test("only pages on the same host, or listed ones, may call from another origin", async (t) => {
  const { url } = await startServer(t, { env: { CORS_ORIGINS: "https://app.example.com" } });
  const allowed = { "http://127.0.0.1:8081": true, "https://app.example.com": true, "https://example.com": false };
  for (const origin in allowed) {
    const asks = { origin, "access-control-request-method": "DELETE" };
    const preflight = await fetch(`${url}/account`, { method: "OPTIONS", headers: asks });
    const refusal = await fetch(`${url}/sync`, { headers: { origin } });
    assert.equal(/DELETE/.test(preflight.headers.get("access-control-allow-methods")), allowed[origin]);
    assert.equal(refusal.headers.get("access-control-allow-origin"), allowed[origin] ? origin : null);
  }
});

test("a malformed or oversized request names its cause and changes nothing", async (t) => {
  const server = await startServer(t);
  const phone = await server.signIn();
  const tooMany = range(PUSH_RECORDS + 1).map(() => logAt(NOW));
  for (const [path, body, status, cause, type = "application/json"] of [
    ["/sync", '{"records":[', 400, /not valid JSON/],
    ["/sync", "", 400, /JSON object/],
    ["/sync", "null", 400, /JSON object/],
    ["/sync", '{"records":{}}', 400, /records must be a list/],
    ["/sync", JSON.stringify({ records: tooMany }), 400, /up to 1000 records/],
    ["/sync", JSON.stringify({ records: [tooMany[0]], pad: "x".repeat(PUSH_BYTES) }), 413, /at most 10485760 bytes/],
    ["/sync", "<records/>", 415, /Media Type/, "application/xml"],
    ["/coach", JSON.stringify({ id: "a", text: "x".repeat(70000) }), 413, /at most 65536 bytes/],
    ["/auth/verify", '{"email":"a@example.com","code":123456}', 400, /code must be 6 digits/],
  ]) {
    const headers = { authorization: `Bearer ${phone.token}`, "content-type": type };
    const response = await fetch(server.url + path, { method: "POST", headers, body });
    assert.equal(response.status, status, String(cause));
    assert.match((await response.json()).error, cause);
  }
  for (const query of ["since=yesterday", "since=-1", "since=1&since=2"]) {
    assert.match((await phone.call("GET", `/sync?${query}`)).body.error, /since must be/);
  }
  assert.deepEqual(await phone.exported(), []);
});

test("a call that needs no body may still name JSON as its type", async (t) => {
  const server = await startServer(t);
  const headers = { authorization: `Bearer ${(await server.signIn()).token}`, "content-type": "application/json" };
  assert.equal((await fetch(`${server.url}/account`, { method: "DELETE", headers })).status, 204);
  assert.equal((await fetch(`${server.url}/auth/sign-out`, { method: "POST", headers })).status, 204);
});

test("one user's pace does not limit another's, and the limit clears a first sync of 1.1 million logs", async (t) => {
  assert.ok(RATE_LIMITS.general.max > 1100000 / PUSH_RECORDS);
  const server = await startServer(t, { rateLimits: { general: { max: 2, timeWindow: 600000 } } });
  const [busy, other] = [await server.signIn(), await server.signIn()];
  for (let sent = 0; sent < 2; sent += 1) await busy.push([logAt(NOW)]);
  assert.equal((await busy.call("POST", "/sync", { records: [logAt(NOW)] })).status, 429);
  assert.equal((await busy.exported()).length, 2);
  await other.push([logAt(NOW)]);
});
