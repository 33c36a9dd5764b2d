import { CAUTIONS } from "../../content/guidance/cautions.js";
import { CUT_NOTES, PLEDGES, STAGE_NAMES } from "../../content/guidance/changes.js";
import { checklistOf } from "./actions.js";
import { briefingOf } from "./briefing.js";
import { dayAtLimit } from "./dayAtLimit.js";
import { gainsOf, ledgerThrough } from "./gains.js";
import { ifThenPlans } from "./ifThen.js";
import { secondRoundOf, suggestionsFor } from "./moments.js";
import { noticesOf } from "./notices.js";
import { usualPattern } from "./pattern.js";
import { progressOf } from "./progress.js";
import { quitGuideOf } from "./quitGuide.js";
import { situationsUpTo } from "./situation.js";
import { cutInto, timingOf } from "./stage.js";
import { suppliesFor } from "./supplies.js";
import { tickedIn } from "./ticks.js";
import { timetableOf } from "./timetable.js";
import { firstFitting, inTurn } from "./wording.js";

export { briefingFor } from "./briefing.js";
export { ifThenAt } from "./ifThen.js";

/**
 * Everything that is said about one step, from `{ timeline, index, profile, records, summaries, today }`. `expect` and
 * `actions` are the plain texts of `notices` and `checklist`. docs/step-guidance.md describes the rest.
 */
export function stepDetail(input) {
  const { timeline, index, profile, records } = input;
  const step = timeline.steps[index];
  const pattern = usualPattern(input);
  const situations = situationsUpTo(timeline, index, profile, pattern);
  const situation = situations.at(-1);
  const timetable = timetableOf(timeline, index, profile, pattern);
  const ledger = ledgerThrough(input, step);
  const notices = noticesOf(situations);
  const checklist = checklistOf(situations, tickedIn(timeline, index, records));
  return {
    ...briefingOf(situations),
    expect: notices.map(({ title, text, lasts }) => `${title}. ${text} (${lasts}.)`),
    actions: checklist.map(({ text }) => text),
    hourly: timetable.hourly,
    basis: pattern.basis,
    stage: situation.stage,
    change: {
      stageName: STAGE_NAMES[situation.stage],
      timing: timingOf(timeline, step),
      cut: cutInto(timeline.steps, index),
      note: inTurn(CUT_NOTES, situation),
    },
    notices,
    day: dayAtLimit(input, step, situation, pattern, timetable),
    checklist,
    pledge: inTurn(PLEDGES, situation),
    supplies: timetable.pastPack ? null : suppliesFor(timeline, step, situation),
    caution: firstFitting(CAUTIONS, situation),
    ifThen: ifThenPlans(input).map((plan) => ({
      ...plan,
      suggestions: suggestionsFor(plan.block, pattern.active, situation),
    })),
    gains: gainsOf(input, step, ledger),
    progress: progressOf(input, step, situation, ledger),
    secondRound: secondRoundOf(input, step, situation, pattern, timetable.even),
    quitGuide: situation.stage === "zero" ? quitGuideOf(input, situation) : null,
  };
}
