import { PUSH_RECORDS } from "../../constants/api";
import { daysWith, selectAccount } from "../../storage/accountSelectors";
import { selectRecords, selectSummaries } from "../../storage/selectors";
import { ownRecordsQueued, refusalsChanged } from "../../storage/slices/accountSlice";
import { recordsQueued, recordsSent } from "../../storage/slices/recordsSlice";
import { filedUnder } from "../../utils/records/dated";
import { keepQueued, keepSent, withoutMark } from "../../utils/records/merge";
import { batchesOf, weightOfDay } from "../../utils/sync/batches";

const isUnsent = (record) => record.unsent;

/** Hands the records of `days` to `take`, with about one push's worth in memory at a time. */
async function walkDays({ store, diary, checkWanted }, days, take) {
  const summaries = selectSummaries(store.getState());
  for (const batch of batchesOf(days, PUSH_RECORDS, (day) => weightOfDay(summaries[day]))) {
    const read = await diary.read(batch);
    checkWanted();
    await take(batch.flatMap((day) => filedUnder(day, read[day])));
  }
}

function noteRefusals({ store }, sent, rejected) {
  const before = selectAccount(store.getState()).refused;
  if (rejected.length === 0 && !sent.some(({ id }) => before[id])) return;
  const rejectedIds = new Set(rejected.map(({ id }) => id));
  const refused = { ...before };
  for (const { id, editedAt } of sent) {
    if (rejectedIds.has(id)) refused[id] = editedAt;
    else delete refused[id];
  }
  store.dispatch(refusalsChanged(refused));
}

/** A refused record leaves the queue like the rest, and is tried again only if it is edited. */
async function send(run, records, clearMarks) {
  for (const batch of batchesOf(records.filter(isUnsent).map(withoutMark), PUSH_RECORDS)) {
    const { rejected } = await run.api.push(batch);
    run.checkWanted();
    noteRefusals(run, batch, rejected);
    await clearMarks(batch);
  }
}

/** Small records go first and together, so that a replan arrives whole. */
export async function pushQueued(run) {
  const { store, diary } = run;
  await send(run, selectRecords(store.getState()), (sent) => store.dispatch(recordsSent(sent)));
  await walkDays(run, daysWith(store.getState(), "unsent"), (records) =>
    send(run, records, (sent) => diary.merge(sent, keepSent)),
  );
}

/** Queues all that this device holds for a new account. The pull that follows clears whatever is there already. */
export async function queueEverything(run) {
  const { store, diary } = run;
  store.dispatch(recordsQueued(selectRecords(store.getState())));
  await walkDays(run, Object.keys(selectSummaries(store.getState())).sort(), (records) =>
    diary.merge(records, keepQueued),
  );
  await run.secure();
  store.dispatch(ownRecordsQueued());
}
