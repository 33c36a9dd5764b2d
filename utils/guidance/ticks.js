import { byText, ofType } from "../records/select.js";

export const ACTIONS_A_STEP = 4;

/** The fields, and the start of the id, that tie a record to a step. */
export function placeOf({ plan, steps }, index) {
  const atZero = index === steps.length - 1;
  return { key: `${plan.id}:${atZero ? "zero" : index}`, fields: { planId: plan.id, stepIndex: index, atZero } };
}

export function tickRecord(timeline, index, actionId, done) {
  const { key, fields } = placeOf(timeline, index);
  return { type: "Tick", id: `tick:${key}:${actionId}`, ...fields, actionId, done };
}

/** The ids of a step's ticked actions. Needs no texts, so Today can count them cheaply. */
export function tickedIn(timeline, index, records) {
  const { planId, atZero } = placeOf(timeline, index).fields;
  return ofType(records, "Tick", planId)
    .filter((tick) => tick.done && (atZero ? tick.atZero : !tick.atZero && tick.stepIndex === index))
    .sort(byText((tick) => tick.editedAt + tick.id))
    .map((tick) => tick.actionId)
    .slice(-ACTIONS_A_STEP);
}
