// The real server on loopback and a fresh database, with a clock that tests move and the sign-in codes captured.
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { buildApp } from "../server/app.js";
import { openDatabase } from "../server/db/open.js";
import { readSettings } from "../server/settings.js";
import { apiClient } from "./apiClient.js";
import { createDatabase } from "./testDatabase.js";

export const NOW = Date.parse("2027-01-06T12:00:00Z");

export const someEmail = () => `${randomUUID()}@example.com`;

/** Stops when test `t` ends. `parts` replace the parts of `buildApp`. */
export async function startServer(t, { env, ...parts } = {}) {
  const database = await createDatabase();
  const settings = readSettings({ LOG_LEVEL: "silent", ...database.env, ...env });
  const codes = new Map();
  const server = { now: NOW, settings, db: await openDatabase(settings), codeFor: (email) => codes.get(email) };
  const sendCode = async (email, code) => codes.set(email, code);
  const app = buildApp({ db: server.db, settings, clock: () => server.now, sendCode, ...parts });
  t.after(async () => {
    app.server.closeAllConnections();
    await app.close();
    await database.remove();
  });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  const visitor = apiClient(url);
  return Object.assign(server, {
    url,
    visitor,
    signIn: (email = someEmail()) => visitor.signIn(email, server.codeFor),
  });
}

/** A JSON server on loopback. `answer({ path, body })` resolves to `{ status, json }` or `{ status, raw }`. */
export async function startMock(t, answer) {
  const server = createServer(async (request, response) => {
    const body = JSON.parse((await text(request)) || "null");
    const { status = 200, json, raw = JSON.stringify(json) } = await answer({ path: request.url, body });
    response.writeHead(status, { "content-type": "application/json" }).end(raw);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
