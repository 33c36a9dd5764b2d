import { describeLimit } from "../plan/standing.js";
import { daysOver, daysOverToExtend } from "../plan/verdicts.js";
import { daysBetween } from "../time/days.js";
import { timingOf } from "./stage.js";
import { ACTIONS_A_STEP, tickedIn } from "./ticks.js";

const NOTICE_DAYS = 2;

/** The next step and how much of its preparation is ticked, in the last two days before it. Otherwise null. */
export function nextStepPreview(timeline, records) {
  const step = timeline.steps[timeline.current.index + 1];
  if (!step || daysBetween(timeline.day, step.startDate) > NOTICE_DAYS) return null;
  return {
    index: step.index,
    limit: describeLimit(step.dailyLimit, timeline.plan.unit),
    timing: timingOf(timeline, step),
    ticked: tickedIn(timeline, step.index, records).length,
    total: ACTIONS_A_STEP,
  };
}

/** Whether the current round already has enough days over to be extended when it ends. */
export const willExtend = ({ plan, current }, summaries) =>
  daysOver(current.windows.at(-1), current.dailyLimit, summaries, plan.unit).length >=
  daysOverToExtend(current.stepDays);
