import { flag, identifier, text, whole } from "./checks.js";

const stepIndex = whole({ min: 0, max: 200 });
const hour = whole({ min: 0, max: 23 });

/** What people enter in step detail. */
export const PREPARATION_TYPES = {
  Tick: { planId: identifier, stepIndex, actionId: identifier, done: flag },
  IfThen: { planId: identifier, stepIndex, block: identifier, text: text(200) },
  WakingHours: { wakeHour: hour, sleepHour: hour },
};
