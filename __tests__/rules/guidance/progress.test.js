import { stepDetail } from "../../../utils/guidance/stepDetail.js";
import { formatDay } from "../../../utils/format/dates.js";
import { range } from "../../../utils/numbers.js";
import { priceRecord } from "../../../utils/plan/changes.js";
import { addDays } from "../../../utils/time/days.js";
import { detailOf, guidanceInput } from "../../../test/guidance.js";
import { PLAN_ID, START, logsByCount, sampleLog } from "../../../test/samples.js";

const BASELINE_WEEK = new Array(7).fill(20);
const inStep1 = (counts, onDay = 6 + counts.length) =>
  detailOf(1, {}, { onDay, logs: logsByCount(START, [...BASELINE_WEEK, ...counts]) });
const dated = (offset) => formatDay(addDays(START, offset), "weekday");

test("the same drop is called bigger when it is a bigger share", () => {
  expect(detailOf(1).change).toMatchObject({ cut: { from: 20, drop: 2, percent: 10 }, timing: "Starts in 7 days" });
  expect(detailOf(9).change).toMatchObject({
    cut: { from: 4, drop: 2, percent: 50 },
    note: expect.stringMatching(/10%.*50%/),
  });
});

test("gains assume the limit for days ahead, and use the logs and prices of days gone by", () => {
  expect(detailOf(2).gains).toMatchObject({
    step: { avoided: 28, money: [{ amount: 14 }] },
    byEnd: { avoided: 42, money: [{ amount: 21 }] },
  });
  const extra = [priceRecord({ id: PLAN_ID }, addDays(START, 8), { unitCost: 1, currency: "EUR" })];
  const { gains } = detailOf(1, {}, { onDay: 8, logs: logsByCount(START, [...BASELINE_WEEK, 10, 1]), extra });
  expect(gains.step).toEqual({
    avoided: 22,
    money: [
      { currency: "EUR", amount: 12 },
      { currency: "USD", amount: 5 },
    ],
  });
});

test("untracked days gain nothing, and unexplained ones are pointed out", () => {
  const absence = {
    type: "Absence",
    id: "a",
    planId: PLAN_ID,
    from: START,
    to: addDays(START, 4),
    answer: "untracked",
  };
  expect(detailOf(0, {}, { onDay: 9, extra: [absence] }).gains).toMatchObject({
    step: { avoided: 40 },
    unloggedDays: 2,
    projected: false,
  });
});

test("the current step shows each day, and what more days over would do to the dates", () => {
  const { rounds, summary } = inStep1([19, 18, 0, 19, 3]).progress;
  expect(rounds[0].map(({ status }) => status)).toEqual([
    "over",
    "within",
    "unlogged",
    "over",
    "today",
    "ahead",
    "ahead",
  ]);
  expect(summary.text).toBe(
    `If 2 more days go over, this step gains 7 days. That would move the next step from ${dated(14)} to ${dated(21)}, and your quit date from ${dated(70)} to ${dated(77)}.`,
  );
});

test.each([
  [[18, 18, 18, 3], "open"],
  [[18, 18, 18, 18, 3], "settled"],
  [[19, 19, 19, 18, 18, 18, 18], "open"],
  [[19, 19, 19, 19], "extends"],
])("after days of %j the outlook is %s", (counts, kind) => {
  expect(inStep1(counts).progress.summary.kind).toBe(kind);
});

test("a past step says how it went, and a future one nothing", () => {
  expect(inStep1([19, 18, 17, 16, 15, 0, 17], 15).progress.summary).toEqual({
    headline: "Within the limit on 5 of 6 logged days",
    text: "You averaged 17 cigarettes a day. 1 day had nothing logged.",
  });
  expect(detailOf(1).progress).toBeNull();
});

test("a second round is aimed at the hours that ran over", () => {
  const lateExtras = range(5).flatMap((day) =>
    ["21:10", "21:20", "21:40"].map((time) => sampleLog(addDays(START, 7 + day), time)),
  );
  const logs = [...logsByCount(START, [...BASELINE_WEEK, ...new Array(7).fill(17)]), ...lateExtras];
  const { secondRound, progress } = detailOf(1, {}, { onDay: 15, logs });
  expect(secondRound).toMatchObject({
    round: 2,
    hours: { startHour: 21, length: 1 },
    advice: { 0: expect.stringMatching(/evening/) },
  });
  expect(progress.rounds).toHaveLength(2);
});

test("the zero step has a guide that knows the day, and going over leaves the quit date", () => {
  const nowIn = (onDay) => detailOf(10, {}, { onDay }).quitGuide.find(({ now }) => now)?.key;
  expect([60, 69, 70, 72, 73, 90].map(nowIn)).toEqual([
    undefined,
    "before",
    "firstDays",
    "firstDays",
    "firstWeek",
    undefined,
  ]);
  expect(detailOf(10, {}, { onDay: 70 }).progress.summary.text).toMatch(/quit date stays/);
  expect(detailOf(9).quitGuide).toBeNull();
});

test("opening a step reads no more days after a year than after a month", () => {
  const daysRead = (onDay) => {
    const input = guidanceInput(
      {},
      { onDay, logs: logsByCount(START, new Array(onDay).fill(1), { quantity: 0.25 }).slice(-14) },
    );
    const read = new Set();
    const summaries = new Proxy(input.summaries, {
      get: (days, day) => read.add(day) && days[day],
      ownKeys: () => {
        throw new Error("listed every day");
      },
    });
    stepDetail({ ...input, summaries, index: 1 });
    return read.size;
  };
  expect(daysRead(365)).toBe(daysRead(30));
});
