import { AppState } from "react-native";
import { standingOf } from "../storage/actions/settingsActions";
import { selectPlanDay, selectProfile, selectRecords, selectSummaries, selectUnlocked } from "../storage/selectors";
import { alertsChecked } from "../storage/slices/alertsSlice";
import { alertsAskedFor } from "../storage/slices/deviceSlice";
import { wantedAlerts } from "../utils/alerts/wantedAlerts";
import { createReconciler } from "./reconcile";

const needsAlerts = (state) => selectUnlocked(state) && selectProfile(state) !== null;

const alertsFor = (state) =>
  needsAlerts(state) ? wantedAlerts({ ...standingOf(state), summaries: selectSummaries(state), now: Date.now() }) : [];

// A tap of Log changes none of these. What logs can change is picked up when the app leaves the screen.
const inputsOf = (state) => [
  selectRecords(state),
  selectUnlocked(state),
  selectPlanDay(state),
  state.device.alertsAsked,
];

/** Keeps the pending alerts in line with the store: now, on leaving and returning, and on any change. */
export function keepAlerts({ store, notifier }) {
  const reconcile = createReconciler(notifier);
  let running = Promise.resolve();
  let queued = false;

  async function check() {
    queued = false;
    const permission = await notifier.getPermission();
    await reconcile(permission === "granted" ? alertsFor(store.getState()) : []);
    // Android lets an app ask a second time, but one refusal is an answer.
    return permission === "undecided" && store.getState().device.alertsAsked ? "denied" : permission;
  }

  function checkInTurn() {
    if (queued) return;
    queued = true;
    running = running
      .then(check)
      .catch(() => "failing")
      .then((status) => status !== store.getState().alerts.status && store.dispatch(alertsChecked(status)));
  }

  let inputs = inputsOf(store.getState());
  const unsubscribe = store.subscribe(() => {
    const previous = inputs;
    inputs = inputsOf(store.getState());
    if (inputs.some((input, index) => input !== previous[index])) checkInTurn();
  });
  const visibility = AppState.addEventListener("change", checkInTurn);
  checkInTurn();

  return () => {
    unsubscribe();
    visibility.remove();
  };
}

/** Shows the system's question, once, if there are alerts to send. It covers the screen, so Today never calls this. */
export const askForAlerts = (notifier) => async (dispatch, getState) => {
  if (getState().alerts.status !== "undecided" || !needsAlerts(getState())) return;
  // Whatever comes of it, the check that follows reads the outcome.
  await notifier.requestPermission().catch(() => {});
  dispatch(alertsAskedFor());
};
