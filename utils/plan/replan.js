// What a change of settings does to the plan. `changes` holds only the profile fields that differ.
import { sum } from "../numbers.js";
import { ofType } from "../records/select.js";
import { paceChangeRecord, priceRecord } from "./changes.js";
import { previewTimeline, timelineOf } from "./timeline.js";

const touches = (changes, fields) => fields.some((field) => field in changes);

/** Limits are counted in one unit from one baseline, so a change to either needs a new staircase. */
export const needsNewPlan = (changes) => touches(changes, ["productType", "vapeUnit", "baselineDaily"]);

// After going back to an earlier step, a pace chosen further down would take over again unless it is withdrawn.
function paceRecords(timeline, records, pace) {
  const change = paceChangeRecord(timeline, records, pace);
  const overtaken = ofType(records, "PaceChange", change.planId).filter(
    ({ afterStep }) => afterStep > change.afterStep,
  );
  return [
    { ...change, revision: change.revision + sum(overtaken.map(({ revision }) => revision)) },
    ...overtaken.map((record) => ({ ...record, deleted: true })),
  ];
}

/** The records that carry a new pace or price into a running plan, and the timeline that they give. */
export function amendPlan({ settings, timeline, records, today }, changes) {
  const { plan, day } = timeline;
  const amendments = [
    ...(changes.pace ? paceRecords(timeline, records, changes.pace) : []),
    ...(touches(changes, ["unitCost", "currency"]) ? [priceRecord(plan, today, { ...settings, ...changes })] : []),
  ];
  const untouched = records.filter(({ id }) => !amendments.some((amendment) => amendment.id === id));
  return { amendments, timeline: timelineOf(plan, [...untouched, ...amendments], day) };
}

export function quitDateAfter(standing, changes) {
  const { settings, timeline, today } = standing;
  return timeline && !needsNewPlan(changes)
    ? amendPlan(standing, changes).timeline.quitDate
    : previewTimeline({ ...settings, ...changes }, today).quitDate;
}
