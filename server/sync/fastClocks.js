// A claim is `{ claimed, given }`: a stamp from a fast clock, and the stamp that the server put in its place.
import { STAMP_LEAD_MINUTES } from "../../constants/api.js";
import { HOUR_MS, MINUTE_MS, toIso } from "../../utils/time/days.js";

const CLAIMS_KEPT = 50;

// A phone sends only its latest copy, so an earlier edit can arrive late only from a request that was under way.
const OVERTAKING_MS = HOUR_MS;

const isUndone = (record) => record.type === "UseLog" && record.deleted;

function stampToGive(record, held, claims, now) {
  const claimed = Date.parse(record.editedAt);
  const ahead = claimed > now + STAMP_LEAD_MINUTES * MINUTE_MS;
  const heldStamp = held ? Date.parse(held.editedAt) : 0;
  const later = held && !isUndone(record) && claims.findLast((claim) => claim.claimed > claimed);
  if (later) {
    // A clock only just over the line can be back under it by the time its earlier edit arrives.
    const fromFastClock = ahead || (claimed > now && later.claimed - claimed < MINUTE_MS);
    const overtaken = fromFastClock && now - later.given < OVERTAKING_MS;
    // However late the log arrives, even when its stamp is no longer ahead, its own undo stands.
    const undoneSince = isUndone(held) && claims.some((claim) => claim.given === heldStamp && claim.claimed > claimed);
    if (overtaken || undoneSince) return Math.min(claimed, heldStamp - 1);
  }
  return ahead ? Math.max(now, heldStamp + 1) : claimed;
}

/** The record with the stamp that it competes under. The same claimed stamp is always given the same one. */
export function correctStamp(record, held, claims, now) {
  const claimed = Date.parse(record.editedAt);
  const known = claims.find((claim) => claim.claimed === claimed);
  const given = known?.given ?? stampToGive(record, held, claims, now);
  if (given === claimed) return { record, claims };
  return {
    record: { ...record, editedAt: toIso(given) },
    claims: known ? claims : [...claims, { claimed, given }].slice(-CLAIMS_KEPT),
  };
}
