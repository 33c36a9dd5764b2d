// Today imports this at start-up, so it must stay clear of the other texts.
import { OPENING_TIPS, QUIT_DAY_TIPS, SLIP_TIPS, STEP_DAY_TIPS } from "../../content/guidance/tips/days.js";
import { AFTER_QUITTING_TIPS, PHASE_TIPS, PRODUCT_TIPS } from "../../content/guidance/tips/wheel.js";
import { DAY_MS, daysBetween } from "../time/days.js";
import { stageOf } from "./stage.js";
import { fill, productWords } from "./wording.js";

const PHASES = {
  baseline: "watching",
  firstCut: "early",
  early: "early",
  halfway: "halfway",
  late: "late",
  last: "late",
  zero: "free",
};
const SHORTEST_STEP_DAYS = 5;

const turnOf = (tips, turn) => tips[Math.floor(turn) % tips.length];

function kindOfDay({ current, day, quitDate }) {
  const round = current.windows.findLastIndex(({ firstDay }) => firstDay <= day);
  if (round < 0) return null;
  const { firstDay, lastDay } = current.windows[round];
  if (day === lastDay) {
    if (daysBetween(day, quitDate) === 1) return "quitEve";
    return current.index === 0 ? "cutEve" : "last";
  }
  // A round that was resumed after an absence has had its opening days already.
  if (daysBetween(current.startDate, firstDay) !== round * current.stepDays) return null;
  return { 0: round > 0 ? "again" : current.index > 0 && "first", 2: current.index > 0 && "third" }[
    daysBetween(firstDay, day)
  ];
}

function tipForTheDay(timeline, stage, dayNumber) {
  const { current, day, quitDate } = timeline;
  // Counting days from the quit date rings false once that step has had to be extended.
  if (stage === "zero") return current.extensions === 0 && QUIT_DAY_TIPS[daysBetween(quitDate, day)];
  const opening = stage === "baseline" && OPENING_TIPS[daysBetween(current.startDate, day)];
  const kind = kindOfDay(timeline);
  return opening || (kind && turnOf(STEP_DAY_TIPS[kind], dayNumber / SHORTEST_STEP_DAYS));
}

/**
 * The tip for `timeline.day`. Every turn is taken from the calendar date rather than from what was shown before, so no
 * history is read, and extensions, new paces and slips cannot bring a tip round early. `slipped` is `slippedLately`.
 */
export function dailyTip(timeline, slipped = false) {
  const { plan, steps, current, day } = timeline;
  const stage = stageOf(steps, current.index);
  const dayNumber = Date.parse(day) / DAY_MS;
  if (slipped) return turnOf(SLIP_TIPS, dayNumber);
  const productTips = stage === "zero" ? AFTER_QUITTING_TIPS : PRODUCT_TIPS[plan.unit];
  const wheel = dayNumber % 2 ? productTips : PHASE_TIPS[PHASES[stage]];
  const tip = tipForTheDay(timeline, stage, dayNumber) || turnOf(wheel, dayNumber / 2);
  return fill(tip, productWords(plan.unit, current.dailyLimit));
}
