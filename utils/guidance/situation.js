// A step's situation comes from the limits and the answers, which is why logs, dates and extensions never swap a theme
// or an action. The one exception, `packNotice`, only rewords them: no text that is dealt may have it in its condition.
import { NO_RISKY_HOURS } from "../../content/guidance/times.js";
import { VOCABULARY } from "../../content/guidance/vocabulary.js";
import { formatQuantity } from "../format/amounts.js";
import { formatDuration, formatHour } from "../format/dates.js";
import { bandOf } from "../plan/score.js";
import { MINUTE_MS } from "../time/days.js";
import { assumedHours, isAllDay, isNightSchedule, mainRiskyBlock } from "./activeHours.js";
import { hoursInWords } from "./ifThen.js";
import { cutInto, stageOf } from "./stage.js";
import { isMetered, servingOf, servingsIn, timetableOf, waitAfterWaking } from "./timetable.js";
import { namesOf, productWords } from "./wording.js";

const LONG_BLOCK_HOURS = 5;

// A quarter of a pod is many puffs, so metered units never come down to a countable few.
const occasionsIn = (limit, plan) => (isMetered(plan.unit) ? Infinity : servingsIn(limit, plan));

function personOf({ plan, steps }, profile) {
  const longest = mainRiskyBlock(profile.riskyHours);
  const active = assumedHours(profile.riskyHours);
  const flags = {
    metered: isMetered(plan.unit),
    lowStart: occasionsIn(steps[0].dailyLimit, plan) <= 5,
    soonAfterWaking: profile.wakeToFirstMin <= 30,
    ill: profile.usesWhenIll,
    risky: Boolean(longest),
    riskyOnWaking: longest?.startHour === active.startHour,
    longRisky: longest?.length >= LONG_BLOCK_HOURS,
    allRisky: isAllDay(profile.riskyHours),
    night: isNightSchedule(active),
    longSessions: servingOf(plan) >= 5,
    paid: plan.unitCost > 0,
  };
  return {
    active,
    traits: [plan.unit, VOCABULARY[plan.unit].family, bandOf(plan.nicScore), ...namesOf(flags)],
    words: longest ? { risky: hoursInWords(longest), riskyStart: formatHour(longest.startHour) } : NO_RISKY_HOURS,
  };
}

function cutOf({ plan, steps }, index) {
  if (index === 0) return { flags: {}, words: {} };
  const [cut, first] = [cutInto(steps, index), cutInto(steps, 1)];
  const half = steps[0].dailyLimit / 2;
  return {
    flags: {
      smallCut: cut.percent < 15,
      bigCut: cut.percent >= 25,
      steeper: cut.percent >= Math.max(20, first.percent * 1.4),
      sameDrop: cut.drop === first.drop,
      exactlyHalf: steps[index].dailyLimit === half,
      passesHalf: cut.from > half && steps[index].dailyLimit < half,
    },
    words: {
      drop: formatQuantity(cut.drop, plan.unit),
      share: `${cut.percent}%`,
      shareSoFar: `${Math.round(100 - (steps[index].dailyLimit * 100) / steps[0].dailyLimit)}%`,
      firstShare: `${first.percent}%`,
    },
  };
}

/**
 * For each step up to `lastIndex`: the `traits` that texts are chosen by, and the `words` that fill them. `pattern` is
 * the day that the sheet draws, where that is known.
 */
export function situationsUpTo(timeline, lastIndex, profile, pattern) {
  const { plan, steps } = timeline;
  const person = personOf(timeline, profile);
  const { maximum, pack } = VOCABULARY[plan.unit];
  const assumed = { hoursFrom: "stated", active: person.active };
  return steps.slice(0, lastIndex + 1).map(({ index, dailyLimit, stepDays }) => {
    const stage = stageOf(steps, index);
    const cut = cutOf(timeline, index);
    const flags = {
      ...cut.flags,
      beforeZero: index === steps.length - 2,
      handful: isMetered(plan.unit) ? dailyLimit <= 0.75 : servingsIn(dailyLimit, plan) <= 6,
      few: occasionsIn(dailyLimit, plan) <= 3,
      single: occasionsIn(dailyLimit, plan) === 1,
      overAPack: isMetered(plan.unit) ? dailyLimit > 1 : dailyLimit >= pack?.size,
      pastPack: maximum && timetableOf(timeline, index, profile, assumed).pastPack,
      packNotice: maximum && timetableOf(timeline, index, profile, pattern ?? assumed).pastPack,
    };
    const words = {
      ...productWords(plan.unit, dailyLimit),
      ...person.words,
      ...cut.words,
      days: stepDays,
      session: Math.min(servingOf(plan), dailyLimit),
      wait: formatDuration(waitAfterWaking(steps, index, profile) * MINUTE_MS),
      dailyMaximum: maximum?.daily,
      sixHourMaximum: maximum?.inSixHours,
    };
    return { index, stage, traits: new Set([stage, ...person.traits, ...namesOf(flags)]), words };
  });
}
