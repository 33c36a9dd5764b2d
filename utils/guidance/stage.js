import { TIMINGS } from "../../content/guidance/times.js";
import { daysBetween } from "../time/days.js";
import { caseOf, firstFitting } from "./wording.js";

/** A step's place in the plan. Only "last" looks ahead, so a new pace never renames the steps behind the current one. */
export function stageOf(steps, index) {
  if (index === steps.length - 1) return "zero";
  if (index === 0) return "baseline";
  if (index === steps.length - 2) return "last";
  if (index === 1) return "firstCut";
  const percentLeft = (steps[index].dailyLimit * 100) / steps[0].dailyLimit;
  if (percentLeft > 60) return "early";
  return percentLeft > 35 ? "halfway" : "late";
}

/** The drop into a step, in units and as a whole percentage of the step before. Null for the first step. */
export function cutInto(steps, index) {
  if (index === 0) return null;
  const from = steps[index - 1].dailyLimit;
  const drop = from - steps[index].dailyLimit;
  return { from, drop, percent: Math.round((drop * 100) / from) };
}

/** How far off a step's start or end is, in words. Days left include today. */
export function timingOf({ day }, { state, startDate, endDate }) {
  const days = {
    upcoming: daysBetween(day, startDate),
    current: daysBetween(day, endDate) + 1,
    done: daysBetween(endDate, day),
  }[state];
  return firstFitting(TIMINGS, caseOf({ [state]: true, oneDay: days === 1 }, { days }));
}
