// Builders for the answers and records that tests start from.
import { placeInTime } from "../utils/logs/entries.js";
import { range } from "../utils/numbers.js";
import { draftPlan } from "../utils/plan/staircase.js";
import { planRecordOf, timelineOf } from "../utils/plan/timeline.js";
import { stampEdit } from "../utils/records/stamps.js";
import { addDays, instantOn, dayBeginsAt, toIso } from "../utils/time/days.js";

export const START = "2027-01-06";
export const PROFILE_ID = "11111111-1111-4111-8111-111111111111";
export const PLAN_ID = "22222222-2222-4222-8222-222222222222";

/** Twenty cigarettes a day: a score of 79, and limits of 20, 18 … 2, 0. */
export const sampleAnswers = (changes) => ({
  productType: "cigarette",
  vapeUnit: null,
  baselineDaily: 20,
  wakeToFirstMin: 5,
  usesWhenIll: false,
  riskyHours: [18, 19],
  unitCost: 0.5,
  currency: "USD",
  pace: "standard",
  motivation: null,
  ...changes,
});

/** A Profile, a started Plan and an Entitlement with no end date, in that order. */
export function subscriberRecords(changes, startDate = START) {
  const answers = sampleAnswers(changes);
  const now = dayBeginsAt(startDate);
  const plan = { ...draftPlan(answers, startDate, { id: PLAN_ID, now }), profileId: PROFILE_ID };
  const settings = { alertLeadMin: 30, debriefTime: "21:00", timezone: "UTC", createdAt: toIso(now) };
  return [
    { type: "Profile", id: PROFILE_ID, nicScore: plan.nicScore, ...settings, ...answers },
    planRecordOf(timelineOf(plan, [], startDate)),
    {
      type: "Entitlement",
      id: "entitlement",
      active: true,
      productId: "monthly",
      expiresAt: null,
      checkedAt: toIso(now),
    },
  ].map((record) => stampEdit(record, null, now));
}

/** A log at a local time such as "08:30". */
export function sampleLog(day, time, changes) {
  const [hour, minute] = time.split(":").map(Number);
  return logAt(instantOn(day, hour * 60 + minute), changes);
}

export const logAt = (instant, changes) => ({
  type: "UseLog",
  id: globalThis.crypto.randomUUID(),
  profileId: PROFILE_ID,
  quantity: 1,
  unit: "cigarette",
  source: "tap",
  ...placeInTime(instant),
  editedAt: toIso(instant),
  deleted: false,
  ...changes,
});

/** For each count, that many logs spread from 07:00 to 23:00 on successive days. */
export const logsByCount = (firstDay, counts, changes) =>
  counts.flatMap((count, offset) => {
    const morning = instantOn(addDays(firstDay, offset), 7 * 60);
    return range(count).map((index) => logAt(morning + Math.floor((index * 16 * 3600000) / count), changes));
  });
