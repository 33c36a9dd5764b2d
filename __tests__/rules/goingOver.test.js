import fc from "fast-check";
import { START, logsByCount, sampleLog, subscriberRecords } from "../../test/samples.js";
import { summarizeByDay } from "../../utils/logs/summary.js";
import { paceChangeRecord } from "../../utils/plan/changes.js";
import { activeTimeline, planDayFor } from "../../utils/plan/timeline.js";
import { dueExtensions } from "../../utils/plan/verdicts.js";
import { addDays } from "../../utils/time/days.js";

function judged(changes, logs, day) {
  const records = subscriberRecords(changes);
  const verdicts = dueExtensions(activeTimeline(records, day).plan, records, summarizeByDay(logs), day);
  return activeTimeline([...records, ...verdicts], day);
}

const TEN = { baselineDaily: 10, wakeToFirstMin: 120 };
const extensionsAfter = (counts, changes = TEN, days = counts.length) =>
  judged(changes, logsByCount(START, counts), addDays(START, days)).steps.map((step) => step.extensions);

test.each([
  [[11, 11, 11, 11, 11, 7, 7], 1],
  [[11, 11, 11, 11, 0, 0, 0], 1],
  [[50, 50, 50, 10, 10, 10, 10], 0],
])("%j at a limit of 10 gains %d windows", (counts, extensions) => {
  expect(extensionsAfter(counts)[0]).toBe(extensions);
});

test("three days of five extend a brisk step", () => {
  expect(extensionsAfter([11, 11, 11, 0, 0], { ...TEN, pace: "brisk" })[0]).toBe(1);
  expect(extensionsAfter([11, 11, 0, 0, 0], { ...TEN, pace: "brisk" })[0]).toBe(0);
});

test("a window is not judged before its last midnight", () => {
  expect(extensionsAfter([11, 11, 11, 11, 11, 11, 11], TEN, 6)[0]).toBe(0);
});

test("weeks judged late each face the limit that the earlier verdicts left them", () => {
  const week = (count) => new Array(7).fill(count);
  expect(extensionsAfter([...week(11), ...week(11), ...week(9), ...week(9)], TEN, 90).slice(0, 3)).toEqual([2, 1, 0]);
});

test("tenths that add up to the limit are not over it", () => {
  const logs = [0, 1, 2, 3].flatMap((offset) =>
    [0.3, 0.3, 0.3, 1.1, 1.1, 1.1, 0.8].map((quantity) => sampleLog(addDays(START, offset), "09:00", { quantity })),
  );
  expect(judged({ ...TEN, baselineDaily: 5 }, logs, addDays(START, 7)).version).toBe(1);
});

test("extending the zero step leaves the quit date, and the plan completes after it", () => {
  const one = { ...TEN, baselineDaily: 1 };
  const logs = logsByCount("2027-01-13", [1, 1, 1, 1]);
  expect(judged(one, logs, "2027-01-20")).toMatchObject({ quitDate: "2027-01-13", status: "active", version: 2 });
  expect(judged(one, logs, "2027-01-27")).toMatchObject({ status: "completed", current: { dailyLimit: 0 } });
});

test("a new pace keeps past and current steps, and takes its own limits below them", () => {
  const records = subscriberRecords();
  const day = "2027-01-21";
  const { steps, version } = activeTimeline(
    [...records, paceChangeRecord(activeTimeline(records, day), records, "brisk")],
    day,
  );
  expect(steps.map((step) => step.dailyLimit)).toEqual([20, 18, 16, 14, 11, 8, 5, 2, 0]);
  expect(steps.slice(2, 4)).toMatchObject([
    { endDate: "2027-01-26" },
    { startDate: "2027-01-27", endDate: "2027-01-31" },
  ]);
  expect(version).toBe(2);
});

test("travel holds the plan's day, and a corrected clock does not", () => {
  expect(planDayFor("2027-01-12", "2027-01-13")).toBe("2027-01-13");
  expect(planDayFor("2027-01-12", "2028-01-12")).toBe("2027-01-12");
});

test("whatever is logged, steps join up, keep their limits, and the quit date never comes sooner", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 12 }), { maxLength: 70 }), (counts) => {
      const day = addDays(START, counts.length);
      const [plain, { steps, quitDate }] = [judged(TEN, [], day), judged(TEN, logsByCount(START, counts), day)];
      expect(steps.map((step) => step.dailyLimit)).toEqual(plain.steps.map((step) => step.dailyLimit));
      expect(steps.slice(1).map((step) => step.startDate)).toEqual(
        steps.slice(0, -1).map((step) => addDays(step.endDate, 1)),
      );
      expect(quitDate >= plain.quitDate).toBe(true);
    }),
    { seed: 4, numRuns: 60 },
  );
});
