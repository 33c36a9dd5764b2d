import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { selectAccount, selectUnsentCount } from "../../storage/accountSelectors";
import { selectRecords, selectSummaries, selectToday } from "../../storage/selectors";

// Long enough for the first screen to be drawn, and for a run of taps to share a push.
const QUIET_MS = 2000;

const WATCHED = [selectRecords, selectSummaries, selectToday, (state) => selectAccount(state).pullAgain];

/** Syncs on start, on return, on reconnect and shortly after a change. Returns a function that stops it. */
export function keepSynced({ store, sync }) {
  let seen = store.getState();
  let syncedOn = null;
  let timer = setTimeout(syncIfDue, selectAccount(seen).joining ? 0 : QUIET_MS);

  // Sync's own writes restart the timer too, and then there is nothing to do.
  function syncIfDue() {
    const state = store.getState();
    const due = syncedOn !== selectToday(state) || selectAccount(state).pullAgain || selectUnsentCount(state) > 0;
    syncedOn = selectToday(state);
    if (due && !sync.isBackingOff()) sync.now();
  }

  const unsubscribe = store.subscribe(() => {
    const before = seen;
    seen = store.getState();
    const { userId } = selectAccount(before);
    // Another tab has signed in or out.
    if (userId && userId !== selectAccount(seen).userId) sync.callOff();
    if (WATCHED.every((select) => select(before) === select(seen))) return;
    clearTimeout(timer);
    timer = setTimeout(syncIfDue, QUIET_MS);
  });
  // People log and put the phone away at once, and timers do not run in a pocket.
  const visibility = AppState.addEventListener("change", (state) => (state === "active" ? sync.now() : syncIfDue()));
  const network = addNetworkStateListener(({ isConnected }) => isConnected && sync.now());

  return () => {
    clearTimeout(timer);
    unsubscribe();
    [visibility, network].forEach((listener) => listener.remove());
    sync.stop();
  };
}
