// Records that follow from others. A phone works them out when it needs them, and only the server keeps them.
import { briefingFor } from "../guidance/briefing.js";

export const stepIdOf = (planId, index) => `step:${planId}:${index}`;

/** A timeline's Step records, not yet stamped. */
export const stepRecordsOf = (timeline, profile) =>
  timeline.steps.map(({ index, dailyLimit, startDate, endDate, state }) => ({
    type: "Step",
    id: stepIdOf(timeline.plan.id, index),
    planId: timeline.plan.id,
    index,
    dailyLimit,
    startDate,
    endDate,
    state,
    briefing: briefingFor(timeline, index, profile),
  }));
