import { formatAmount, formatQuantity } from "../format/amounts.js";
import { layOutSteps, stepOn } from "../plan/layout.js";
import { listPlans } from "../plan/timeline.js";
import { totalOf } from "./summary.js";

/** The plan that governs a day. Days before any plan belong to the first. */
export function planOn(records, day) {
  const plans = listPlans(records);
  return plans.findLast((plan) => plan.startDate <= day) ?? plans[0];
}

/** "3 pouches, 2 cigarettes": kinds are never added together. */
export const listTotals = (summary) =>
  Object.entries(summary?.units ?? {})
    .map(([unit, { total }]) => formatQuantity(total, unit))
    .join(", ");

/** A day's total against the limit that held on it, if one did. */
export function describeDay(records, day, summary) {
  const plan = planOn(records, day);
  const used = formatAmount(totalOf(summary, plan.unit), plan.unit);
  if (day < plan.startDate) return { unit: plan.unit, text: used };
  const { dailyLimit } = stepOn(layOutSteps(plan, records), day);
  return { unit: plan.unit, text: `${used} of ${formatAmount(dailyLimit, plan.unit)}` };
}
