import fc from "fast-check";
import { START, subscriberRecords } from "../../test/samples.js";
import { moveToZone } from "../../test/zone.js";
import { routeOfAlert, wantedAlerts } from "../../utils/alerts/wantedAlerts.js";
import { range } from "../../utils/numbers.js";
import { activeTimeline } from "../../utils/plan/timeline.js";

beforeEach(() => moveToZone("UTC"));

function alertsOf(answers, day = START) {
  const records = subscriberRecords(answers);
  const timeline = activeTimeline(records, day);
  return wantedAlerts({ settings: records[0], timeline, records, summaries: {}, now: Date.parse(`${day}T12:00Z`) });
}

const timesOf = (kind, alerts) => alerts.filter(({ id }) => id.startsWith(kind)).map(({ time }) => time);

test.each([
  [[22, 23, 0, 1], 30, ["21:30"]],
  [[0], 15, ["23:45"]],
  [[8, 18, 19], 60, ["7:0", "17:0"]],
  [range(24), 30, ["7:30"]],
  [[], 30, []],
])("risky hours %j with a lead of %d alert at %j", (riskyHours, alertLeadMin, times) => {
  const risky = timesOf("risky", alertsOf({ riskyHours, alertLeadMin }));
  expect(risky.map(({ hour, minute }) => `${hour}:${minute}`)).toEqual(times);
});

test("every step still to come is briefed on its first morning", () => {
  expect(timesOf("step", alertsOf({}, "2027-03-03"))).toEqual([
    { day: "2027-03-10", hour: 8, minute: 0 },
    { day: "2027-03-17", hour: 8, minute: 0 },
  ]);
});

test("any plan fits iOS's limit whole, with distinct ids and no amount or product in the text", () => {
  const answers = fc.record({
    riskyHours: fc.subarray(range(24)),
    baselineDaily: fc.integer({ min: 1, max: 2000 }),
    pace: fc.constantFrom("gentle", "standard", "brisk"),
  });
  fc.assert(
    fc.property(answers, (given) => {
      const alerts = alertsOf(given);
      expect(alerts.length).toBeLessThan(64);
      expect(alerts.at(-1).text.title).toMatch(/last step/);
      expect(new Set(alerts.map(({ id }) => id)).size).toBe(alerts.length);
      expect(JSON.stringify(alerts.map(({ text }) => text)).replaceAll("30 minutes", "")).not.toMatch(
        /\d|cigarette|nicotine/i,
      );
    }),
    { seed: 4, numRuns: 40 },
  );
});

test.each([
  ["on time", 21 * 60, "2027-01-11T21:00Z"],
  ["after midnight, late", 23 * 60 + 50, "2027-01-12T00:20Z"],
  ["in the small hours, as set", 30, "2027-01-12T00:30Z"],
  ["before a flight west", 21 * 60, "2027-01-11T15:00Z"],
])("a debrief alert delivered %s opens its own day", (_how, minutes, delivered) => {
  expect(routeOfAlert({ id: `debrief:${minutes}`, deliveredAt: Date.parse(delivered) })).toBe("/debrief/2027-01-11");
});
