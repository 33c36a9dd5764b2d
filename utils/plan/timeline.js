import { sum } from "../numbers.js";
import { byText, findProfile, ofType } from "../records/select.js";
import { daysBetween, toIso } from "../time/days.js";
import { layOutSteps, stepOn } from "./layout.js";
import { draftPlan, planTerms } from "./staircase.js";

// Calendars in two zones differ by two days at most. A larger jump back is a corrected clock, and is followed.
const MOST_TRAVEL_DAYS = 2;

/** The day that places someone in their plan: today, unless travel has turned the calendar back. */
export function planDayFor(today, furthestDay) {
  const travelledBack = furthestDay > today && daysBetween(today, furthestDay) <= MOST_TRAVEL_DAYS;
  return travelledBack ? furthestDay : today;
}

/** Plans in the order they started. Terms that a plan leaves out come from the profile. */
export function listPlans(records) {
  const profile = findProfile(records);
  const given = (plan) => Object.fromEntries(Object.entries(plan).filter(([, value]) => value !== null));
  return ofType(records, "Plan")
    .filter((plan) => profile || plan.limits)
    .map((plan) => ({
      ...(profile && planTerms(profile)),
      startedAt: toIso(Date.parse(plan.startDate)),
      ...given(plan),
    }))
    .sort(byText((plan) => plan.startedAt + plan.id));
}

function versionOf(plan, records) {
  const revisions = ["Verdict", "PaceChange"].flatMap((type) => ofType(records, type, plan.id));
  const resumes = ofType(records, "Absence", plan.id).filter((absence) => absence.resumedOn);
  return 1 + sum(revisions.map((change) => change.revision)) + resumes.length;
}

/** Where dated steps stand on `day`. `current` stays the zero step once they are completed. */
export function standingOn(laidOut, day) {
  const completed = day > laidOut.at(-1).endDate;
  const { index: currentIndex } = stepOn(laidOut, day);
  const stateOf = ({ index }) => {
    if (completed || index < currentIndex) return "done";
    return index === currentIndex ? "current" : "upcoming";
  };
  const steps = laidOut.map((step) => ({ ...step, state: stateOf(step) }));
  return {
    steps,
    current: steps[currentIndex],
    quitDate: steps.at(-1).startDate,
    status: completed ? "completed" : "active",
  };
}

/** Where a plan stands on `day`. */
export const timelineOf = (plan, records, day) => ({
  plan,
  day,
  version: versionOf(plan, records),
  ...standingOn(layOutSteps(plan, records), day),
});

/** The timeline of the latest plan, or null before one has started. */
export function activeTimeline(records, day) {
  const plan = listPlans(records).at(-1);
  return plan ? timelineOf(plan, records, day) : null;
}

/** The timeline that these answers would give if the plan started on `day`. */
export const previewTimeline = (answers, day) => timelineOf(draftPlan(answers, day), [], day);

/** The Plan record, with the fields that follow from its timeline. */
export const planRecordOf = ({ plan, quitDate, version, status }) => ({
  ...plan,
  projectedQuitDate: quitDate,
  version,
  status,
});
