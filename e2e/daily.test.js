import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { browserTest } from "../test/browserTest.js";
import { START, logsByCount, subscriberRecords } from "../test/samples.js";

async function exported({ page, tap }) {
  await tap("tab-settings");
  const [download] = await Promise.all([page.waitForEvent("download"), tap("export-data")]);
  return { name: download.suggestedFilename(), ...JSON.parse(await readFile(await download.path(), "utf8")) };
}

browserTest("Panic outlasts a reload, and its answer is in the export", async (open) => {
  const app = await open({ records: subscriberRecords() });
  await app.tap("panic-button");
  await app.see("panic-clock").waitFor();
  await app.context.clock.fastForward("02:00");
  await app.reads("panic-clock", /^0:[345]\d$/);
  await app.page.reload();
  await app.reads("panic-clock", /^0:\d\d$/);
  await app.context.clock.fastForward("01:00");
  await app.tap("panic-passed");
  await app.page.getByText("Good job").waitFor();
  await app.tap("panic-done");
  const { name, records } = await exported(app);
  assert.equal(name, `nicotine-quit-planner-${START}.json`);
  assert.deepEqual(
    records.flatMap((record) => record.outcome ?? []),
    ["passed"],
  );
});

browserTest("“I used” opens the sheet over Today, ready to save", async (open) => {
  const { tap, reads } = await open({ records: subscriberRecords() });
  for (const id of ["panic-button", "panic-finish", "panic-used", "entry-save"]) await tap(id);
  await reads("ring-value", "1/20");
});

browserTest("Panic, Progress and Settings work offline, unopened before", async (open) => {
  const app = await open({ records: [...subscriberRecords(), ...logsByCount(START, [12])], at: `${START}T23:30Z` });
  await app.shows("log-button");
  await app.context.setOffline(true);
  for (const id of ["panic-button", "panic-close", "tab-progress"]) await app.tap(id);
  await app.reads("savings-amount", "US$4.00");
  const { records } = await exported(app);
  assert.equal(records.filter(({ type }) => type === "UseLog").length, 12);
  await app.reads("alerts-note", /Alerts need the phone app/);
  await app.tap("open-privacy");
  await app.page.getByText("What the app keeps").waitFor();
});

browserTest("the pace dropdown opens more than once, and the back arrow asks first", async (open) => {
  const { page, tap, reads } = await open({ records: subscriberRecords(), path: "/settings" });
  for (const id of ["setting-pace", "pace-select", "option-gentle"]) await tap(id);
  await reads("new-quit-date", /New quit date: 26 May 2027/);
  await page.getByTestId("option-gentle").waitFor({ state: "detached" });
  for (const id of ["pace-select", "option-brisk"]) await tap(id);
  await page.getByTestId("option-brisk").waitFor({ state: "detached" });
  await tap("setting-back");
  for (const id of ["confirm-no", "setting-save", "tab-staircase"]) await tap(id);
  await page.getByText(/Quit date 12 February 2027/).waitFor();
});
