import { standingOn } from "../plan/timeline.js";
import { byText, ofType } from "../records/select.js";
import { addDays } from "../time/days.js";

/** A plan's Step records from its start down to 0, or null if any is missing or they do not join up. */
function wholeStaircase(plan, records) {
  const synced = ofType(records, "Step", plan.id).sort(byText((step) => step.editedAt));
  const byIndex = new Map(synced.map((step) => [step.index, step]));
  const steps = [];
  while (steps.at(-1)?.dailyLimit !== 0) {
    const [before, step] = [steps.at(-1), byIndex.get(steps.length)];
    const follows = before
      ? step?.startDate === addDays(before.endDate, 1) && step.dailyLimit < before.dailyLimit
      : step?.startDate === plan.startDate;
    if (!follows || step.endDate < step.startDate) return null;
    steps.push(step);
  }
  return steps;
}

function asLaidOut({ index, dailyLimit, startDate, endDate }, { steps, plan }) {
  const own = steps[index];
  if (own?.startDate === startDate && own.endDate === endDate) return { ...own, dailyLimit };
  const windows = [{ firstDay: startDate, lastDay: endDate, extended: false }];
  return { index, dailyLimit, startDate, endDate, stepDays: own?.stepDays ?? plan.stepDays, windows, extensions: 0 };
}

/** Synced steps are what the user's phone shows, so their limits and dates outrank any worked out here. */
export function withSyncedSteps(timeline, records) {
  const synced = wholeStaircase(timeline.plan, records);
  if (!synced) return timeline;
  return {
    ...timeline,
    ...standingOn(
      synced.map((step) => asLaidOut(step, timeline)),
      timeline.day,
    ),
  };
}
