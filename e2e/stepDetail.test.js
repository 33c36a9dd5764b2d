import assert from "node:assert/strict";
import { AxeBuilder } from "@axe-core/playwright";
import { browserTest } from "../test/browserTest.js";
import { SMALL_PHONE } from "../test/chromium.js";
import { START, logsByCount, subscriberRecords } from "../test/samples.js";

const comesIntoView = (page, testID) =>
  page.waitForFunction((id) => {
    const { top } = document.querySelector(`[data-testid="${id}"]`).getBoundingClientRect();
    return top > 0 && top < innerHeight;
  }, testID);

browserTest("the sheet scrolls, takes typing, closes by Escape and Back, and keeps what was entered", async (open) => {
  const { page, see, tap, reads } = await open({ records: subscriberRecords(), viewport: SMALL_PHONE });
  await tap("tab-staircase");
  await tap("step-row-1");
  await see("step-change").hover();
  await page.mouse.wheel(0, 450);
  await comesIntoView(page, "step-briefing");
  await page.getByRole("button", { name: "Prepare 0/4" }).click();
  await comesIntoView(page, "action-0");
  await tap("action-0");

  await tap("write-18-2");
  await see("if-then-input").pressSequentially("Walk the dog");
  await page.keyboard.press("Escape");
  await tap("confirm-no");
  await tap("if-then-save");
  await reads("plan-18-2", "Walk the dog");
  await page.keyboard.press("Escape");
  await see("step-detail").waitFor({ state: "hidden" });

  await page.reload();
  await tap("step-row-1");
  await reads("ticked-count", "1 of 4 done");
  await see("plan-18-2").scrollIntoViewIfNeeded();
  await tap("step-next");
  await comesIntoView(page, "step-limit");
  await reads("plan-18-2", "Walk the dog");
  await page.goBack();
  await see("step-detail").waitFor({ state: "hidden" });
  await see("step-row-1").waitFor();
});

for (const colorScheme of ["light", "dark"]) {
  browserTest(`past, extended, future and zero steps pass axe and fit a small ${colorScheme} screen`, async (open) => {
    const records = [
      ...subscriberRecords({ baselineDaily: 3 }),
      ...logsByCount(START, [3, 3, 3, 3, 3, 3, 3, 4, 4, 4, 4]),
    ];
    const { page, see, tap } = await open({
      records,
      at: "2027-01-21T12:00Z",
      path: "/step/0",
      viewport: SMALL_PHONE,
      colorScheme,
    });
    for (const number of [1, 2, 3, 4]) {
      if (number > 1) await tap("step-next");
      await page.getByRole("heading", { name: `Step ${number} of 4` }).waitFor();
      await tap("action-0");
      const { violations } = await new AxeBuilder({ page }).include('[role="dialog"]').analyze();
      assert.deepEqual(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
        [],
      );
      const widest = await see("step-detail").evaluate((sheet) =>
        Math.max(...[...sheet.querySelectorAll("*")].map((part) => part.getBoundingClientRect().right)),
      );
      assert.ok(widest <= SMALL_PHONE.width, `step ${number} reaches ${widest}`);
    }
  });
}
