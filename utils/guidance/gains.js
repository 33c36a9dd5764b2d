import { stepOn } from "../plan/layout.js";
import { buildLedger, priceOn } from "../plan/ledger.js";
import { totalSavings } from "../progress/savings.js";
import { addDays, eachDay } from "../time/days.js";

/** The ledger of this plan alone, up to today or the end of a step if that is sooner. */
export function ledgerThrough({ timeline: { plan }, records, summaries, today }, step) {
  const terms = records.filter(({ type }) => ["Verdict", "PaceChange", "Price", "Absence"].includes(type));
  const dayAfter = addDays(step.endDate, 1);
  const rows = buildLedger([plan, ...terms], summaries, dayAfter < today ? dayAfter : today);
  return rows.filter((row) => row.day <= step.endDate);
}

/**
 * Units avoided and money kept in a step and by its end. Days gone by count as the savings jar counts them, and today
 * and later days as if the whole limit is used.
 */
export function gainsOf({ timeline: { plan, steps }, records, today }, step, ledger) {
  const soFar = ledger.map((row) => (row.day === today ? { ...row, used: Math.max(row.used, row.limit) } : row));
  const terms = { unit: plan.unit, baseline: plan.baselineDaily, ...priceOn(plan, records, step.endDate) };
  const ahead = eachDay(ledger.length > 0 ? addDays(today, 1) : plan.startDate, step.endDate).map((day) => {
    const { index, dailyLimit } = stepOn(steps, day);
    return { ...terms, day, stepIndex: index, used: dailyLimit };
  });
  const rows = [...soFar, ...ahead];
  const totalOver = (counted) => {
    const { avoided, money } = totalSavings(counted, today);
    return { avoided: avoided[0].amount, money: money.map(({ currency, amount }) => ({ currency, amount })) };
  };
  return {
    step: totalOver(rows.filter((row) => row.stepIndex === step.index)),
    byEnd: totalOver(rows),
    projected: step.endDate >= today,
    unloggedDays: ledger.filter((row) => row.tracking === "unanswered").length,
  };
}
