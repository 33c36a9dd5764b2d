import { START, logsByCount, subscriberRecords } from "../../test/samples.js";
import { moveToZone } from "../../test/zone.js";
import { summarizeByDay } from "../../utils/logs/summary.js";
import { answerAbsences, answerOffer, lockedAbsence, resumeOffer, unansweredRows } from "../../utils/plan/absences.js";
import { buildLedger } from "../../utils/plan/ledger.js";
import { amendPlan } from "../../utils/plan/replan.js";
import { activeTimeline } from "../../utils/plan/timeline.js";

beforeEach(() => moveToZone("UTC"));

const merged = (records, changes) => [
  ...new Map([...records, ...changes].map((record) => [record.id, record])).values(),
];
const asked = (records, counts, today) =>
  unansweredRows(buildLedger(records, summarizeByDay(logsByCount(START, counts)), today));
const untracked = (records, counts, today) =>
  merged(records, answerAbsences(asked(records, counts, today), "untracked"));
const offerOn = (records, day) => resumeOffer(activeTimeline(records, day), records);
const resumed = (records, day) => merged(records, answerOffer(offerOn(records, day).absences, day));

test("each run of empty days gets one answer, and is not asked about again", () => {
  const counts = [1, 0, 0, 1, 0];
  const records = untracked(subscriberRecords(), counts, "2027-01-11");
  expect(records.slice(3)).toMatchObject([
    { from: "2027-01-07", to: "2027-01-08" },
    { from: "2027-01-10", to: "2027-01-10" },
  ]);
  expect(asked(records, counts, "2027-01-11")).toEqual([]);
});

test("an absence inside a step offers nothing, even once that step ends", () => {
  const records = untracked(subscriberRecords(), [1, 1, 1, 1, 1], "2027-01-12");
  expect([offerOn(records, "2027-01-12"), offerOn(records, "2027-01-13")]).toEqual([null, null]);
});

test("the offer lapses three days after coming back", () => {
  const records = untracked(subscriberRecords(), [1], "2027-01-20");
  expect(offerOn(records, "2027-01-22").step.index).toBe(0);
  expect(offerOn(records, "2027-01-23")).toBeNull();
});

test("an absence that outlasts the plan can still be resumed, on the promised quit date", () => {
  const records = untracked(subscriberRecords(), new Array(8).fill(1), "2027-06-01");
  const { quitDate } = offerOn(records, "2027-06-01");
  expect(quitDate).toBe("2027-08-03");
  expect(activeTimeline(resumed(records, "2027-06-01"), "2027-06-01")).toMatchObject({
    quitDate,
    status: "active",
    current: { index: 1 },
  });
});

test("a subscription that lapsed during an absence offers the step left before either", () => {
  const start = subscriberRecords();
  const locked = lockedAbsence(start[1], { active: true, expiresAt: "2027-01-25T10:00:00.000Z" }, "2027-02-10");
  const records = untracked([...start, locked], [1, 1], "2027-02-10");
  const after = resumed(records, "2027-02-10");
  expect(activeTimeline(after, "2027-02-10").current.index).toBe(0);
  expect(offerOn(after, "2027-02-10")).toBeNull();
});

test("a pace chosen after going back replaces one chosen further down", () => {
  const day = "2027-01-28";
  const withPace = (records, pace) =>
    merged(records, amendPlan({ timeline: activeTimeline(records, day), records }, { pace }).amendments);
  const back = resumed(untracked(withPace(subscriberRecords(), "brisk"), [1], day), day);
  const timeline = activeTimeline(withPace(back, "standard"), day);
  expect(timeline.steps.map((step) => step.dailyLimit)).toEqual([20, 18, 16, 14, 12, 10, 8, 6, 4, 2, 0]);
  expect(timeline.version).toBe(activeTimeline(back, day).version + 1);
});
