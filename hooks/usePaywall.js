import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../context/services";
import { purchase, restorePurchase } from "../services/billing/subscription";
import { selectJoined } from "../storage/accountSelectors";
import { selectShownTimeline, selectTimeline, selectUnlocked } from "../storage/selectors";
import { useFreshHome } from "./navigation";
import { useAskForAlerts } from "./useAlerts";

const NOTHING_TO_RESTORE = "There is no running subscription to restore.";

export function usePaywall() {
  const { store, billing, flush } = useServices();
  const dispatch = useDispatch();
  const askForAlerts = useAskForAlerts();
  const goHome = useFreshHome();
  const quitDate = useSelector((state) => selectShownTimeline(state)?.quitDate);
  const lapsed = useSelector((state) => selectTimeline(state) !== null && !selectUnlocked(state));
  const [offerings, setOfferings] = useState(null);
  const [loads, setLoads] = useState(0);
  const [waiting, setWaiting] = useState(null);
  const [error, setError] = useState(null);
  const chosen = useRef(null);
  const focused = useIsFocused();

  useEffect(() => {
    billing.getOfferings().then(setOfferings, () => setOfferings([]));
  }, [billing, loads]);

  async function unlock(label, action) {
    if (waiting) return;
    setError(null);
    setWaiting(label);
    try {
      if (!(await dispatch(action))) return setError(NOTHING_TO_RESTORE);
      await flush();
      await askForAlerts();
      goHome();
    } catch (cause) {
      setError(`That did not go through. ${cause.message}`);
    } finally {
      setWaiting(null);
    }
  }

  const startPurchase = ({ productId }) => unlock("Starting your plan", purchase(billing, productId));

  function buy(offering) {
    if (selectJoined(store.getState())) return startPurchase(offering);
    chosen.current = offering;
    router.push("/sign-in?for=purchase");
  }

  // Back from Sign-in, the purchase carries on, unless there is a subscription: nobody is sold a second one.
  const carryOn = useEffectEvent(() => {
    const offering = chosen.current;
    chosen.current = null;
    if (selectUnlocked(store.getState())) goHome();
    else if (offering && selectJoined(store.getState())) startPurchase(offering);
  });
  useEffect(() => {
    if (focused) carryOn();
  }, [focused]);

  return {
    offerings,
    quitDate,
    lapsed,
    waiting,
    error,
    takesMoney: billing.takesMoney,
    reload: () => setLoads(loads + 1),
    buy,
    restore: () => unlock("Looking for your purchase", restorePurchase(billing)),
  };
}
