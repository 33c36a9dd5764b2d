import { totalOf } from "../logs/summary.js";
import { byText, ofType } from "../records/select.js";
import { addDays, eachDay } from "../time/days.js";
import { layOutSteps, stepOn } from "./layout.js";
import { listPlans } from "./timeline.js";

function priceFinder(plan, records) {
  const prices = ofType(records, "Price", plan.id).sort(byText((price) => price.day));
  return (day) => prices.findLast((price) => price.day <= day) ?? plan;
}

/** The cost and currency that hold on a day of a plan. */
export function priceOn(plan, records, day) {
  const { unitCost, currency } = priceFinder(plan, records)(day);
  return { unitCost, currency };
}

function daysOfPlan(plan, records, summaries, lastDay, today) {
  const steps = layOutSteps(plan, records);
  const priceOf = priceFinder(plan, records);
  const absences = ofType(records, "Absence").sort(byText((absence) => absence.editedAt));
  let previous = null;

  function trackingOn(day) {
    if (summaries[day]?.count > 0) return "logged";
    const absence = absences.findLast(({ from, to }) => day >= from && day <= to);
    if (absence) return absence.answer;
    // From the quit date an empty day is the goal, unless it only continues an unexplained silence.
    const inDoubt = day < steps.at(-1).startDate || previous === "unanswered";
    return inDoubt && day < today ? "unanswered" : "none";
  }

  return eachDay(plan.startDate, lastDay).map((day) => {
    const step = stepOn(steps, day);
    const { unitCost, currency } = priceOf(day);
    previous = trackingOn(day);
    return {
      day,
      planId: plan.id,
      stepIndex: step.index,
      unit: plan.unit,
      limit: step.dailyLimit,
      baseline: plan.baselineDaily,
      unitCost,
      currency,
      used: totalOf(summaries[day], plan.unit),
      tracking: previous,
    };
  });
}

/**
 * One row for each day from the first plan's start to today, with the terms that held on it. `tracking` is "logged",
 * "none" (nothing used), "untracked", or "unanswered" (nothing logged, and not yet asked about).
 */
export function buildLedger(records, summaries, today) {
  const plans = listPlans(records);
  return plans.flatMap((plan, index) => {
    const next = plans[index + 1];
    const lastDay = next && next.startDate <= today ? addDays(next.startDate, -1) : today;
    return daysOfPlan(plan, records, summaries, lastDay, today);
  });
}
