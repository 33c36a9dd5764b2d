import { byText, ofType } from "../records/select.js";
import { addDays, dayOf, daysBetween } from "../time/days.js";
import { layOutSteps, stepOn } from "./layout.js";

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

/** An absence with the untracked ones that lead straight into it, as when a subscription lapsed during one. */
function runEndingWith(absence, untracked) {
  const before = untracked.find(({ from, to }) => from < absence.from && daysBetween(to, absence.from) <= 1);
  return before ? [...runEndingWith(before, untracked), absence] : [absence];
}

export const answerOffer = (absences, resumedOn) =>
  absences.map((absence, index) => ({ ...absence, resumeOffered: false, resumedOn: index === 0 ? resumedOn : null }));

/**
 * `{ absences, step, quitDate }` when the step that someone left ended while they were away, and they may still go
 * back to it. `quitDate` is the one that going back would give.
 */
export function resumeOffer({ plan, steps, day }, records) {
  const open = ofType(records, "Absence", plan.id)
    .filter(({ resumeOffered }) => resumeOffered)
    .sort(byText((absence) => absence.from));
  for (const latest of open.filter(({ to }) => daysBetween(to, day) <= OFFER_DAYS)) {
    const absences = runEndingWith(latest, open);
    const step = stepOn(steps, absences[0].from);
    if (absences[0].from > step.endDate || latest.to < step.endDate) continue;
    const resumed = layOutSteps(plan, [...records, ...answerOffer(absences, day)]);
    return { absences, step, quitDate: resumed.at(-1).startDate };
  }
  return null;
}
