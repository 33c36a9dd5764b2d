import assert from "node:assert/strict";
import { test } from "node:test";
import { apiClient } from "../../test/apiClient.js";
import { logAt } from "../../test/samples.js";
import { forkStandIn } from "../../test/standInProcess.js";

test("the stand-in signs in, syncs, and obeys each switch", async (t) => {
  const standIn = await forkStandIn();
  t.after(standIn.stop);
  const phone = await apiClient(standIn.url).signIn(" Ada@Example.com ", standIn.codeFor);
  const [cutOff, unanswered] = [logAt(Date.now()), logAt(Date.now())];

  await standIn.set({ offline: true });
  await assert.rejects(phone.push([cutOff]), /fetch failed/);
  await standIn.set({ offline: false, loseReplies: true });
  await assert.rejects(phone.push([unanswered]), /fetch failed/);
  await standIn.set({ loseReplies: false, unauthorized: true });
  assert.equal((await phone.call("GET", "/sync")).status, 401);

  await standIn.set({ unauthorized: false, delayMs: 20 });
  const later = logAt(Date.parse("2100-01-01"));
  await standIn.set({ now: later.editedAt });
  await phone.push([later]);
  assert.deepEqual(await phone.exported(), [unanswered, later]);
});
