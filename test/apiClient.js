// Plain HTTP calls to a server, for tests and benchmarks.
import assert from "node:assert/strict";
import { PUSH_RECORDS } from "../constants/api.js";

/** `call` resolves to `{ status, body, headers }`. The other calls insist on success, and resolve to what they got. */
export function apiClient(url, session = {}) {
  async function call(method, path, body) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(session.token && { authorization: `Bearer ${session.token}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : null };
  }

  async function succeed(method, path, sent) {
    const { status, body } = await call(method, path, sent);
    assert.ok(status < 300, `${method} ${path} gave ${status}: ${body?.error}`);
    return body;
  }

  const page = (since = "") => succeed("GET", `/sync?since=${since}`);

  return {
    ...session,
    call,
    succeed,
    page,
    anonymous: async () => apiClient(url, await succeed("POST", "/auth/anonymous", {})),
    async signIn(email, codeFor) {
      await succeed("POST", "/auth/code", { email });
      return apiClient(url, await succeed("POST", "/auth/verify", { email, code: await codeFor(email) }));
    },
    async push(records) {
      for (let from = 0; from < records.length; from += PUSH_RECORDS) {
        const reply = await succeed("POST", "/sync", { records: records.slice(from, from + PUSH_RECORDS) });
        assert.deepEqual(reply, { rejected: [] });
      }
    },
    async pull(since) {
      const records = [];
      for (let reply = { cursor: since }; ;) {
        reply = await page(reply.cursor);
        records.push(...reply.records);
        if (!reply.more) return { records, cursor: reply.cursor };
      }
    },
    exported: async () => (await succeed("GET", "/export")).records,
  };
}
