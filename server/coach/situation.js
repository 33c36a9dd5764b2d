import { describeSituation } from "../../utils/coach/situation.js";
import { summarizeLogs } from "../../utils/logs/summary.js";
import { activeTimeline } from "../../utils/plan/timeline.js";
import { findProfile } from "../../utils/records/select.js";
import { RECORD_TYPES } from "../../utils/records/types.js";
import { MINUTE_MS, addDays, eachDay, toIso } from "../../utils/time/days.js";
import { readDayTotals } from "../db/dayTotals.js";
import { liveRecords, logsOfDay } from "../db/records.js";

const SMALL_TYPES = Object.keys(RECORD_TYPES).filter((type) => type !== "UseLog" && type !== "ChatMessage");

// As far back as step guidance looks for someone's usual hours, and as far ahead as another zone's calendar can be.
const DETAILED_DAYS = { back: 14, ahead: 2 };

/** Minutes east of UTC. A profile's zone is free text, so one that is not known counts as UTC. */
function offsetIn(timeZone, now) {
  try {
    const clock = new Date(now).toLocaleString("sv-SE", { timeZone: timeZone || "UTC" });
    return Math.round((Date.parse(`${clock.replace(" ", "T")}Z`) - now) / MINUTE_MS);
  } catch {
    return 0;
  }
}

/** Recent days, and the round that ran over if the current step was extended, which an absence can leave far back. */
function daysNeedingHours(records, today) {
  const lastRound = activeTimeline(records, today)?.current.windows.at(-2);
  return [
    ...eachDay(addDays(today, -DETAILED_DAYS.back), addDays(today, DETAILED_DAYS.ahead)),
    ...(lastRound ? eachDay(lastRound.firstDay, lastRound.lastDay) : []),
  ];
}

/** Totals for every day. Logs are read only for days that need their hours, and the day of the last use. */
async function summariesOf(db, userId, records, today, utcOffset) {
  const summaries = await readDayTotals(db, userId);
  const days = Object.keys(summaries);
  const detailed = new Set([...daysNeedingHours(records, today), days.findLast((day) => day <= today)]);
  for (const day of days.filter((day) => detailed.has(day))) {
    const logs = await logsOfDay(db, userId, day);
    // A log with no offset would otherwise be read on the server's clock.
    for (const log of logs) log.utcOffset ??= utcOffset;
    summaries[day] = summarizeLogs(day, logs);
  }
  return summaries;
}

/** The user's figures on the phone's clock, or in the profile's zone for whatever the phone leaves out. */
export async function loadSituation(db, userId, phone, now) {
  const records = await liveRecords(db, userId, SMALL_TYPES);
  const utcOffset = phone.utcOffset ?? offsetIn(findProfile(records)?.timezone, now);
  const today = phone.day ?? toIso(now + utcOffset * MINUTE_MS).slice(0, 10);
  const summaries = await summariesOf(db, userId, records, today, utcOffset);
  return describeSituation({ records, summaries, today, now, utcOffset });
}
