import fc from "fast-check";
import { PLAN_ID, START, logAt, sampleLog, subscriberRecords } from "../../test/samples.js";
import { moveToZone } from "../../test/zone.js";
import { summarizeByDay } from "../../utils/logs/summary.js";
import { buildLedger } from "../../utils/plan/ledger.js";
import { milestonesOf } from "../../utils/progress/milestones.js";
import { HOUR_MS, MINUTE_MS, dayOf } from "../../utils/time/days.js";

const STARTED_AT = Date.parse(START);

beforeEach(() => moveToZone("UTC"));

function milestonesAt(time, logs = [], more = []) {
  const now = new Date(time).getTime();
  const summaries = summarizeByDay(logs);
  const ledger = buildLedger([...subscriberRecords(), ...more], summaries, dayOf(now));
  return milestonesOf({ ledger, summaries, startedAt: STARTED_AT, now });
}

const achieved = (milestones) => milestones.filter(({ achievedAt }) => achievedAt !== null).map(({ key }) => key);
const absence = (from, to, answer) => ({ type: "Absence", id: from, planId: PLAN_ID, from, to, answer });

test("with no logs they count from the plan's start, and a month is 720 hours", () => {
  expect(achieved(milestonesAt(STARTED_AT + 20 * MINUTE_MS - 1))).toEqual([]);
  expect(achieved(milestonesAt(STARTED_AT + 20 * MINUTE_MS))).toEqual(["20m"]);
  expect(achieved(milestonesAt(STARTED_AT + 720 * HOUR_MS)).at(-1)).toBe("1mo");
});

test("a slip takes none away, and starts the count to the next one again", () => {
  const milestones = milestonesAt("2027-01-07T13:00", [sampleLog("2027-01-07", "12:00")]);
  expect(achieved(milestones)).toEqual(["20m", "8h", "24h"]);
  expect(milestones[3].toGo).toBe(47 * HOUR_MS);
});

test("days with nothing logged count in doubt until answered, and untracked ones never count", () => {
  const logs = [sampleLog(START, "06:00"), sampleLog(START, "12:00"), sampleLog(START, "18:00")];
  const answered = (...answers) =>
    milestonesAt(
      "2027-01-10T07:00",
      logs,
      answers.map((answer) => absence("2027-01-07", "2027-01-09", answer)),
    );
  expect(answered().filter(({ inDoubt }) => inDoubt)).toHaveLength(4);
  expect(answered("none")[4]).toMatchObject({ achievedAt: Date.parse("2027-01-09T18:00Z"), inDoubt: false });
  expect(achieved(answered("untracked"))).toEqual(["20m"]);
});

test("a use added for weeks before the plan earns nothing", () => {
  expect(achieved(milestonesAt(`${START}T01:00`, [sampleLog("2026-11-01", "09:00")]))).toEqual(["20m"]);
});

test("summaries give the same milestones as the logs themselves", () => {
  const gaps = fc.array(fc.oneof(fc.nat(40), fc.nat(900), fc.nat(6000)), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(gaps, (minutes) => {
      let instant = STARTED_AT;
      const instants = minutes.map((gap) => (instant += gap * MINUTE_MS));
      const milestones = milestonesAt(
        instants.pop(),
        instants.map((at) => logAt(at)),
      );
      const due = milestones.filter(({ hoursSinceLastUse }) => Math.max(...minutes) >= hoursSinceLastUse * 60);
      expect(achieved(milestones)).toEqual(due.map(({ key }) => key));
    }),
    { seed: 4 },
  );
});
