import { ofType } from "../records/select.js";
import { addDays, dayOf, daysBetween } from "../time/days.js";
import { stepOn } from "./layout.js";

// After this long back, going down the staircase again would undo days that were tracked.
const OFFER_DAYS = 3;

const absenceRecord = (planId, from, to, answer) => ({
  type: "Absence",
  id: `absence:${planId}:${from}`,
  planId,
  from,
  to,
  answer,
  resumeOffered: answer === "untracked",
  resumedOn: null,
});

export const unansweredRows = (ledger) => ledger.filter((row) => row.tracking === "unanswered");

/** One record for each unbroken run of the days that were asked about. `answer` is "none" or "untracked". */
export function answerAbsences(rows, answer) {
  const runs = [];
  for (const { planId, day } of rows) {
    const run = runs.at(-1);
    if (run?.planId === planId && daysBetween(run.to, day) === 1) run.to = day;
    else runs.push(absenceRecord(planId, day, day, answer));
  }
  return runs;
}

/** The days on which a lapsed entitlement kept logging locked, up to yesterday, or null. */
export function lockedAbsence(plan, lapsed, today) {
  const endedAt = Math.min(...[lapsed.expiresAt, !lapsed.active && lapsed.editedAt].filter(Boolean).map(Date.parse));
  const from = [dayOf(endedAt), plan.startDate].sort().at(-1);
  return from < today ? absenceRecord(plan.id, from, addDays(today, -1), "untracked") : null;
}

/** `{ absence, step }` when the plan has moved on from the step that someone left and they may still go back to it. */
export function resumeOffer({ plan, steps, current, status }, records, today) {
  const absence = ofType(records, "Absence", plan.id).find(
    ({ resumeOffered, from, to }) =>
      resumeOffered &&
      daysBetween(to, today) <= OFFER_DAYS &&
      (stepOn(steps, from).index < current.index || (status === "completed" && from <= current.endDate)),
  );
  return absence ? { absence, step: stepOn(steps, absence.from) } : null;
}

export const answerOffer = (absence, resumedOn) => ({ ...absence, resumeOffered: false, resumedOn });
