import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../context/services";
import { purchase, restorePurchase } from "../services/billing/subscription";
import { selectShownTimeline, selectTimeline, selectUnlocked } from "../storage/selectors";
import { goHome } from "./navigation";
import { useAskForAlerts } from "./useAlerts";

const NOTHING_TO_RESTORE = "There is no running subscription to restore.";

export function usePaywall() {
  const { billing, flush } = useServices();
  const dispatch = useDispatch();
  const askForAlerts = useAskForAlerts();
  const quitDate = useSelector((state) => selectShownTimeline(state).quitDate);
  const lapsed = useSelector((state) => selectTimeline(state) !== null && !selectUnlocked(state));
  const [offerings, setOfferings] = useState(null);
  const [loads, setLoads] = useState(0);
  const [waiting, setWaiting] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    billing.getOfferings().then(setOfferings, () => setOfferings([]));
  }, [billing, loads]);

  async function unlock(label, action) {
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

  return {
    offerings,
    quitDate,
    lapsed,
    waiting,
    error,
    takesMoney: billing.takesMoney,
    reload: () => setLoads(loads + 1),
    buy: ({ productId }) => unlock("Starting your plan", purchase(billing, productId)),
    restore: () => unlock("Looking for your purchase", restorePurchase(billing)),
  };
}
