import { describeSituation } from "../../utils/coach/situation.js";
import { summarizeLogs } from "../../utils/logs/summary.js";
import { findProfile } from "../../utils/records/select.js";
import { RECORD_TYPES } from "../../utils/records/types.js";
import { MINUTE_MS, addDays, toIso } from "../../utils/time/days.js";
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

/** Totals for every day. Logs are read only for recent days and the day of the last use. */
async function summariesOf(db, userId, today, utcOffset) {
  const summaries = await readDayTotals(db, userId);
  const days = Object.keys(summaries);
  const lastLogged = days.findLast((day) => day <= today);
  const [from, to] = [addDays(today, -DETAILED_DAYS.back), addDays(today, DETAILED_DAYS.ahead)];
  for (const day of days.filter((day) => day === lastLogged || (day >= from && day <= to))) {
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
  const summaries = await summariesOf(db, userId, today, utcOffset);
  return describeSituation({ records, summaries, today, now, utcOffset });
}
