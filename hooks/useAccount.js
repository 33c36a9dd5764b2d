import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useSelector } from "react-redux";
import { useServices } from "../context/services";
import { selectAccount, selectRefusedCount, selectSyncProblem, selectUnsentCount } from "../storage/accountSelectors";

/** Where sync stands. Settings stays mounted behind Today, and counts nothing while it is hidden. */
export function useSyncStatus() {
  const focused = useIsFocused();
  return {
    unsent: useSelector((state) => (focused ? selectUnsentCount(state) : 0)),
    refused: useSelector(selectRefusedCount),
    problem: useSelector(selectSyncProblem),
    expired: useSelector((state) => selectAccount(state).expired),
    joining: useSelector((state) => selectAccount(state).joining !== null),
  };
}

export function useAccount() {
  const { account, sync } = useServices();
  const email = useSelector((state) => selectAccount(state).email);
  const signedIn = useSelector((state) => selectAccount(state).signedIn);
  const [confirming, setConfirming] = useState(null);
  const [waiting, setWaiting] = useState(null);
  const [syncing, setSyncing] = useState(false);
  const [error, setError] = useState(null);

  async function leave(label, work, trouble) {
    setConfirming(null);
    setWaiting(label);
    await work().catch((cause) => setError(`${trouble} ${cause.message}`));
    setWaiting(null);
  }

  async function syncNow() {
    setSyncing(true);
    await sync.now();
    setSyncing(false);
  }

  return {
    email,
    signedIn,
    confirming,
    waiting,
    syncing,
    error,
    syncNow,
    /** `what` is "signOut", "remove" or null. */
    ask(what) {
      setError(null);
      setConfirming(what);
      if (what === "signOut") sync.now();
    },
    signOut: () => leave("Signing out", account.signOut, "Signing out did not finish."),
    remove: () => leave("Deleting", account.remove, "Nothing was deleted."),
  };
}
