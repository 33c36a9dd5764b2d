import { UNITS } from "../../constants/products.js";
import { PACK_NOTICES } from "../../content/guidance/cautions.js";
import { formatCount, formatQuantity } from "../format/amounts.js";
import { formatBlock, formatClock, formatDuration } from "../format/dates.js";
import { range, sum } from "../numbers.js";
import { MINUTE_MS } from "../time/days.js";
import { riskyBlocks } from "../time/riskyBlocks.js";
import { hoursIn, isNightSchedule, mainRiskyBlock } from "./activeHours.js";
import { hoursInWords } from "./ifThen.js";
import { DAYS_FOR_A_PATTERN } from "./pattern.js";
import { heaviestHours, isMetered, servingOf } from "./timetable.js";
import { fill } from "./wording.js";

const PART_HOURS = 4;
const MOST_QUARTERS_DRAWN = 12;

const lasting = (minutes) => formatDuration(minutes * MINUTE_MS);

const totalIn = (block, amounts) => sum(hoursIn(block).map((hour) => amounts[hour]));

function roughly(amount, unit) {
  const { grain } = UNITS[unit];
  if (amount === 0) return "none";
  const nearest = Math.round(amount / grain) * grain;
  return amount < grain * 0.75 ? `less than ${formatQuantity(grain, unit)}` : `about ${formatQuantity(nearest, unit)}`;
}

function gapRule({ slots, gapMin, hourly }, { unit }, { words }) {
  if (gapMin < 2) return { label: "In any hour, have at most", value: formatQuantity(Math.max(...hourly), unit) };
  if (isMetered(unit)) return { label: "Make each quarter last at least", value: lasting(gapMin) };
  return slots > 1 && { label: `Between ${words.uses}, leave at least`, value: lasting(gapMin) };
}

function sessionsInWords(plan, limit) {
  const size = servingOf(plan);
  const [full, rest] = [Math.floor(limit / size), limit % size];
  if (full === 0) return `That is one session of ${formatQuantity(rest, "puff")}.`;
  return `That is ${formatCount(full, "session")} of ${size} puffs${rest > 0 ? ` and one of ${rest}` : ""}, at most.`;
}

/** Logs show where the cut falls. Without them, the hours that the user named say more than an estimate can. */
function biteOf({ basis, usual, active }, timetable, profile) {
  if (basis === "logs") return heaviestHours(usual, timetable.even);
  const onWaking = profile.wakeToFirstMin <= 30 && { startHour: active.startHour, length: 1 };
  return mainRiskyBlock(profile.riskyHours) ?? (onWaking || null);
}

function biteInWords({ basis, usual }, bite, step, unit) {
  if (step.index === 0)
    return "There is no need to keep to this spacing yet. It shows what an even day would look like.";
  if (!bite) return "No one time of day stands out, so expect to feel it a little throughout.";
  const when = hoursInWords(bite);
  if (step.dailyLimit === 0) return `Urges are likeliest ${when}, so have that time planned.`;
  if (basis === "answers") return `The cut is likely to bite most ${when}.`;
  const fits = sum(usual) <= step.dailyLimit;
  const lead = fits ? "Your recent days already fit this limit. Even spacing will bite most" : "The cut will bite most";
  return `${lead} ${when}, when you usually have ${roughly(totalIn(bite, usual), unit)}.`;
}

function sourceInWords({ basis, hoursFrom, active }) {
  const hours = formatBlock(active).replace("All day", "all day");
  const stated = `${active.corrected ? "the waking hours that you set" : "assumed waking hours"}: ${hours}.`;
  if (basis === "answers")
    return `From your answers and ${stated} Your logs take over once you have ${DAYS_FOR_A_PATTERN} recent days.`;
  return `From your logs of the last two weeks${hoursFrom === "stated" ? `, and ${stated}` : `. Active hours: ${hours}.`}`;
}

/** The picture in words, four hours at a time. */
function pictureInWords({ active, usual }, planned, riskyHours, unit) {
  const parts = range(Math.ceil(active.length / PART_HOURS)).map((part) => {
    const offset = part * PART_HOURS;
    const block = { startHour: (active.startHour + offset) % 24, length: Math.min(PART_HOURS, active.length - offset) };
    const amount = totalIn(block, planned);
    const allowed = isMetered(unit) || amount === 0 ? roughly(amount, unit) : `up to ${formatQuantity(amount, unit)}`;
    return `${formatBlock(block)}: ${allowed} at this limit, usually ${roughly(totalIn(block, usual), unit)}.`;
  });
  const risky = riskyBlocks(riskyHours).map(formatBlock).join(", ");
  return [...parts, risky && `Risky hours: ${risky}.`].filter(Boolean).join(" ");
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
  const bite = step.index > 0 ? biteOf(pattern, timetable, profile) : null;
  // A quarter is vaped across its whole slot, so it is drawn as a rate.
  const planned = metered ? timetable.even : timetable.hourly;
  const rules = step.dailyLimit > 0 && [
    gapRule(timetable, plan, situation),
    {
      label: step.index > 0 ? "After waking, hold off for" : "After waking, your usual wait",
      value: lasting(timetable.waitMin),
    },
  ];
  const notes = [
    unit === "puff" && step.dailyLimit > 0 && sessionsInWords(plan, step.dailyLimit),
    step.state !== "done" && biteInWords(pattern, bite, step, unit),
    hours.night &&
      step.dailyLimit > 0 &&
      "This is a night schedule. The count still turns over at midnight, so one night falls on two days.",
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
