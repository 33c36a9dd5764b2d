// The real server on an in-memory database, behind switches that only tests have.
// Jest cannot import it: use test/standInProcess.js there.
import { once } from "node:events";
import { createServer } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { buildApp } from "../server/app.js";
import { openMigrated, sqliteDialect } from "../server/db/open.js";
import { readSettings } from "../server/settings.js";

export const cannedReplyTo = (text) => `Canned reply to: ${text.slice(0, 200)}`;

const isApiCall = ({ method, url }) => method !== "GET" || /^\/(auth|sync|export)\b/.test(url);

/**
 * `webDir` is a web build to serve, `env` holds any other settings, and `cannedCoach: false` lets the built-in
 * responder answer. `set` changes these switches, which act on API calls and never on the web files:
 *
 * - `delayMs` holds each call back.
 * - `offline` cuts the connection before the server sees the call.
 * - `loseReplies` cuts it after the server has acted on the call.
 * - `unauthorized` makes every token invalid, so calls that need one get 401.
 * - `now` moves the server's clock to that instant, from which it runs on.
 */
export async function startStandIn({ webDir, env, cannedCoach = true, ...firstSwitches } = {}) {
  const switches = {};
  const codes = new Map();
  let clockLead = 0;

  function set({ now, ...changes }) {
    if (now !== undefined) clockLead = new Date(now) - Date.now();
    Object.assign(switches, changes);
  }
  set(firstSwitches);

  const app = buildApp({
    db: await openMigrated(sqliteDialect(":memory:")),
    settings: readSettings({ LOG_LEVEL: "error", WEB_DIR: webDir, ...env }),
    clock: () => Date.now() + clockLead,
    sendCode: async (email, code) => codes.set(email, code),
    askModel: cannedCoach ? async ({ text }) => cannedReplyTo(text) : undefined,
    rateLimits: {},
  });
  await app.ready();

  const server = createServer(async (request, response) => {
    if (isApiCall(request)) {
      const { delayMs, offline, loseReplies, unauthorized } = switches;
      if (offline) return response.destroy();
      if (loseReplies) response.write = response.end = () => response.destroy();
      if (unauthorized) request.headers.authorization = "Bearer revoked";
      if (delayMs) await sleep(delayMs, null, { ref: false });
    }
    app.routing(request, response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    set,
    codeFor: (email) => codes.get(email.trim().toLowerCase()),
    async stop() {
      server.close().closeAllConnections();
      await app.close();
    },
  };
}
