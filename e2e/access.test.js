import assert from "node:assert/strict";
import { axeProblems, keyboardProblems, layoutProblems, scaleText } from "../test/accessAudit.js";
import { browserTest } from "../test/browserTest.js";
import { PHONE, SMALL_PHONE } from "../test/chromium.js";
import { TOURS } from "../test/tour.js";

const SETTLE_MS = 500;

async function largeTextProblems(page) {
  await scaleText(page, 2);
  const problems = await layoutProblems(page);
  await scaleText(page, 0.5);
  return problems;
}

const PASSES = [
  ["light, by keyboard", { colorScheme: "light", viewport: PHONE }, [axeProblems, keyboardProblems]],
  [
    "dark, 320 wide and at 200% text",
    { colorScheme: "dark", viewport: SMALL_PHONE },
    [axeProblems, layoutProblems, largeTextProblems],
  ],
];

for (const [pass, device, checks] of PASSES) {
  for (const [name, tour] of Object.entries(TOURS)) {
    browserTest(`${name}: every screen is usable in ${pass}`, async (open) => {
      const problems = [];
      await tour(
        (options) => open({ ...device, ...options }),
        async (screen, { page }) => {
          await page.waitForTimeout(SETTLE_MS);
          for (const check of checks) problems.push(...(await check(page)).map((problem) => `${screen}: ${problem}`));
        },
      );
      assert.deepEqual([...new Set(problems)], []);
    });
  }
}
