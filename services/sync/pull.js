import { PULL_RECORDS } from "../../constants/api";
import { selectAccount } from "../../storage/accountSelectors";
import { selectProfile, selectRecords, selectSummaries } from "../../storage/selectors";
import { accountPlanKept, pageStored, pullRestarted } from "../../storage/slices/accountSlice";
import { onboardingFinished } from "../../storage/slices/deviceSlice";
import { recordsPulled, recordsReplaced } from "../../storage/slices/recordsSlice";
import { recordsReceived } from "../../storage/slices/syncSlice";
import { keepPulled } from "../../utils/records/merge";
import { batchesOf, weightOfDay } from "../../utils/sync/batches";
import { hasOtherPlan, lastCopies, sortPage } from "../../utils/sync/pulled";

/** A page can touch many full days, so they are merged a few at a time. */
async function storeDays({ store, diary, checkWanted }, days) {
  const summaries = selectSummaries(store.getState());
  const weightOf = (day) => weightOfDay(summaries[day]) + days[day].length;
  for (const batch of batchesOf(Object.keys(days), 2 * PULL_RECORDS, weightOf)) {
    await diary.merge(
      batch.flatMap((day) => days[day]),
      keepPulled,
    );
    checkWanted();
  }
}

const applySmall = (records) => (dispatch, getState) => {
  const before = getState();
  if (selectAccount(before).joining && hasOtherPlan(records, selectRecords(before))) {
    if (selectProfile(before)) dispatch(accountPlanKept());
    dispatch(recordsReplaced(records));
  } else {
    dispatch(recordsPulled(records));
  }
  if (selectProfile(getState()) && !before.device.onboarded) dispatch(onboardingFinished());
};

/** Pulls to the end. The cursor moves only past what is stored, so a pull that is cut off resumes where it stopped. */
export async function pullChanges(run) {
  const { dispatch, getState } = run.store;
  const account = () => selectAccount(getState());
  if (account().pullAgain) dispatch(pullRestarted());
  for (let more = true; more;) {
    const reply = await run.api.pull(account().cursor);
    run.checkWanted();
    more = reply.more;
    const { days, small, derivedAt } = sortPage(reply.records, account().refused);
    await storeDays(run, days);
    const arrived = lastCopies([...account().arriving, ...small]);
    if (!more && arrived.length > 0) {
      dispatch(applySmall(arrived));
      await run.secure();
    }
    dispatch(pageStored({ cursor: reply.cursor, arriving: more ? arrived : [], derivedAt }));
    dispatch(recordsReceived(reply.records.length));
  }
}
