import { utcOffsetAt } from "../utils/time/days";

/**
 * Gives a function that makes the pending alerts match a list. It trusts only what it has scheduled itself, in this
 * zone: Android still lists alerts whose alarms a force-stop has wiped, and does not move them after travel.
 */
export function createReconciler(notifier) {
  const scheduled = new Map();
  return async function reconcile(wanted) {
    const pending = await notifier.pendingIds();
    for (const id of pending) {
      if (!wanted.some((alert) => alert.id === id)) await notifier.cancel(id);
    }
    for (const { id, time, text } of wanted) {
      const version = JSON.stringify([time, text, utcOffsetAt(Date.now())]);
      if (pending.includes(id) && scheduled.get(id) === version) continue;
      await notifier.schedule(id, time, text);
      scheduled.set(id, version);
    }
  };
}
