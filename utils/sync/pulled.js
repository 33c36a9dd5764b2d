import { filingDayOf, isDated } from "../records/dated.js";
import { withoutMark } from "../records/merge.js";
import { ofType } from "../records/select.js";
import { recordProblem } from "../records/types.js";

const WORKED_OUT = ["Step", "Debrief"];

/**
 * A pulled page as `{ days, small, derivedAt }`. Left out are invalid records, those that a phone works out for itself,
 * and those that would replace an edit which the server `refused`.
 */
export function sortPage(records, refused) {
  const page = { days: {}, small: [], derivedAt: 0 };
  for (const record of records) {
    if (recordProblem(record)) continue;
    const stamp = Date.parse(record.editedAt);
    if (stamp <= Date.parse(refused[record.id])) continue;
    if (WORKED_OUT.includes(record.type)) page.derivedAt = Math.max(page.derivedAt, stamp);
    else (isDated(record) ? (page.days[filingDayOf(record)] ??= []) : page.small).push(withoutMark(record));
  }
  return page;
}

/** Of each record, the copy that comes last. */
export const lastCopies = (records) => [...new Map(records.map((record) => [record.id, record])).values()];

/** Whether an account has started a plan that this phone had no part in. */
export function hasOtherPlan(accountRecords, ownRecords) {
  const plans = ofType(accountRecords, "Plan");
  return plans.length > 0 && !plans.some((plan) => ownRecords.some((own) => own.id === plan.id));
}
