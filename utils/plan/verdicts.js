// A window is judged on its own days once its last midnight has passed. Passing leaves no record, so a phone that has
// not yet pulled the week's logs cannot overrule one that has them.
import { totalOf } from "../logs/summary.js";
import { ofType } from "../records/select.js";
import { stampEdit } from "../records/stamps.js";
import { addDays, eachDay } from "../time/days.js";
import { layOutSteps } from "./layout.js";

export const daysOverToExtend = (stepDays) => Math.floor(stepDays / 2) + 1;

export const daysOver = ({ firstDay, lastDay }, dailyLimit, summaries, unit) =>
  eachDay(firstDay, lastDay).filter((day) => totalOf(summaries[day], unit) > dailyLimit);

const ranOver = (window, summaries, unit) =>
  daysOver(window, window.step.dailyLimit, summaries, unit).length >= daysOverToExtend(window.step.stepDays);

function endedWindows(plan, records, day) {
  const verdicts = new Map(ofType(records, "Verdict", plan.id).map((verdict) => [verdict.lastDay, verdict]));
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
  for (;;) {
    const window = endedWindows(plan, [...records, ...due], day).find(
      (ended) => !ended.verdict && ranOver(ended, summaries, plan.unit),
    );
    if (!window) return due;
    due.push(verdictRecord(plan, window, true));
  }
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
        const extended = ranOver(window, summaries, plan.unit);
        return extended === window.extended
          ? []
          : [stampEdit(verdictRecord(plan, window, extended), window.verdict, now)];
      }
      // Dated before any real judgement, so an extension made on another phone outranks it.
      return window.verdict ? [] : [stampEdit(verdictRecord(plan, window, false), null, Date.parse(window.firstDay))];
    });
}
