import { PLAN_ID, PROFILE_ID, START, sampleAnswers, subscriberRecords } from "../../../test/samples.js";
import { builtInReply } from "../../../utils/coach/responder.js";
import { describeSituation } from "../../../utils/coach/situation.js";
import { addDays } from "../../../utils/time/days.js";
import { situationOf } from "./situations.js";

const editedAt = "2027-01-06T00:00:00.000Z";
const stepRecords = (limits) =>
  limits.map((dailyLimit, index) => ({
    type: "Step",
    id: `step-${index}`,
    planId: PLAN_ID,
    index,
    dailyLimit,
    startDate: addDays(START, index * 6),
    endDate: addDays(START, index * 6 + 5),
    state: "upcoming",
    editedAt,
  }));

test("today's figures, the next step and savings", () => {
  expect(situationOf({ counts: [20, 20, 20, 20, 20, 20, 20, 18, 12] })).toMatchObject({
    stage: "active",
    limit: 18,
    used: 12,
    left: 6,
    over: 0,
    next: { dailyLimit: 16, startDate: "2027-01-20" },
    quitDate: "2027-03-17",
    savings: { money: [{ currency: "USD", amount: 5, today: 4 }] },
  });
});

test("the day and hour are the user's, not the server's", () => {
  const now = Date.parse("2027-01-12T20:30:00Z");
  const inAuckland = { records: subscriberRecords(), summaries: {}, today: "2027-01-13", now, utcOffset: 780 };
  expect(describeSituation(inAuckland)).toMatchObject({ hour: 9, limit: 18 });
  expect(describeSituation({ ...inAuckland, today: "2027-01-12", utcOffset: -480 })).toMatchObject({
    hour: 12,
    limit: 20,
  });
});

test("a whole staircase of synced steps wins, in every answer", () => {
  const situation = situationOf({ extra: stepRecords([15, 9, 4, 0]) });
  expect(situation).toMatchObject({ limit: 9, next: { dailyLimit: 4 }, quitDate: "2027-01-24" });
  expect(builtInReply("How do I prepare?", situation)).toContain("starts on 18 January, at 4 cigarettes a day");
});

test("steps left over beyond zero by a faster pace are passed over", () => {
  expect(situationOf({ extra: stepRecords([15, 9, 0, 2, 0]) }).quitDate).toBe("2027-01-18");
});

test.each([
  ["one is missing", (steps) => steps.filter(({ index }) => index !== 2)],
  ["one is deleted", (steps) => steps.map((step) => ({ ...step, deleted: step.index === 3 }))],
  [
    "the dates do not join",
    (steps) => steps.map((step) => (step.index === 1 ? { ...step, endDate: "2027-01-30" } : step)),
  ],
  ["they are another plan's", (steps) => steps.map((step) => ({ ...step, planId: "other" }))],
])("synced steps are ignored when %s", (_case, spoil) => {
  expect(situationOf({ extra: spoil(stepRecords([15, 9, 4, 0])) })).toMatchObject({
    limit: 18,
    quitDate: "2027-03-17",
  });
});

test("a plan without terms of its own takes them from the profile", () => {
  const plan = {
    profileId: PROFILE_ID,
    startDate: START,
    projectedQuitDate: "2027-03-17",
    version: 1,
    status: "active",
  };
  const records = [
    { type: "Profile", id: PROFILE_ID, editedAt, ...sampleAnswers() },
    { type: "Plan", id: PLAN_ID, editedAt, ...plan },
  ];
  expect(situationOf({ records })).toMatchObject({ stage: "active", limit: 18, quitDate: "2027-03-17" });
});

test("a profile alone gives a preview from today, and nothing gives no plan", () => {
  expect(situationOf({ records: subscriberRecords().slice(0, 1) })).toMatchObject({
    stage: "preview",
    quitDate: "2027-03-25",
  });
  expect(situationOf({ records: [] }).stage).toBe("none");
});

test("old days need only their totals", () => {
  const summaries = { [START]: { count: 5, units: { cigarette: { total: 5 } } } };
  const now = Date.parse("2027-03-01T12:00:00Z");
  const situation = describeSituation({
    records: subscriberRecords(),
    summaries,
    today: "2027-03-01",
    now,
    utcOffset: 0,
  });
  expect(builtInReply("When did I last smoke?", situation)).toContain("Your last logged use was on 6 January.");
  expect(builtInReply("How do I prepare?", situation)).toContain("Step 9 starts on 3 March");
});
