import { shallowEqual } from "react-redux";
import { PUSH_RECORDS } from "../../constants/api";
import { selectAccount } from "../../storage/accountSelectors";
import { readPrints, writePrints } from "../../storage/derivedPrints";
import {
  selectLedger,
  selectProfile,
  selectRecords,
  selectSummaries,
  selectTimeline,
  selectToday,
} from "../../storage/selectors";
import { derivedStamped } from "../../storage/slices/accountSlice";
import { ofType } from "../../utils/records/select";
import { batchesOf } from "../../utils/sync/batches";
import { derivedChanges, derivedRecords } from "../../utils/sync/derivedChanges";
import { toIso } from "../../utils/time/days";

/** All that derived records follow from. Today's logs are no part of it, so a tap has none worked out again. */
function inputsOf(state) {
  const today = selectToday(state);
  const ended = Object.entries(selectSummaries(state)).filter(([day]) => day < today);
  return [selectAccount(state).userId, selectTimeline(state), today, ...ended.map(([, summary]) => summary)];
}

/** Pushes the Plans, Steps and Debriefs that have changed, for the server's coach and export. */
export async function pushDerived(run) {
  const { store, api, memory } = run;
  const state = store.getState();
  const inputs = inputsOf(state);
  const timeline = selectTimeline(state);
  if (!timeline || !selectProfile(state) || shallowEqual(inputs, memory.derivedFrom)) return;

  const { userId, derivedAt } = selectAccount(state);
  const [records, summaries, today] = [selectRecords(state), selectSummaries(state), selectToday(state)];
  const now = Date.now();
  const derived = derivedRecords({ records, timeline, ledger: selectLedger(state), summaries, today, now });
  const { changes, during, after } = derivedChanges(derived, await readPrints(userId));
  run.checkWanted();
  if (changes.length > 0) {
    const stamps = [derivedAt, ...ofType(records, "Plan").map((plan) => Date.parse(plan.editedAt))];
    const stamp = Math.max(now, Math.max(...stamps) + 1);
    store.dispatch(derivedStamped(stamp));
    await writePrints(userId, during);
    const stamped = changes.map((change) => ({ deleted: false, ...change, editedAt: toIso(stamp) }));
    for (const batch of batchesOf(stamped, PUSH_RECORDS)) await api.push(batch);
    run.checkWanted();
    await writePrints(userId, after);
  }
  memory.derivedFrom = inputs;
}
