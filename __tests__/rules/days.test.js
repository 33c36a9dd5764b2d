import { sampleLog } from "../../test/samples.js";
import { moveToZone } from "../../test/zone.js";
import { longestGapOn } from "../../utils/logs/gaps.js";
import { clockMinutesOf, summarizeByDay, totalOf } from "../../utils/logs/summary.js";
import { HOUR_MS, addDays, eachDay } from "../../utils/time/days.js";
import { riskyBlocks } from "../../utils/time/riskyBlocks.js";

beforeEach(() => moveToZone("America/New_York"));

function gapHours(logs, day, now) {
  const gap = longestGapOn(day, summarizeByDay(logs), now.slice(0, 10), new Date(now).getTime());
  return gap === null ? null : gap / HOUR_MS;
}

test("the longest gap is between the day's own logs, or from the last one to now", () => {
  const logs = ["13:00", "08:00", "09:00"].map((time) => sampleLog("2027-01-06", time));
  expect(gapHours(logs, "2027-01-06", "2027-01-06T14:00")).toBe(4);
  expect(gapHours(logs, "2027-01-06", "2027-01-06T19:00")).toBe(6);
  expect(gapHours(logs, "2027-01-06", "2027-01-09T12:00")).toBe(11);
  expect(gapHours(logs, "2027-01-07", "2027-01-07T09:00")).toBe(20);
  expect(gapHours([], "2027-01-07", "2027-01-07T09:00")).toBeNull();
});

test("deleted logs count for nothing, and units are never added together", () => {
  const logs = [
    sampleLog("2027-01-06", "08:00"),
    sampleLog("2027-01-06", "12:00", { deleted: true }),
    sampleLog("2027-01-06", "16:00", { unit: "puff", quantity: 10 }),
  ];
  expect(gapHours(logs, "2027-01-06", "2027-01-06T17:00")).toBe(8);
  expect(totalOf(summarizeByDay(logs)["2027-01-06"], "cigarette")).toBe(1);
});

test.each([
  ["2027-03-14", 23],
  ["2027-11-07", 25],
])("%s lasts %d hours and is still one day", (day, hours) => {
  expect(gapHours([sampleLog(day, "00:00")], day, "2027-12-01T12:00")).toBe(hours);
  expect(eachDay(addDays(day, -1), addDays(day, 1))).toEqual([addDays(day, -1), day, addDays(day, 1)]);
});

test("travel moves neither a log's day, its clock time nor its day's gap", () => {
  const log = sampleLog("2027-01-06", "21:00");
  moveToZone("Asia/Tokyo");
  expect([log.day, clockMinutesOf(log)]).toEqual(["2027-01-06", 21 * 60]);
  expect(gapHours([log], "2027-01-06", "2027-01-09T12:00")).toBe(3);
});

test("risky hours form a circle", () => {
  expect(riskyBlocks([22, 23, 0, 1, 9])).toEqual([
    { startHour: 9, length: 1 },
    { startHour: 22, length: 4 },
  ]);
});
