import { dayOf, toIso, utcOffsetAt } from "../time/days.js";

/** Where and when a use happened, as a log keeps it. The local day is kept so that travel never moves history. */
export const placeInTime = (instant) => ({ at: toIso(instant), day: dayOf(instant), utcOffset: utcOffsetAt(instant) });

export const newLog = ({ id, plan, quantity, source, when }) => ({
  type: "UseLog",
  id,
  profileId: plan.profileId,
  quantity,
  unit: plan.unit,
  source,
  ...when,
});

/** A log that moves to another day remembers its first, which is where every phone looks for it. */
export function editedLog(log, { quantity, when }) {
  const firstDay = log.firstDay ?? (when.day === log.day ? undefined : log.day);
  return { ...log, quantity, ...when, ...(firstDay && { firstDay }) };
}
