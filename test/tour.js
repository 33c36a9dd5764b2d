// Walks a browser through every screen and sheet, and calls `visit(name, app)` on each.
import { answerQuestions } from "./journeys.js";
import { EMAIL } from "./testAccount.js";
import { START, logsByCount, subscriberRecords } from "./samples.js";

const SETTINGS = ["product", "cost", "pace", "motivation", "risky-hours", "lead-time", "debrief-time"];
const MOTIVATION = "To keep up with my daughter on her bike";

async function onboarding(open, visit) {
  const app = await open();
  await app.see("welcome-start").waitFor();
  await visit("welcome", app);
  let page = 0;
  async function tap(testID) {
    if (testID === "question-next") await visit(`question ${(page += 1)}`, app);
    await app.tap(testID);
  }
  await answerQuestions(
    { ...app, tap },
    { product: "vape", vapeUnit: "puff", amount: "600", cost: "0,004", pace: "gentle" },
  );
  await app.see("results-score").waitFor();
  await visit("results", app);
  for (const [name, testID] of [
    ["paywall", "start-full-plan"],
    ["sign-in", "offering-0"],
    ["sign-in, refused", "send-code"],
    ["paywall again", "sign-in-close"],
    ["today, locked", "paywall-close"],
    ["staircase, locked", "tab-staircase"],
    ["progress, locked", "tab-progress"],
    ["coach, locked", "tab-coach"],
    ["settings, as a guest", "tab-settings"],
  ]) {
    await app.tap(testID);
    await visit(name, app);
  }
  await app.tap("settings-sign-in");
  await app.type("email-input", EMAIL);
  await app.tap("send-code");
  await app.shows("code-input");
  await visit("sign-in, the code", app);
}

/** In the third step, extended once, with a day left unlogged and today over the limit. */
async function midPlan(open, visit) {
  const counts = [20, 19, 18, 20, 17, 20, 19, 18, 18, 17, 16, 18, 18, 17, 17, 18, 19, 17, 17, 15, 15, 16, 0, 17];
  const records = [...subscriberRecords({ motivation: MOTIVATION }), ...logsByCount(START, counts)];
  const app = await open({ records, at: "2027-01-29T22:30Z", standIn: { cannedCoach: false } });
  async function show(name, ...testIDs) {
    for (const testID of testIDs) await app.see(testID).first().click();
    await visit(name, app);
  }
  async function follow(path) {
    await app.page.goto(app.server.url + path);
    await app.page.getByRole("heading").first().waitFor();
    await visit(path, app);
  }
  await show("today", "log-button");
  await show("day log", "open-day-log");
  await show("day picker", "day-switcher");
  await show("entry", "sheet-close", "log-entry", "entry-day-later", "entry-save");
  await show("entry, leaving", "sheet-close");
  await show("panic", "confirm-yes", "day-log-back", "panic-button");
  await app.context.clock.fastForward("03:05");
  await app.see("panic-passed").waitFor();
  await show("panic, asking");
  await show("panic, passed", "panic-passed");
  await follow("/staircase");
  await show("step, extended", "step-row-2");
  await show("step, past", "sheet-close", "step-row-1");
  await show("step, zero", "sheet-close", "step-row-10");
  await show("progress", "sheet-close", "tab-progress");
  await show("coach", "tab-coach");
  await app.type("chat-input", "What is my next step?");
  await show("coach, answered", "chat-send", "chat-reply");
  await show("settings", "tab-settings");
  await show("settings, deleting", "delete-account");
  for (const name of SETTINGS) await follow(`/setting/${name}`);
  for (const path of ["/debrief/2027-01-27", "/about/privacy"]) await follow(path);
}

export const TOURS = { onboarding, midPlan };
