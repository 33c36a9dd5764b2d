import { PACES } from "../../../constants/paces.js";
import { UNITS } from "../../../constants/products.js";
import { ACTIONS } from "../../../utils/guidance/actions.js";
import { THEMES, briefingFor } from "../../../utils/guidance/briefing.js";
import { ACTIONS_A_STEP } from "../../../utils/guidance/ticks.js";
import { bandOf } from "../../../utils/plan/score.js";
import { answersFor, guidanceInput, wholePlan } from "../../../test/guidance.js";

const PEOPLE = [
  { wakeToFirstMin: 120, riskyHours: [], unitCost: 0 },
  { wakeToFirstMin: 30, riskyHours: [9, 18, 19] },
  { wakeToFirstMin: 5, usesWhenIll: true, riskyHours: [22, 23, 0, 1, 2, 3, 4, 5] },
];
const amountsOf = (unit) =>
  ({ puff: [1, 30, 600], pod: [1, 1.3, 6], disposable: [1, 2, 6] })[unit] ?? [1, 2, 3, 10, 21, 60];

const PLANS = Object.keys(UNITS).flatMap((unit) =>
  amountsOf(unit).flatMap((baselineDaily) =>
    Object.keys(PACES).flatMap((pace) =>
      PEOPLE.map((person) => {
        const answers = answersFor(unit, { baselineDaily, pace, ...person });
        return { unit, answers, steps: wholePlan(answers) };
      }),
    ),
  ),
);

const withoutNumbers = (text) => text.replace(/[\d¼½¾.,]+/g, "");
const stringsIn = (value) =>
  typeof value === "string"
    ? [value]
    : Object.values(value && typeof value === "object" ? value : {}).flatMap(stringsIn);
const textsOf = (plans) => [...new Set(stringsIn(plans.map(({ steps }) => steps)))];
const matching = (plans, pattern) => textsOf(plans).filter((text) => pattern.test(text));
const ofUnits = (...units) => PLANS.filter(({ unit }) => units.includes(unit));
const actionIdsOf = (plans) =>
  new Set(plans.flatMap(({ steps }) => steps.flatMap((step) => step.checklist.map(({ id }) => id))));
const failing = (passes) => PLANS.filter(({ steps }) => !passes(steps)).map(({ answers }) => answers);

test("the plans under test cover every band and run from 2 to 21 steps", () => {
  const lengths = PLANS.map(({ steps }) => steps.length);
  expect([Math.min(...lengths), Math.max(...lengths)]).toEqual([2, 21]);
  const bands = PLANS.map(({ unit, answers }) => unit + bandOf(guidanceInput(answers).timeline.plan.nicScore));
  // One disposable a day already scores above the light band.
  expect(new Set(bands).size).toBe(9 * 3 - 1);
});

test("no briefing or title repeats within a plan, even with the numbers removed", () => {
  const distinct = (texts) => new Set(texts.map(withoutNumbers)).size === texts.length;
  expect(failing((steps) => distinct(steps.map((step) => step.briefing)))).toEqual([]);
  expect(failing((steps) => distinct(steps.map((step) => step.title)))).toEqual([]);
});

test("every step has four different actions, and at least three that the step before did not", () => {
  const isFresh = (step, before) => {
    const earlier = (before?.actions ?? []).map(withoutNumbers);
    const fresh = step.actions.filter((text) => !earlier.includes(withoutNumbers(text)));
    return new Set(step.actions).size === ACTIONS_A_STEP && fresh.length >= 3;
  };
  expect(failing((steps) => steps.every((step, index) => isFresh(step, steps[index - 1])))).toEqual([]);
});

test("no action comes twice in a plan", () => {
  const repeatsIn = ({ steps }) =>
    steps.flatMap((step) => step.checklist.map(({ id }) => id)).filter((id, place, ids) => ids.indexOf(id) < place);
  expect([...new Set(PLANS.flatMap(repeatsIn))]).toEqual([]);
});

test("every step says what to expect and for how long", () => {
  expect(
    failing((steps) => steps.every(({ notices }) => notices.length >= 3 && notices.every(({ lasts }) => lasts))),
  ).toEqual([]);
});

test("well over 120 different actions are reached, and no id names two", () => {
  expect(actionIdsOf(PLANS).size).toBeGreaterThan(200);
  expect(Object.keys(THEMES).filter((id) => id in ACTIONS)).toEqual([]);
});

test.each(Object.keys(UNITS))("%s has actions that no other unit gets", (unit) => {
  const others = actionIdsOf(PLANS.filter((plan) => plan.unit !== unit));
  expect([...actionIdsOf(ofUnits(unit))].filter((id) => !others.has(id)).length).toBeGreaterThanOrEqual(8);
});

test("every placeholder is filled, and plurals and fractions are right", () => {
  const many = Object.values(UNITS)
    .map((unit) => unit.many)
    .join("|");
  const one = Object.values(UNITS)
    .map((unit) => unit.one)
    .join("|");
  expect(matching(PLANS, /[{}]|undefined|NaN|null|Infinity|false| {2}|\d\.\d/)).toEqual([]);
  expect(matching(PLANS, new RegExp(`(?<![\\d,])[1¼½¾] (${many}|days|packs|tins|sessions)\\b`))).toEqual([]);
  expect(matching(PLANS, new RegExp(`(\\d[\\d¼½¾]|[02-9]) (${one}|day|pack|tin|session)\\b`))).toEqual([]);
});

test("nothing blames, promises or gives a dose", () => {
  expect(matching(PLANS, /streak|reset|fail|relapse|guarantee|cure|\d ?mg/i)).toEqual([]);
});

test("advice keeps to its own product", () => {
  expect(
    matching(
      PLANS.filter(({ unit }) => unit !== "cigarette"),
      /ashtray|lighters?\b|decaf/i,
    ),
  ).toEqual([]);
  expect(matching(ofUnits("cigarette", "heated", "pouch", "snus", "gum", "lozenge"), /\bvap(e|ing)/i)).toEqual([]);
  expect(matching(ofUnits("cigarette", "heated", "puff", "pod", "disposable"), /\btin\b|your lip/i)).toEqual([]);
});

test("every step warns against stronger products or smoking, and clearing out waits for zero", () => {
  const warns = ({ caution, dailyLimit }) => (dailyLimit > 0 ? /stronger/ : /cigarette/).test(caution);
  expect(failing((steps) => steps.every(warns))).toEqual([]);
  const clearsOut = ({ actions }) => actions.some((text) => /^The (night|day) before/.test(text));
  expect(failing((steps) => steps.every((step) => clearsOut(step) === (step.dailyLimit === 0)))).toEqual([]);
});

test("the cheap briefing is the sheet's", () => {
  const { timeline, profile } = guidanceInput();
  expect(timeline.steps.map(({ index }) => briefingFor(timeline, index, profile))).toEqual(
    wholePlan().map((step) => step.briefing),
  );
});
