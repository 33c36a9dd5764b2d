// Builds what the guidance rules take, from questionnaire answers.
import { stepDetail } from "../utils/guidance/stepDetail.js";
import { summarizeByDay } from "../utils/logs/summary.js";
import { activeTimeline } from "../utils/plan/timeline.js";
import { dueExtensions } from "../utils/plan/verdicts.js";
import { stampEdit } from "../utils/records/stamps.js";
import { addDays } from "../utils/time/days.js";
import { START, subscriberRecords } from "./samples.js";

export const answersFor = (unit, changes) =>
  ["puff", "pod", "disposable"].includes(unit)
    ? { productType: "vape", vapeUnit: unit, ...changes }
    : { productType: unit, ...changes };

/** A subscriber `onDay` days into their plan, with the extensions that `logs` have earned. `extra` are later edits. */
export function guidanceInput(answers, { onDay = 0, logs = [], extra = [] } = {}) {
  const today = addDays(START, onDay);
  const summaries = summarizeByDay(logs);
  const given = [...subscriberRecords(answers), ...extra.map((record, order) => stampEdit(record, null, order))];
  const [profile, plan] = given;
  const records = [...given, ...dueExtensions(plan, given, summaries, today)];
  return { timeline: activeTimeline(records, today), profile, records, summaries, today };
}

export const detailOf = (index, answers, options) => stepDetail({ ...guidanceInput(answers, options), index });

export function wholePlan(answers, options) {
  const input = guidanceInput(answers, options);
  return input.timeline.steps.map((step) => ({ ...step, ...stepDetail({ ...input, index: step.index }) }));
}
