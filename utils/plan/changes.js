import { ofType } from "../records/select.js";
import { buildStaircase } from "./staircase.js";

/** Replaces only the steps still to come, with whatever the new staircase has below today's limit. */
export function paceChangeRecord({ plan, current }, records, pace) {
  const id = `pace:${plan.id}:${current.index}`;
  const earlier = ofType(records, "PaceChange", plan.id).find((change) => change.id === id);
  return {
    type: "PaceChange",
    id,
    planId: plan.id,
    afterStep: current.index,
    pace,
    ...buildStaircase(plan, pace),
    revision: (earlier?.revision ?? 0) + 1,
  };
}

/** A price holds from its day onwards, so the past is never repriced. */
export const priceRecord = (plan, day, { unitCost, currency }) => ({
  type: "Price",
  id: `price:${plan.id}:${day}`,
  planId: plan.id,
  day,
  unitCost,
  currency,
});
