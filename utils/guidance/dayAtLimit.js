import { UNITS } from "../../constants/products.js";
import { PACK_NOTICES } from "../../content/guidance/cautions.js";
import {
  ALL_DAY,
  BITE_NOTES,
  CEILING_NOTE,
  GAP_LABELS,
  HOURLY_LABEL,
  NIGHT_NOTE,
  PARTS_OF_DAY,
  RISKY_HOURS_NOTE,
  ROUGH_AMOUNTS,
  SESSIONS,
  SOURCES,
  STATED_HOURS,
  WAITS,
  WAIT_LABELS,
} from "../../content/guidance/day.js";
import { formatQuantity } from "../format/amounts.js";
import { formatBlock, formatClock, formatDuration } from "../format/dates.js";
import { range, sum } from "../numbers.js";
import { MINUTE_MS } from "../time/days.js";
import { riskyBlocks } from "../time/riskyBlocks.js";
import { hoursIn, isNightSchedule, mainRiskyBlock } from "./activeHours.js";
import { hoursInWords } from "./ifThen.js";
import { DAYS_FOR_A_PATTERN } from "./pattern.js";
import { heaviestHours, isMetered, servingOf } from "./timetable.js";
import { caseOf, fill, firstFitting, withMore } from "./wording.js";

const PART_HOURS = 4;
const LATE_START_MIN = 60;
const MOST_QUARTERS_DRAWN = 12;

const lasting = (minutes) => formatDuration(minutes * MINUTE_MS);

const totalIn = (block, amounts) => sum(hoursIn(block).map((hour) => amounts[hour]));

const partsOf = ({ startHour, length }) =>
  range(Math.ceil(length / PART_HOURS)).map((part) => ({
    startHour: (startHour + part * PART_HOURS) % 24,
    length: Math.min(PART_HOURS, length - part * PART_HOURS),
  }));

function roughly(amount, unit) {
  const { grain } = UNITS[unit];
  const words = { one: formatQuantity(grain, unit), nearest: formatQuantity(Math.round(amount / grain) * grain, unit) };
  return firstFitting(ROUGH_AMOUNTS, caseOf({ none: amount === 0, underOne: amount < grain * 0.75 }, words));
}

function gapRule({ slots, gapMin, hourly }, unit, situation) {
  if (gapMin < 2) return { label: HOURLY_LABEL, value: formatQuantity(Math.max(...hourly), unit) };
  return (slots > 1 || isMetered(unit)) && { label: firstFitting(GAP_LABELS, situation), value: lasting(gapMin) };
}

function waitRule({ waitMin }, step, situation) {
  const minutes = step.index > 0 ? waitMin : Math.min(LATE_START_MIN, Math.max(5, waitMin));
  const here = withMore(situation, { lateStart: waitMin > LATE_START_MIN }, { time: lasting(minutes) });
  return { label: firstFitting(WAIT_LABELS, here), value: firstFitting(WAITS, here) };
}

function sessionsInWords(plan, limit, situation) {
  const size = servingOf(plan);
  const [full, rest] = [Math.floor(limit / size), limit % size];
  return firstFitting(SESSIONS, withMore(situation, { oneFull: full === 1, rest }, { full, rest }));
}

/** Logs show where the cut falls. Without them, the hours that the user named say more than an estimate can. */
function biteOf({ basis, usual, active }, timetable, profile, step) {
  const named = mainRiskyBlock(profile.riskyHours);
  if (basis === "logs") return heaviestHours(usual, timetable.even) ?? (step.dailyLimit === 0 ? named : null);
  return named ?? (profile.wakeToFirstMin <= 30 ? { startHour: active.startHour, length: 1 } : null);
}

/** Whether an even spread could be read as an invitation: to start earlier, or to use more at a quiet time. */
const mayInvite = ({ usual, active }, { even, slots }, profile) =>
  slots === 1 ||
  profile.wakeToFirstMin > LATE_START_MIN ||
  partsOf(active).some((part) => totalIn(part, even) > totalIn(part, usual) * 1.1);

function sourceInWords({ basis, hoursFrom, active }) {
  const words = {
    hours: active.length === 24 ? ALL_DAY : formatBlock(active),
    statedHours: STATED_HOURS[active.corrected ? "corrected" : "assumed"],
    daysNeeded: DAYS_FOR_A_PATTERN,
  };
  return firstFitting(SOURCES, caseOf({ logs: basis === "logs", stated: hoursFrom === "stated" }, words));
}

function pictureInWords({ active, usual }, planned, riskyHours, unit) {
  const parts = partsOf(active).map((block) => {
    const amount = totalIn(block, planned);
    const shareOf = (amounts) => Math.round((100 * totalIn(block, amounts)) / sum(amounts));
    const metered = isMetered(unit);
    const figures = metered
      ? { plannedShare: shareOf(planned), usualShare: shareOf(usual) }
      : { planned: formatQuantity(amount, unit), usual: roughly(totalIn(block, usual), unit) };
    return firstFitting(
      PARTS_OF_DAY,
      caseOf({ metered, none: amount === 0 }, { hours: formatBlock(block), ...figures }),
    );
  });
  const blocks = riskyBlocks(riskyHours).map(formatBlock).join(", ");
  return [...parts, blocks && fill(RISKY_HOURS_NOTE, { blocks })].filter(Boolean).join(" ");
}

/** When each quarter of a pod or disposable starts, and the time that it has to last until. */
const quartersOf = ({ slots, opensAt, slotMin }) =>
  range(slots).map((slot) => {
    const [from, to] = [slot, slot + 1].map((edge) => 5 * Math.round((opensAt + edge * slotMin) / 5));
    return { from, to, until: formatClock(to) };
  });

/** Everything in "Your day at this limit". With a `packNotice` there are only the hours that it was judged on. */
export function dayAtLimit({ timeline: { plan }, profile }, step, situation, pattern, timetable) {
  const hours = {
    active: pattern.active,
    adjustable: pattern.hoursFrom === "stated",
    night: isNightSchedule(pattern.active),
    source: sourceInWords(pattern),
  };
  if (timetable.pastPack) return { ...hours, packNotice: fill(PACK_NOTICES[timetable.pastPack], situation.words) };
  const { unit } = plan;
  const metered = isMetered(unit);
  const bite = step.index > 0 ? biteOf(pattern, timetable, profile, step) : null;
  // A quarter is vaped across its whole slot, so it is drawn as a rate.
  const planned = metered ? timetable.even : timetable.hourly;
  const flags = {
    logs: pattern.basis === "logs",
    bite,
    moreBlocks: riskyBlocks(profile.riskyHours).length > 1,
    alreadyFits: sum(pattern.usual) <= step.dailyLimit,
    oneSlot: timetable.slots === 1,
  };
  const words = bite && { bite: hoursInWords(bite), usual: roughly(totalIn(bite, pattern.usual), unit) };
  const here = withMore(situation, flags, words);
  const limited = step.dailyLimit > 0;
  const ahead = step.state !== "done";
  const rules = limited && [gapRule(timetable, unit, here), waitRule(timetable, step, here)];
  const notes = [
    unit === "puff" && step.dailyLimit > 1 && sessionsInWords(plan, step.dailyLimit, here),
    ahead && firstFitting(BITE_NOTES, here),
    ahead && limited && step.index > 0 && mayInvite(pattern, timetable, profile) && CEILING_NOTE,
    hours.night && limited && NIGHT_NOTE,
  ];
  return {
    packNotice: null,
    ...hours,
    usual: pattern.usual,
    planned,
    riskyHours: profile.riskyHours,
    bite,
    gapMin: timetable.gapMin ?? null,
    waitMin: timetable.waitMin ?? null,
    quarters: metered && timetable.slots <= MOST_QUARTERS_DRAWN ? quartersOf(timetable) : [],
    rules: (rules || []).filter(Boolean),
    notes: notes.filter(Boolean),
    inWords: pictureInWords(pattern, planned, profile.riskyHours, unit),
  };
}
