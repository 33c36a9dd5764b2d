// A phone pushes a derived record when its own result changes, and never because the server's copy differs. So two
// phones that word or date one differently cannot keep rewriting each other's.
import { planRecordOf, listPlans, timelineOf } from "../plan/timeline.js";
import { debriefOf } from "../progress/debriefs.js";
import { stepRecordsOf } from "../records/derived.js";
import { withoutMark } from "../records/merge.js";
import { findProfile } from "../records/select.js";

/** The Plans with their version, quit date and status, the Steps, and a Debrief for each day that has ended. */
export function derivedRecords({ records, timeline, ledger, summaries, today, now }) {
  const replaced = listPlans(records)
    .slice(0, -1)
    .map((plan) => ({ ...planRecordOf(timelineOf(plan, records, timeline.day)), status: "replaced" }));
  return [
    ...[...replaced, planRecordOf(timeline)].map(withoutMark),
    ...stepRecordsOf(timeline, findProfile(records)),
    ...ledger.filter((row) => row.day < today).map((row) => debriefOf(row, summaries, today, now)),
  ];
}

/** FNV-1a of the content, whatever the order of its fields. */
function printOf({ editedAt: _stamp, deleted: _deleted, ...content }) {
  const text = JSON.stringify(content, Object.keys(content).sort());
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}

/**
 * The `changes` to push, given the `prints` of what was pushed before, with tombstones for Steps that are gone.
 * `during` are the prints to keep while it is unknown whether the push arrived, and `after` those for when it has.
 */
export function derivedChanges(derived, prints) {
  const current = Object.fromEntries(derived.map((record) => [record.id, printOf(record)]));
  const gone = Object.keys(prints).filter((id) => id.startsWith("step:") && !current[id]);
  const changes = [
    ...gone.map((id) => ({ type: "Step", id, deleted: true })),
    ...derived.filter(({ id }) => current[id] !== prints[id]),
  ];
  const after = { ...prints, ...current };
  for (const id of gone) delete after[id];
  return { changes, during: { ...prints, ...Object.fromEntries(changes.map(({ id }) => [id, ""])) }, after };
}
