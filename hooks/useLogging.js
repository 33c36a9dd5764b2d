import { router } from "expo-router";
import { useCallback, useDeferredValue, useEffect, useState } from "react";
import { useDispatch, useStore } from "react-redux";
import { UNDO_MS } from "../constants/limits";
import { announce, feelTap } from "../services/feedback";
import { LOCKED, deleteUse, logUse } from "../storage/actions/logActions";
import { selectSummaries, selectTimeline } from "../storage/selectors";
import { formatAmount, formatQuantity } from "../utils/format/amounts";
import { totalOf } from "../utils/logs/summary";

function describeLogged(state, { quantity, unit, day }) {
  const used = formatAmount(totalOf(selectSummaries(state)[day], unit), unit);
  const limit = formatAmount(selectTimeline(state).current.dailyLimit, unit);
  return { text: `Logged ${formatQuantity(quantity, unit)}`, spoken: `${used} of ${limit} today` };
}

/** One-tap logging, and the toast that can undo the latest tap. */
export function useLogging() {
  const store = useStore();
  const dispatch = useDispatch();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    announce([toast.text, toast.spoken].join(". "));
    const timer = setTimeout(() => setToast(null), UNDO_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const log = useCallback(
    (quantity) => {
      const { log: saved, refused } = dispatch(logUse(quantity));
      if (refused === LOCKED) return router.push("/paywall");
      if (refused) return setToast({ text: refused });
      feelTap();
      setToast({ log: saved, ...describeLogged(store.getState(), saved) });
    },
    [dispatch, store],
  );

  function undo() {
    setToast(null);
    dispatch(deleteUse(toast.log));
  }

  // The ring is drawn first, and the toast in the frame after.
  const shown = useDeferredValue(toast);
  return { log, toast: toast && shown, undo };
}
