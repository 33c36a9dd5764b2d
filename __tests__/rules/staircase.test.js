import fc from "fast-check";
import { PACES } from "../../constants/paces.js";
import { UNITS } from "../../constants/products.js";
import { START, sampleAnswers } from "../../test/samples.js";
import { bandOf, scoreAnswers } from "../../utils/plan/score.js";
import { buildStaircase } from "../../utils/plan/staircase.js";
import { previewTimeline } from "../../utils/plan/timeline.js";

const vape = (vapeUnit, baselineDaily, more) => ({ productType: "vape", vapeUnit, baselineDaily, ...more });
const other = (productType, baselineDaily, wakeToFirstMin, more) => ({
  productType,
  baselineDaily,
  wakeToFirstMin,
  ...more,
});
const NIGHT = [0, 1, 2, 3, 4, 5, 6, 7, 22, 23];

test.each([
  [{}, START, 79, "20 18 16 14 12 10 8 6 4 2 0", "2027-03-17"],
  [
    { baselineDaily: 21, pace: "gentle" },
    START,
    79,
    "21 19 18 17 16 15 14 13 12 11 10 9 8 7 6 5 4 3 2 1 0",
    "2027-05-26",
  ],
  [other("cigarette", 3, 120, { riskyHours: [] }), START, 6, "3 2 1 0", "2027-01-27"],
  [other("cigarette", 1, 120, { riskyHours: [], pace: "brisk" }), START, 2, "1 0", "2027-01-11"],
  [other("pouch", 4, 5, { usesWhenIll: true }), START, 60, "4 3 2 1 0", "2027-02-03"],
  [vape("puff", 300, { pace: "brisk" }), START, 79, "300 255 210 165 120 75 30 0", "2027-02-10"],
  [
    vape("puff", 2000, { usesWhenIll: true, riskyHours: NIGHT }),
    START,
    100,
    "2000 1800 1600 1400 1200 1000 800 600 400 200 0",
    "2027-03-17",
  ],
  [vape("pod", 1.5), START, 79, "1.5 1.25 1 0.75 0.5 0.25 0", "2027-02-17"],
  [vape("disposable", 1, { pace: "gentle" }), START, 79, "1 0.75 0.5 0.25 0", "2027-02-03"],
  [other("gum", 12.5, 31), START, 49, "12 10 8 6 5 3 1 0", "2027-02-24"],
  [other("lozenge", 8, 61), START, 25, "8 6 5 4 3 2 0", "2027-02-17"],
  [other("heated", 15, 6), "2027-03-10", 59, "15 12 10 8 6 3 1 0", "2027-04-28"],
  [other("snus", 24, 60), "2028-02-20", 56, "24 20 16 13 9 6 2 0", "2028-04-09"],
])("%j from %s scores %d and steps %s", (changes, startDate, score, limits, quitDate) => {
  const timeline = previewTimeline(sampleAnswers(changes), startDate);
  expect(timeline.plan.nicScore).toBe(score);
  expect(timeline.steps.map((step) => step.dailyLimit).join(" ")).toBe(limits);
  expect(timeline.quitDate).toBe(quitDate);
});

test("a half point rounds up, and the band follows the rounded score", () => {
  const answers = sampleAnswers({ baselineDaily: 2.25, wakeToFirstMin: 30, riskyHours: [] });
  expect(scoreAnswers(answers)).toMatchObject({ score: 30, band: "moderate" });
  expect([29, 30, 59, 60].map(bandOf)).toEqual(["light", "moderate", "moderate", "strong"]);
});

test("every staircase falls strictly to 0 in whole grains, within 21 steps", () => {
  const basis = fc.record({
    unit: fc.constantFrom(...Object.keys(UNITS)),
    baselineDaily: fc
      .oneof(fc.integer({ min: 100, max: 4000 }), fc.integer({ min: 100, max: 200000 }))
      .map((n) => n / 100),
    nicScore: fc.integer({ min: 0, max: 100 }),
  });
  fc.assert(
    fc.property(basis, fc.constantFrom(...Object.keys(PACES)), (given, pace) => {
      const { limits } = buildStaircase(given, pace);
      const { grain } = UNITS[given.unit];
      expect(limits[0]).toBe(Math.floor(given.baselineDaily / grain) * grain);
      expect(limits.at(-1)).toBe(0);
      expect(limits.length).toBeLessThanOrEqual(21);
      expect(limits.every((limit) => limit % grain === 0)).toBe(true);
      expect(limits.slice(1).every((limit, index) => limit <= limits[index] - grain)).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
