import { ALERT_TEXTS } from "../../content/alerts.js";
import { readTime } from "../input/readTime.js";
import { layOutSteps } from "../plan/layout.js";
import { dueExtensions } from "../plan/verdicts.js";
import { HOUR_MS, MINUTE_MS, addDays, dayOf, instantOn } from "../time/days.js";
import { riskyBlocks } from "../time/riskyBlocks.js";

/** iOS keeps 64 pending alerts, and a repeating one counts once. */
export const MOST_ALERTS = 60;
const BRIEFING_HOUR = 8;
const SCHEDULING_MS = 5000;
const SMALL_HOURS_END = 5 * 60;

const clockTime = (minutes) => ({ hour: Math.floor(minutes / 60), minute: minutes % 60 });

// The app may be closed when this window ends, so an extension that it has already earned is counted now.
function stepsAhead({ plan, current }, records, summaries) {
  return layOutSteps(plan, [...records, ...dueExtensions(plan, records, summaries, addDays(current.endDate, 1))]);
}

/** Every alert that should be pending, as `{ id, time, text }`. A time without a `day` repeats daily. */
export function wantedAlerts({ settings, timeline, records, summaries, now }) {
  const { riskyHours, alertLeadMin, debriefTime } = settings;
  const risky = riskyBlocks(riskyHours).map(({ startHour }) => ({
    id: `risky:${startHour}`,
    time: clockTime((startHour * 60 - alertLeadMin + 1440) % 1440),
    text: ALERT_TEXTS.risky(alertLeadMin),
  }));
  const debriefAt = readTime(debriefTime).value;
  const debrief = { id: `debrief:${debriefAt}`, time: clockTime(debriefAt), text: ALERT_TEXTS.debrief };
  const briefings = stepsAhead(timeline, records, summaries)
    // iOS refuses a time that has passed by the moment it is scheduled.
    .filter(({ startDate }) => instantOn(startDate, BRIEFING_HOUR * 60) > now + SCHEDULING_MS)
    .map(({ index, startDate, dailyLimit }) => ({
      id: `step:${index}`,
      time: { day: startDate, hour: BRIEFING_HOUR, minute: 0 },
      text: dailyLimit === 0 ? ALERT_TEXTS.lastStep : ALERT_TEXTS.step,
    }));
  return [...risky, debrief, ...briefings].slice(0, MOST_ALERTS);
}

// An alert can arrive late, so it belongs to the nearest day on which it was due. The small hours end the day before.
function debriefDay(dueMinutes, deliveredAt) {
  const dueOn = dayOf(deliveredAt - dueMinutes * MINUTE_MS + 12 * HOUR_MS);
  return dueMinutes < SMALL_HOURS_END ? addDays(dueOn, -1) : dueOn;
}

/** The screen that a tapped alert opens. */
export function routeOfAlert({ id, deliveredAt }) {
  const [kind, number] = id.split(":");
  if (kind === "debrief") return `/debrief/${debriefDay(Number(number), deliveredAt)}`;
  return kind === "step" ? `/step/${number}` : "/";
}
