// Whatever brings the pack notice on, nothing else in that step may endorse the limit or time its use.
import { PACES } from "../../../constants/paces.js";
import { EXPECTATIONS } from "../../../content/guidance/expectations.js";
import { PACK_ACTIONS, PACK_EXPECTATIONS, PACK_THEMES } from "../../../content/guidance/packNotice.js";
import { ACTIONS } from "../../../utils/guidance/actions.js";
import { wakingHoursRecord } from "../../../utils/guidance/activeHours.js";
import { THEMES } from "../../../utils/guidance/briefing.js";
import { tickRecord } from "../../../utils/guidance/ticks.js";
import { range } from "../../../utils/numbers.js";
import { addDays } from "../../../utils/time/days.js";
import { answersFor, detailOf, guidanceInput, wholePlan } from "../../../test/guidance.js";
import { START, sampleLog } from "../../../test/samples.js";

const ENDORSES =
  /cut nothing|no more than|\b(the|my|your|today’s|day’s|last) limit|limit easy|kept to it|step allows|count out|carry (just|only)|hold (off|the first)|cut-off|closing time|\d min\b|half an hour away|(long|longer|the|a|each) gaps?\b(?!\. Regular)|new spacing|first wait|truer one/i;
const SHORT_DAY = { extra: [wakingHoursRecord(9, 14)] };
const LOZENGES = answersFor("lozenge", { baselineDaily: 12 });

const inTheEvening = (days, count, unit) =>
  range(days).flatMap((day) =>
    range(count).map((use) => sampleLog(addDays(START, day), `${18 + (use % 4)}:${10 + (use % 50)}`, { unit })),
  );
const textsOf = ({ title, briefing, fallback, pledge, expect, actions, secondRound, progress }) =>
  [title, briefing, fallback, pledge, expect, actions, secondRound?.advice, progress?.summary.text].flat();

const CAUSES = {
  answers: () => ({}),
  "corrected hours": () => SHORT_DAY,
  logs: (unit, amount) => ({ onDay: 15, logs: inTheEvening(15, Math.floor(amount * 0.8), unit) }),
  "logs that extend a step": (unit, amount) => ({ onDay: 8, logs: inTheEvening(8, amount + 1, unit) }),
};
const PEOPLE = [{}, { wakeToFirstMin: 120, riskyHours: [] }, { riskyHours: [23, 0, 1, 2, 3] }];
const AMOUNTS = { lozenge: [6, 12, 18, 30, 60], gum: [30, 100] };

test.each(Object.keys(CAUSES))("a pack notice that comes from %s leaves nothing to keep to", (cause) => {
  const plans = Object.entries(AMOUNTS).flatMap(([unit, amounts]) =>
    amounts.flatMap((baselineDaily) => {
      const options = CAUSES[cause](unit, baselineDaily);
      return Object.keys(PACES).flatMap((pace) =>
        PEOPLE.map((person) => wholePlan(answersFor(unit, { baselineDaily, pace, ...person }), options)),
      );
    }),
  );
  const steps = plans.flat().filter(({ day }) => day.packNotice);
  expect(steps.length).toBeGreaterThan(100);
  expect([...new Set(steps.flatMap(textsOf))].filter((text) => ENDORSES.test(text))).toEqual([]);
  expect(steps.filter(({ briefing, pledge }) => !/pharmacist/.test(briefing) || /\d/.test(pledge))).toEqual([]);
  const actions = plans.map((plan) => plan.flatMap((step) => step.actions));
  expect(actions.flatMap((texts) => texts.filter((text, place) => texts.indexOf(text) < place))).toEqual([]);
});

test("an action ticked before the notice came keeps its tick, and no longer names the limit", () => {
  const tick = tickRecord(guidanceInput(LOZENGES).timeline, 1, "loz-day-tube", true);
  const tickedWith = (extra) => detailOf(1, LOZENGES, { extra: [tick, ...extra] }).checklist.filter(({ done }) => done);
  expect(tickedWith([])).toMatchObject([{ text: expect.stringMatching(/Carry just 10 lozenges/) }]);
  expect(tickedWith(SHORT_DAY.extra)).toMatchObject([{ text: expect.stringMatching(/pharmacist/) }]);
});

test("the notice swaps no action, and leaves the steps without it as they were", () => {
  const [usual, short] = [wholePlan(LOZENGES), wholePlan(LOZENGES, SHORT_DAY)];
  const idsIn = (plan) => plan.map(({ checklist }) => checklist.map(({ id }) => id));
  expect(idsIn(short)).toEqual(idsIn(usual));
  const clear = short.filter(({ day }) => !day.packNotice);
  expect(clear[0].dailyLimit).toBe(4);
  expect(clear.map(textsOf)).toEqual(usual.slice(clear[0].index).map(textsOf));
});

test("every wording for the notice stands in for a text that exists", () => {
  const titles = EXPECTATIONS.flatMap(({ entries }) => entries.map(([, title]) => title));
  expect(Object.keys(THEMES)).toEqual(expect.arrayContaining(Object.keys(PACK_THEMES)));
  expect(Object.keys(ACTIONS)).toEqual(expect.arrayContaining(Object.keys(PACK_ACTIONS)));
  expect(titles).toEqual(expect.arrayContaining(Object.keys(PACK_EXPECTATIONS)));
});
