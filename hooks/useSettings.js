import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../context/services";
import { endSubscription, restorePurchase } from "../services/billing/subscription";
import { exportRecords } from "../services/export/exportRecords";
import { settingsOf } from "../storage/actions/settingsActions";
import {
  selectEntitlement,
  selectNow,
  selectProfile,
  selectRecords,
  selectTimeline,
  selectToday,
} from "../storage/selectors";
import { isEntitled } from "../utils/records/entitlement";

/** Null for the moment between the device being erased and the screen closing. */
export function useSettings() {
  const profile = useSelector(selectProfile);
  const timeline = useSelector(selectTimeline);
  const records = useSelector(selectRecords);
  const today = useSelector(selectToday);
  return profile && settingsOf(profile, timeline, records, today);
}

/** Runs one slow job at a time. A job resolves to the words that report it. */
function useJob() {
  const [job, setJob] = useState({});
  async function run(name, work, trouble) {
    if (job.running) return;
    setJob({ running: name });
    try {
      setJob({ report: await work() });
    } catch (cause) {
      setJob({ error: `${trouble} ${cause.message}` });
    }
  }
  return { ...job, run };
}

export function useSubscription() {
  const { billing } = useServices();
  const dispatch = useDispatch();
  const entitlement = useSelector(selectEntitlement);
  const active = useSelector((state) => isEntitled(selectEntitlement(state), selectNow(state)));
  const [confirming, setConfirming] = useState(false);
  const { run, ...job } = useJob();

  const restore = async () =>
    (await dispatch(restorePurchase(billing)))
      ? "Your subscription is restored."
      : "There is no running subscription to restore.";

  async function cancel() {
    setConfirming(false);
    await dispatch(endSubscription(billing));
    return "Your subscription has ended. Your plan and logs are all kept.";
  }

  return {
    ...job,
    entitlement,
    active,
    confirming,
    setConfirming,
    restore: () => run("restore", restore, "That did not go through."),
    cancel: () => run("cancel", cancel, "That did not go through."),
  };
}

export function useExport() {
  const services = useServices();
  const { run, ...job } = useJob();
  const work = async () => `The file holds ${await exportRecords(services)} records.`;
  return { ...job, start: () => run("export", work, "The file could not be made.") };
}
