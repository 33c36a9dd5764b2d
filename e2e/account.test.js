import assert from "node:assert/strict";
import { axeProblems } from "../test/accessAudit.js";
import { browserTest } from "../test/browserTest.js";
import { signIn } from "../test/journeys.js";
import { subscriberRecords } from "../test/samples.js";

const assertUsable = async ({ page }) => assert.deepEqual(await axeProblems(page), []);

browserTest("check 10: with the network cut a message waits, and is answered on reconnecting", async (open) => {
  const app = await open({ records: subscriberRecords(), path: "/coach" });
  await app.shows("chat-input");
  await app.context.setOffline(true);
  await app.type("chat-input", "Hello");
  await app.page.keyboard.press("Enter");
  await app.reads("chat-pending", "Coach will reply when you're back online");
  await app.context.setOffline(false);
  await app.shows("chat-reply");
  assert.match(await app.see("chat-reply").innerText(), /Canned reply to: Hello\s+The coach gives no medical advice/);
  await assertUsable(app);
});

browserTest("a new browser gets the plan and logs back, and signs out to Welcome", async (open) => {
  const first = await open({ records: subscriberRecords() });
  await first.tap("log-button");
  await first.tap("tab-settings");
  await first.see("sync-status").getByText("up to date").waitFor();
  const second = await open({ server: first.server, colorScheme: "dark" });
  await second.tap("welcome-sign-in");
  await second.shows("email-input");
  await assertUsable(second);
  await signIn(second);
  await second.reads("ring-value", "1/20");
  for (const id of ["tab-settings", "sign-out", "confirm-yes"]) await second.tap(id);
  await second.shows("welcome-start");
});
