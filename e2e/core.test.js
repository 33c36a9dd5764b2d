import assert from "node:assert/strict";
import { browserTest } from "../test/browserTest.js";
import { SMALL_PHONE, drive } from "../test/chromium.js";
import { answerQuestions, subscribe } from "../test/journeys.js";
import { START, logsByCount, sampleLog, subscriberRecords } from "../test/samples.js";

browserTest("a new user gets from Welcome to a logged use that outlives a restart", async (open) => {
  const app = await open();
  await answerQuestions(app);
  await app.reads("results-score", "79");
  await app.reads("results-quit-date", "17 March 2027");
  await subscribe(app);
  await app.tap("log-button");
  await app.tap("undo");
  await app.reads("ring-value", "0/20");
  await app.tap("log-button");
  await app.reads("ring-value", "1/20");
  await app.page.reload();
  await app.reads("ring-value", "1/20");
});

browserTest("at 320×568 Log is whole, on screen and uncovered while the toast shows", async (open) => {
  const records = subscriberRecords({ productType: "vape", vapeUnit: "puff", baselineDaily: 600 });
  const app = await open({ records, viewport: SMALL_PHONE });
  // The room kept for the toast lets presses through to the page.
  await app.see("longest-gap").click({ trial: true });
  await app.tap("log-button");
  const [log, quickAdd, undo] = await Promise.all(
    ["log-button", "log-5", "undo"].map((id) => app.see(id).boundingBox()),
  );
  assert.ok(log.y > SMALL_PHONE.height / 2 && log.y + log.height < SMALL_PHONE.height && log.height >= 64);
  assert.ok(undo.y + undo.height <= quickAdd.y);
});

browserTest("the entry sheet takes typing, and closes by Escape and by Back", async (open) => {
  const app = await open({ records: [...subscriberRecords(), sampleLog(START, "09:00")] });
  await app.tap("open-day-log");
  for (const close of [() => app.page.keyboard.press("Escape"), () => app.page.goBack()]) {
    await app.tap("log-entry");
    await app.tap("time-input");
    await close();
    await app.see("entry-sheet").waitFor({ state: "detached" });
  }
  await app.tap("add-missed");
  await app.type("time-input", "8 am");
  await app.type("quantity-input", "0,5");
  await app.tap("entry-save");
  await app.reads("day-total", "1.5 of 20");
  assert.match(await app.see("log-entry").first().innerText(), /8:00\s+Manual/);
});

browserTest("the currency follows the locale, and its list opens more than once", async (open) => {
  const app = await open({ locale: "ja" });
  const next = async (testID) => {
    await app.tap(testID);
    if (testID === "question-next" && (await app.see("cost-input").count())) throw new Error("reached the cost");
  };
  await assert.rejects(answerQuestions({ ...app, tap: next }), /reached the cost/);
  await app.see("currency-select").getByText("JPY").waitFor();
  assert.equal(await app.see("currency-select").evaluate((select) => select === document.activeElement), false);
  for (const code of ["EUR", "SEK"]) {
    await app.tap("currency-select");
    await app.tap(`option-${code}`);
    await app.see(`option-${code}`).waitFor({ state: "detached" });
    await app.see("currency-select").getByText(code).waitFor();
  }
});

browserTest("the Staircase opens at the current step", async (open) => {
  const app = await open({
    records: subscriberRecords({ pace: "gentle" }),
    at: "2027-04-20T12:00Z",
    path: "/staircase",
  });
  await app.see("step-row-14").waitFor();
  await app.page.waitForFunction(
    () => document.querySelector('[data-testid="step-row-14"]').getBoundingClientRect().y < 300,
  );
  assert.match(await app.see("step-row-14").innerText(), /Now/);
});

browserTest("a day of 2,000 entries scrolls with few rows drawn", async (open) => {
  const app = await open({
    records: [...subscriberRecords(), ...logsByCount(START, [2000])],
    at: `${START}T23:30Z`,
    path: "/day-log",
  });
  await app.see("log-entry").first().hover();
  const far = app.see("log-entry").filter({ hasText: "10:00" });
  while ((await far.count()) === 0) await app.page.mouse.wheel(0, 600);
  assert.ok((await app.see("log-entry").count()) < 200);
});

browserTest("two tabs that log at once lose nothing, and both show it", async (open) => {
  const first = await open({ records: subscriberRecords() });
  const second = drive(await first.context.newPage());
  await second.page.goto(first.server.url);
  const burst = (tab) =>
    tab.see("log-button").evaluate(async (button) => {
      for (let count = 0; count < 100; count += 1) {
        button.click();
        await new Promise((next) => setTimeout(next));
      }
    });
  await Promise.all([first, second].map(burst));
  await Promise.all([first, second].map((tab) => tab.reads("ring-value", "200/20")));
  await first.page.reload();
  await first.reads("ring-value", "200/20");
});
