import { DEBRIEF_NOTES } from "../../content/debriefNotes.js";
import { formatAmount, formatQuantity } from "../format/amounts.js";
import { longestGapOn } from "../logs/gaps.js";
import { tidy } from "../numbers.js";
import { DAY_MS, MINUTE_MS } from "../time/days.js";

/** Whether a ledger row says how much was used. */
export const isKnown = ({ tracking }) => tracking === "logged" || tracking === "none";

function noteFor({ day, used, limit, baseline, unit, tracking }, today) {
  if (!isKnown({ tracking })) return DEBRIEF_NOTES[tracking];
  if (used === 0) return day === today ? DEBRIEF_NOTES.freeSoFar : DEBRIEF_NOTES.free;
  if (used === limit) return DEBRIEF_NOTES.level;
  const difference = formatQuantity(tidy(Math.abs(limit - used)), unit);
  if (used < limit) return day === today ? DEBRIEF_NOTES.underSoFar : DEBRIEF_NOTES.under(difference);
  return used < baseline
    ? DEBRIEF_NOTES.overButFewer(difference, formatAmount(tidy(baseline - used), unit))
    : DEBRIEF_NOTES.over(difference);
}

/** The debrief of a ledger row. It is worked out when needed, so it follows every edit. */
export function debriefOf(row, summaries, today, now) {
  const wholeDay = row.tracking === "none" && row.day < today ? DAY_MS : 0;
  const gap = longestGapOn(row.day, summaries, today, now) ?? wholeDay;
  return {
    type: "Debrief",
    id: `debrief:${row.day}`,
    date: row.day,
    used: row.used,
    limit: row.limit,
    longestGapMin: Math.floor(gap / MINUTE_MS),
    note: noteFor(row, today),
  };
}
