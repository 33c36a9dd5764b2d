import fc from "fast-check";
import { PACES } from "../../../constants/paces.js";
import { UNITS } from "../../../constants/products.js";
import { SLIP_TIPS } from "../../../content/guidance/tips/days.js";
import { AFTER_QUITTING_TIPS, PHASE_TIPS, PRODUCT_TIPS } from "../../../content/guidance/tips/wheel.js";
import { dailyTip } from "../../../utils/guidance/dailyTip.js";
import { slippedLately } from "../../../utils/guidance/slip.js";
import { range } from "../../../utils/numbers.js";
import { paceChangeRecord } from "../../../utils/plan/changes.js";
import { activeTimeline } from "../../../utils/plan/timeline.js";
import { verdictRecord } from "../../../utils/plan/verdicts.js";
import { addDays } from "../../../utils/time/days.js";
import { answersFor, guidanceInput } from "../../../test/guidance.js";
import { START, logsByCount, subscriberRecords } from "../../../test/samples.js";

const tipOn = (onDay, answers) => dailyTip(activeTimeline(subscriberRecords(answers), addDays(START, onDay)));

const repeatsIn = (tips) => tips.filter((tip, day) => tips.slice(Math.max(0, day - 14), day).includes(tip));

function recordFor(event, timeline, records) {
  const { plan, day, current } = timeline;
  if (event in PACES) return paceChangeRecord(timeline, records, event);
  if (event === "resume") return { type: "Absence", planId: plan.id, from: day, to: day, resumedOn: addDays(day, 1) };
  return day === current.endDate && verdictRecord(plan, { lastDay: day }, true);
}

test("no tip comes twice in 14 days, through extensions, new paces and resumed steps", () => {
  const life = fc.record({
    unit: fc.constantFrom(...Object.keys(UNITS)),
    baselineDaily: fc.integer({ min: 1, max: 25 }),
    pace: fc.constantFrom(...Object.keys(PACES)),
    startOffset: fc.nat(20),
    events: fc.dictionary(
      fc.nat(60).map(String),
      fc.constantFrom("extend", "extend", "extend", "resume", ...Object.keys(PACES)),
      { maxKeys: 30, size: "max" },
    ),
  });
  fc.assert(
    fc.property(life, ({ unit, startOffset, events, ...answers }) => {
      const start = addDays(START, startOffset);
      let records = subscriberRecords(answersFor(unit, answers), start);
      const tips = range(100).map((offset) => {
        const timeline = activeTimeline(records, addDays(start, offset));
        const record = events[offset] && recordFor(events[offset], timeline, records);
        if (record) records = [...records.filter(({ id }) => !id || id !== record.id), record];
        return dailyTip(timeline).replace(/[\d¼½¾]+ \w+/, "");
      });
      expect(repeatsIn(tips)).toEqual([]);
      expect(tips.join()).not.toMatch(/undefined|[{}]/);
    }),
    { seed: 3, numRuns: 60 },
  );
});

describe("after a slip", () => {
  const QUIT_DAY = 70;
  function tipsFrom(firstDay, counts, days) {
    const logs = logsByCount(addDays(START, firstDay), counts);
    return range(days).map((offset) => {
      const { timeline, summaries } = guidanceInput({}, { onDay: firstDay + offset, logs });
      return dailyTip(timeline, slippedLately(timeline, summaries));
    });
  }

  test("the tip responds on that day and the next, but not to use before the quit date", () => {
    const tips = tipsFrom(QUIT_DAY - 1, [2, 0, 0, 1], 6);
    expect(tips.map((tip) => SLIP_TIPS.includes(tip))).toEqual([false, false, false, true, true, false]);
    expect(tips[5]).toBe(tipOn(QUIT_DAY + 4));
  });

  test("no tip comes twice in 14 days, even with a slip every day", () => {
    const counts = fc.array(fc.nat(1), { minLength: 35, maxLength: 35 });
    fc.assert(
      fc.property(counts, (slips) => {
        expect(repeatsIn(tipsFrom(QUIT_DAY, slips, 35))).toEqual([]);
      }),
      { seed: 3, numRuns: 20, examples: [[new Array(35).fill(1)]] },
    );
  });

  test("no tip blames, or needs filling in", () => {
    expect(SLIP_TIPS.join()).not.toMatch(/streak|reset|fail|relapse|should|fault|[{}]/i);
  });
});

test("every list on the wheel holds eight", () => {
  const lists = [...Object.values(PRODUCT_TIPS), ...Object.values(PHASE_TIPS), AFTER_QUITTING_TIPS];
  expect(new Set(lists.map((tips) => tips.length))).toEqual(new Set([8]));
});

test("the tip follows the day of the step, the place in the plan and the product", () => {
  expect(tipOn(0)).toMatch(/Nothing to cut today/);
  expect(tipOn(7)).toMatch(/18 cigarettes/);
  expect(tipOn(69)).toMatch(/Zero is next/);
  expect(tipOn(70)).toMatch(/^Quit day/);
  const ordinaryDays = [10, 11].map((day) => tipOn(day));
  expect(ordinaryDays.filter((tip) => PRODUCT_TIPS.cigarette.includes(tip))).toHaveLength(1);
  expect([10, 11].map((day) => tipOn(day, { productType: "gum" }))).not.toEqual(ordinaryDays);
});

test("what Today imports does not load the sheet's texts", () => {
  const loaded = jest.fn(() => ({}));
  jest.isolateModules(() => {
    for (const texts of [
      "themes/middle",
      "actions/personal",
      "expectations",
      "moments",
      "changes",
      "day",
      "progress",
      "supplies",
      "quitGuide",
      "packNotice",
    ]) {
      jest.doMock(`../../../content/guidance/${texts}.js`, loaded);
    }
    for (const rule of ["dailyTip", "ifThen", "nextStep", "slip"])
      jest.requireActual(`../../../utils/guidance/${rule}.js`);
    expect(loaded).not.toHaveBeenCalled();
    jest.requireActual("../../../utils/guidance/briefing.js");
    expect(loaded).toHaveBeenCalled();
  });
});
