import { ofType } from "../records/select.js";
import { addDays } from "../time/days.js";

function rungsOf(plan, paceChanges) {
  const toRungs = ({ limits, stepDays }) => limits.map((dailyLimit) => ({ dailyLimit, stepDays }));
  return [...paceChanges]
    .sort((a, b) => a.afterStep - b.afterStep)
    .reduce((rungs, change) => {
      const kept = rungs.slice(0, change.afterStep + 1);
      return [...kept, ...toRungs(change).filter((rung) => rung.dailyLimit < kept.at(-1).dailyLimit)];
    }, toRungs(plan));
}

/** A step lasts one window, plus one for each that ran over. Resuming after an absence starts its window afresh. */
function windowsOf(startDate, stepDays, resumes, isExtended) {
  const windows = [];
  let firstDay = startDate;
  for (;;) {
    const lastDay = addDays(firstDay, stepDays - 1);
    const resume = resumes.find(({ from, resumedOn }) => from <= lastDay && resumedOn > firstDay);
    if (resume) {
      firstDay = resume.resumedOn;
      continue;
    }
    const extended = isExtended({ firstDay, lastDay });
    windows.push({ firstDay, lastDay, extended });
    if (!extended) return windows;
    firstDay = addDays(lastDay, 1);
  }
}

export const verdictsByLastDay = (plan, records) =>
  new Map(ofType(records, "Verdict", plan.id).map((verdict) => [verdict.lastDay, verdict]));

/**
 * A plan's dated steps. Every change to a plan is one small record, and the steps are worked out from those, so two
 * phones never overwrite each other's changes and neither can show half of one. `judge(window, rung)` decides the
 * windows that have no verdict on record.
 */
export function layOutSteps(plan, records, judge = () => false) {
  const verdicts = verdictsByLastDay(plan, records);
  const resumes = ofType(records, "Absence", plan.id).filter((absence) => absence.resumedOn);
  let nextStart = plan.startDate;
  return rungsOf(plan, ofType(records, "PaceChange", plan.id)).map((rung, index) => {
    const startDate = nextStart;
    const windows = windowsOf(
      startDate,
      rung.stepDays,
      resumes,
      (window) => verdicts.get(window.lastDay)?.extended ?? judge(window, rung),
    );
    const endDate = windows.at(-1).lastDay;
    nextStart = addDays(endDate, 1);
    return { index, ...rung, startDate, endDate, windows, extensions: windows.length - 1 };
  });
}

/** The step that governs a day. Days past the end stay on zero. */
export const stepOn = (steps, day) => steps.find((step) => day <= step.endDate) ?? steps.at(-1);
