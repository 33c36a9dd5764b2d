import assert from "node:assert/strict";
import { browserTest } from "../test/browserTest.js";
import { answerQuestions, subscribe } from "../test/journeys.js";
import { START } from "../test/samples.js";
import { addDays } from "../utils/time/days.js";

browserTest(
  "a whole plan, from Welcome to past the quit date, with a hard step, an absence and a slip",
  async (open) => {
    const app = await open({ at: `${START}T08:00Z` });
    const { page, see, tap, reads } = app;
    const says = (testID, text) => see(testID).getByText(text).first().waitFor();
    let day = START;

    async function wake(daysLater = 1) {
      day = addDays(day, daysLater);
      app.server.set({ now: `${day}T08:00Z` });
      await page.clock.setSystemTime(`${day}T08:00Z`);
      await page.clock.fastForward(10000);
    }

    async function live(counts, limit) {
      for (const count of counts) {
        await reads("ring-value", `0/${limit}`);
        for (let used = 1; used <= count; used += 1) {
          await tap("log-button");
          await reads("ring-value", `${used}/${limit}`);
        }
        await wake();
      }
    }

    await answerQuestions(app, {
      product: "pouch",
      amount: "4",
      cost: "0,25",
      pace: "brisk",
      motivation: "For my gums",
    });
    await reads("results-quit-date", "26 January 2027");
    await subscribe(app);

    await live([4, 4, 3, 4, 4], 4);
    await live([4, 4, 3, 4, 3], 3);
    await tap("tab-staircase");
    await says("extension-note", /5 more days/);
    await says("staircase", /31 January 2027/);
    await tap("tab-today");
    await live([3, 3, 3, 2, 3], 3);
    await live([2, 2], 2);

    await wake(7);
    await tap("absence-untracked");
    await tap("resume-step");
    await live([2, 2, 2, 1, 2], 2);
    await live([1, 1, 1, 1, 1], 1);

    assert.equal(day, "2027-02-09");
    await tap("tab-staircase");
    await says("staircase", "Today is your quit date");
    await tap("tab-today");
    await live([0, 0, 1, 0, 0], 0);
    await says("step-line", /Plan complete/);

    await wake(14);
    await page.reload();
    await reads("ring-value", "0/0");
    await tap("tab-progress");
    // 1, 2, 6, 4, 11 and 15 pouches avoided on the way down, 19 in the zero step, and 4 on each of the 15 days since.
    await says("savings-jar", "118 pouches avoided");
    await reads("savings-amount", "£29.50");
  },
);
