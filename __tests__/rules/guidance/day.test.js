import fc from "fast-check";
import { UNITS } from "../../../constants/products.js";
import { assumedHours, wakingHoursRecord } from "../../../utils/guidance/activeHours.js";
import { range, sum } from "../../../utils/numbers.js";
import { addDays } from "../../../utils/time/days.js";
import { blockHolds } from "../../../utils/time/riskyBlocks.js";
import { answersFor, detailOf, wholePlan } from "../../../test/guidance.js";
import { START, sampleLog } from "../../../test/samples.js";

const SEEDED = { seed: 3, numRuns: 60 };
const someHours = fc.uniqueArray(fc.integer({ min: 0, max: 23 }));
const daily = (days, times, changes) =>
  range(days).flatMap((day) => times.map((time) => sampleLog(addDays(START, day), time, changes)));
const hoursUsed = (hourly) => range(24).filter((hour) => hourly[hour] > 0);

test("for any answers and logs, the hours add up exactly to the limit and fall in the active hours", () => {
  const anyone = fc.record({
    unit: fc.constantFrom(...Object.keys(UNITS)),
    baselineDaily: fc.oneof(fc.integer({ min: 1, max: 30 }), fc.double({ min: 1, max: 2000, noNaN: true })),
    wakeToFirstMin: fc.integer({ min: 0, max: 1440 }),
    riskyHours: someHours,
    loggedHours: someHours,
  });
  fc.assert(
    fc.property(anyone, ({ unit, loggedHours, ...answers }) => {
      const logs = daily(
        3,
        loggedHours.map((hour) => `${hour}:30`),
        { unit },
      );
      for (const { hourly, dailyLimit, day } of wholePlan(answersFor(unit, answers), { onDay: 3, logs })) {
        expect(sum(hourly)).toBe(day.packNotice ? 0 : dailyLimit);
        expect(hoursUsed(hourly).every((hour) => blockHolds(day.active, hour))).toBe(true);
        expect(JSON.stringify(day)).not.toMatch(/NaN|undefined|"0 min"(?!}\])/);
      }
    }),
    SEEDED,
  );
});

test("the assumed hours cover any risky hours", () => {
  fc.assert(
    fc.property(someHours, (hours) => hours.every((hour) => blockHolds(assumedHours(hours), hour))),
    SEEDED,
  );
});

test.each([
  [[], 7, 16],
  [[18, 19], 7, 16],
  [[5, 6], 5, 16],
  [[7, 23], 7, 17],
  [[22, 23, 0, 1], 10, 16],
  [[2, 3, 4], 13, 16],
])("risky hours %j give a day from %i that lasts %i hours", (hours, startHour, length) => {
  expect(assumedHours(hours)).toEqual({ startHour, length });
});

test("gaps are floors that widen, and the wait after waking grows", () => {
  const days = wholePlan()
    .slice(0, -1)
    .map((step) => step.day);
  expect(days.map((day) => day.gapMin)).toEqual([45, 50, 55, 65, 75, 85, 110, 145, 215, 420]);
  expect(days.map((day) => day.waitMin)).toEqual([5, 15, 30, 40, 55, 65, 75, 90, 100, 115]);
  expect(days[3].rules[0]).toEqual({ label: "Between cigarettes, leave at least", value: "1 h 5 min" });
});

test("logs take over at three logged days, and only from the last two weeks", () => {
  const basisOf = (days, onDay) => detailOf(1, {}, { onDay, logs: daily(days, ["09:00"]) }).basis;
  expect([basisOf(2, 3), basisOf(3, 3), basisOf(3, 14), basisOf(3, 15)]).toEqual([
    "answers",
    "logs",
    "logs",
    "answers",
  ]);
});

test("logs show where the cut will bite", () => {
  const times = [
    ...range(14).map((hour) => `${hour + 8}:10`),
    ...["20", "21"].flatMap((hour) => [`${hour}:20`, `${hour}:30`, `${hour}:40`]),
  ];
  const { day } = detailOf(2, {}, { onDay: 5, logs: daily(5, times) });
  expect(day.active).toEqual({ startHour: 8, length: 14 });
  expect(day.bite).toEqual({ startHour: 20, length: 2 });
  expect(day.notes[0]).toMatch(/usually have about 8 cigarettes/);
  expect(day.source).toMatch(/your logs/);
});

test("night logs give a night schedule, whatever the answers said", () => {
  const { day, hourly } = detailOf(
    1,
    {},
    { onDay: 4, logs: daily(4, ["20:00", "22:00", "0:30", "2:00", "4:00", "6:30"]) },
  );
  expect(day).toMatchObject({ night: true, active: { startHour: 20, length: 11 } });
  expect(sum(hourly.slice(7, 20))).toBe(0);
});

test("neither one sleepless night nor a long quiet day makes a night schedule", () => {
  const allDay = daily(
    4,
    range(15).map((hour) => `${hour + 7}:30`),
  );
  expect(detailOf(1, {}, { onDay: 4, logs: [...allDay, sampleLog(START, "03:00")] }).day.active).toEqual({
    startHour: 7,
    length: 15,
  });
  expect(detailOf(1, {}, { onDay: 4, logs: daily(4, ["07:00", "21:00"]) }).day.active).toEqual({
    startHour: 7,
    length: 15,
  });
});

test("a day entered in one go, or a pod logged as it runs out, does not shrink the day to those hours", () => {
  const gapWith = (answers, times, log) => detailOf(1, answers, { onDay: 4, logs: daily(4, times, log) }).day.gapMin;
  const disposable = answersFor("disposable", { baselineDaily: 1 });
  expect(gapWith({}, ["22:00"], { quantity: 20 })).toBe(50);
  expect(gapWith(disposable, ["22:00"], { unit: "disposable" })).toBe(305);
  expect(gapWith(disposable, ["11:00", "15:00", "19:00", "22:30"], { unit: "disposable", quantity: 0.25 })).toBe(305);
});

test("quarters logged at night give a night schedule, with each spread over the hours that it took", () => {
  const logs = daily(4, ["19:30", "23:30", "3:30", "7:30"], { unit: "pod", quantity: 0.25 });
  const { day } = detailOf(1, answersFor("pod", { baselineDaily: 1 }), { onDay: 4, logs });
  expect(day).toMatchObject({ night: true, active: { startHour: 16, length: 16 } });
  expect([sum(day.usual), Math.max(...day.usual)]).toEqual([1, 0.0625]);
});

test("someone who smokes only in the evening is never shown an earlier one", () => {
  const { hourly } = detailOf(1, { baselineDaily: 3 }, { onDay: 4, logs: daily(4, ["19:00", "20:15", "21:30"]) });
  expect(sum(hourly.slice(19, 22))).toBe(2);
});

test("the user's own waking hours replace the assumed ones", () => {
  const { day, hourly } = detailOf(1, { riskyHours: [] }, { extra: [wakingHoursRecord(16, 8)] });
  expect(day.night).toBe(true);
  expect(sum(hourly.slice(8, 16))).toBe(0);
  expect(day.source).toMatch(/hours that you set/);
});

test("puffs come as sessions, and disposables as quarters", () => {
  expect(detailOf(1, answersFor("puff", { baselineDaily: 600 })).day.notes[0]).toBe(
    "That is 36 sessions of 15 puffs, at most.",
  );
  expect(detailOf(0, answersFor("puff", { baselineDaily: 42 })).day.notes[0]).toBe(
    "That is 8 sessions of 5 puffs and one of 2, at most.",
  );
  const { day } = detailOf(1, answersFor("disposable", { baselineDaily: 1 }));
  expect(day.rules[0]).toEqual({ label: "Make each quarter last at least", value: "5 h 5 min" });
  expect(day.quarters.map(({ to }) => to)).toEqual([765, 1070, 1380]);
});

test.each([
  ["gum", 25, true],
  ["gum", 24, false],
  ["lozenge", 21, true],
  ["lozenge", 14, true],
  ["lozenge", 13, false],
])("%s at %i a day: timetable and amount withheld is %s", (unit, baselineDaily, withheld) => {
  const { day, supplies, hourly } = detailOf(0, answersFor(unit, { baselineDaily }));
  expect([/pack.*pharmacist/.test(day.packNotice), supplies === null, sum(hourly) === 0, !day.rules]).toEqual(
    new Array(4).fill(withheld),
  );
});

test("a lozenge gap is never rounded down past the pack's spacing", () => {
  expect(detailOf(0, answersFor("lozenge", { baselineDaily: 13 })).day.gapMin).toBe(72);
});
