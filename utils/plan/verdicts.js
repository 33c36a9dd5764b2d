// A window is judged on its own days once its last midnight has passed. Passing leaves no record, so a phone that has
// not yet pulled the week's logs cannot overrule one that has them.
import { totalOf } from "../logs/summary.js";
import { stampEdit } from "../records/stamps.js";
import { addDays, eachDay } from "../time/days.js";
import { layOutSteps, verdictsByLastDay } from "./layout.js";

export const daysOverToExtend = (stepDays) => Math.floor(stepDays / 2) + 1;

export const daysOver = ({ firstDay, lastDay }, dailyLimit, summaries, unit) =>
  eachDay(firstDay, lastDay).filter((day) => totalOf(summaries[day], unit) > dailyLimit);

const ranOver = (window, { dailyLimit, stepDays }, summaries, unit) =>
  daysOver(window, dailyLimit, summaries, unit).length >= daysOverToExtend(stepDays);

function endedWindows(plan, records, day) {
  const verdicts = verdictsByLastDay(plan, records);
  return layOutSteps(plan, records)
    .flatMap((step) => step.windows.map((window) => ({ ...window, step, verdict: verdicts.get(window.lastDay) })))
    .filter((window) => window.lastDay < day);
}

export const verdictRecord = (plan, { lastDay, verdict }, extended) => ({
  type: "Verdict",
  id: `verdict:${plan.id}:${lastDay}`,
  planId: plan.id,
  lastDay,
  extended,
  revision: (verdict?.revision ?? 0) + Number(extended !== Boolean(verdict?.extended)),
});

/** The extensions that ended windows have earned and not yet been given, judged in order. */
export function dueExtensions(plan, records, summaries, day) {
  const due = [];
  layOutSteps(plan, records, (window, rung) => {
    const extended = window.lastDay < day && ranOver(window, rung, summaries, plan.unit);
    if (extended) due.push(verdictRecord(plan, window, true));
    return extended;
  });
  return due;
}

/**
 * The stamped verdicts to store when the logs of `changedDays` change. `summaries` already include the change. On the
 * day after a window ends it is judged again; later, its verdict is put on record so that the change cannot move it.
 */
export function verdictsAfterChange({ plan, records, summaries, changedDays, today, planDay, now }) {
  return endedWindows(plan, records, planDay)
    .filter(({ firstDay, lastDay }) => changedDays.some((day) => day >= firstDay && day <= lastDay))
    .flatMap((window) => {
      if (addDays(window.lastDay, 1) === today) {
        const extended = ranOver(window, window.step, summaries, plan.unit);
        return extended === window.extended
          ? []
          : [stampEdit(verdictRecord(plan, window, extended), window.verdict, now)];
      }
      // Dated before any real judgement, so an extension made on another phone outranks it.
      return window.verdict ? [] : [stampEdit(verdictRecord(plan, window, false), null, Date.parse(window.firstDay))];
    });
}
