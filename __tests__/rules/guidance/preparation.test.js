import { ifThenAt, ifThenRecord } from "../../../utils/guidance/ifThen.js";
import { wakingHoursRecord } from "../../../utils/guidance/activeHours.js";
import { tickRecord } from "../../../utils/guidance/ticks.js";
import { paceChangeRecord } from "../../../utils/plan/changes.js";
import { stampEdit } from "../../../utils/records/stamps.js";
import { recordProblem } from "../../../utils/records/types.js";
import { answersFor, detailOf, guidanceInput, wholePlan } from "../../../test/guidance.js";
import { START, logsByCount } from "../../../test/samples.js";

const { timeline } = guidanceInput();
const EVENING = { startHour: 18, length: 2 };
const OVER_IN_STEP_1 = logsByCount(START, [20, 20, 20, 20, 20, 20, 20, 22, 22, 22, 22, 22, 10, 10]);
const brisker = paceChangeRecord(timeline, [], "brisk");
const tickedOf = ({ checklist }) => checklist.filter(({ done }) => done).map(({ id }) => id);
const plansAlong = (answers, extra) => wholePlan(answers, { extra }).map((step) => step.ifThen[0].text);

test("logs, an extension and time change no action or briefing", () => {
  const textsOf = (steps) => steps.map(({ actions, briefing }) => ({ actions, briefing }));
  const later = wholePlan({}, { onDay: 30, logs: OVER_IN_STEP_1, extra: [wakingHoursRecord(16, 8)] });
  expect(later[1].extensions).toBe(1);
  expect(textsOf(later)).toEqual(textsOf(wholePlan()));
});

test("a new pace leaves the steps so far as they were", () => {
  const change = paceChangeRecord(guidanceInput({}, { onDay: 22 }).timeline, [], "brisk");
  const soFar = (extra) =>
    wholePlan({}, { onDay: 22, extra })
      .slice(0, 4)
      .map((step) => step.actions);
  expect(soFar([change])).toEqual(soFar([]));
});

test("ticked actions stay in their step when a new pace would have chosen others", () => {
  const ids = detailOf(3)
    .checklist.slice(0, 2)
    .map(({ id }) => id);
  expect(detailOf(3, {}, { extra: [brisker] }).checklist.map(({ id }) => id)).not.toContain(ids[0]);
  const replanned = detailOf(3, {}, { extra: [brisker, ...ids.map((id) => tickRecord(timeline, 3, id, true))] });
  expect(tickedOf(replanned).sort()).toEqual(ids.sort());
  expect(new Set(replanned.actions).size).toBe(4);
});

test("a ticked action still reads properly after the risky hours that it names are removed", () => {
  const ticks = wholePlan().flatMap((step) =>
    step.checklist.map(({ id }) => tickRecord(timeline, step.index, id, true)),
  );
  const steps = wholePlan({ riskyHours: [] }, { extra: ticks });
  expect(steps.flatMap(tickedOf)).toHaveLength(ticks.length);
  expect(steps.flatMap((step) => step.actions).join()).not.toMatch(/undefined/);
});

test("the zero step's ticks and plans follow it to its new place", () => {
  const [{ id }] = detailOf(10).checklist;
  const extra = [tickRecord(timeline, 10, id, true), ifThenRecord(timeline, 10, EVENING, "Ring Sam"), brisker];
  const steps = wholePlan({}, { extra });
  expect(steps).toHaveLength(8);
  expect(steps.map(tickedOf).flat()).toEqual([id]);
  expect(steps.at(-1)).toMatchObject({ checklist: { 0: { done: true } }, ifThen: [{ text: "Ring Sam" }] });
});

test("a plan carries on until it is changed or cleared", () => {
  const extra = [
    [4, "Swim"],
    [1, " Walk "],
    [6, ""],
  ].map(([index, text]) => ifThenRecord(timeline, index, EVENING, text));
  expect(plansAlong({}, extra).slice(0, 8)).toEqual([null, "Walk", "Walk", "Walk", "Swim", "Swim", null, null]);
});

test("a plan outlives a shift in its hours and a new product, but is not given to other hours", () => {
  const plan = ifThenRecord(timeline, 0, EVENING, "Walk");
  expect(plansAlong({ riskyHours: [17, 18] }, [plan])[0]).toBe("Walk");
  expect(plansAlong({ riskyHours: [9] }, [plan])[0]).toBeNull();
  expect(plansAlong({}, [{ ...plan, planId: "earlier", stepIndex: 5 }])[0]).toBe("Walk");
});

test("there is a plan for each risky block with suggestions for its time, or one general plan", () => {
  const { ifThen } = detailOf(1, { riskyHours: [7, 23, 0] });
  expect(ifThen.map(({ key }) => key)).toEqual(["7-1", "23-2"]);
  expect(ifThen.map(({ suggestions }) => suggestions[0])).toEqual([
    expect.stringMatching(/shower/),
    expect.stringMatching(/bed/),
  ]);
  expect(detailOf(1, { riskyHours: [1, 2, 3] }).ifThen[0].suggestions.join()).not.toMatch(/bed/);
  expect(detailOf(1, { riskyHours: [] }).ifThen).toMatchObject([{ key: "general", when: "If a craving comes" }]);
});

test("a plan is offered during its block, and elsewhere only on request", () => {
  const input = guidanceInput({}, { extra: [ifThenRecord(timeline, 0, EVENING, "Walk")] });
  expect(ifThenAt({ ...input, hour: 19 })).toEqual({ when: expect.stringMatching(/between/), text: "Walk" });
  expect(ifThenAt({ ...input, hour: 20 })).toBeNull();
  expect(ifThenAt({ ...input, hour: 20, orGeneral: true })).toEqual({ when: "If a craving comes", text: "Walk" });
  expect(ifThenAt({ ...guidanceInput(), hour: 19, orGeneral: true })).toBeNull();
});

test("what people enter makes valid records", () => {
  const records = [
    tickRecord(timeline, 2, "cig-car", true),
    ifThenRecord(timeline, 10, null, "Walk"),
    wakingHoursRecord(7, 23),
  ];
  expect(records.map((record) => recordProblem(stampEdit(record, null, 0)))).toEqual([null, null, null]);
});

test("the amount to buy covers the days that are left", () => {
  expect(detailOf(1).supplies).toMatchObject({
    amount: 126,
    text: expect.stringMatching(/7 packs of 20, with 14 to spare/),
  });
  expect(detailOf(1, {}, { onDay: 11 }).supplies.headline).toBe("At most 54 cigarettes for the 3 days left");
  expect(detailOf(1, {}, { onDay: 14 }).supplies).toBeNull();
  expect(detailOf(1, answersFor("pod", { baselineDaily: 1 })).supplies).toMatchObject({
    amount: 5.25,
    text: expect.stringMatching(/6 pods/),
  });
});
