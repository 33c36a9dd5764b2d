import { flag, identifier, optional, text, whole } from "./checks.js";

export const IF_THEN_LENGTH = 200;

const hour = whole({ min: 0, max: 23 });

// A new pace gives the zero step another index, so its records are marked `atZero` and follow it.
const OF_A_STEP = { planId: identifier, stepIndex: whole({ min: 0, max: 200 }), atZero: optional(flag) };

/** What people enter in step detail. An IfThen's `block` is "general", or a start hour and a length such as "18-2". */
export const PREPARATION_TYPES = {
  Tick: { ...OF_A_STEP, actionId: identifier, done: flag },
  IfThen: { ...OF_A_STEP, block: identifier, text: text(IF_THEN_LENGTH) },
  WakingHours: { wakeHour: hour, sleepHour: hour },
};
