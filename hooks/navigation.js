import { router } from "expo-router";
import { useEffect, useState } from "react";

/** Back where there is somewhere to go back to. A screen opened by a link or an alert falls to Today. */
export const leaveScreen = () => (router.canGoBack() ? router.back() : router.replace("/"));

/** Opens Today with nothing behind it, so Back cannot return to a finished flow. */
export function goHome() {
  if (router.canDismiss()) router.dismissAll();
  router.replace("/");
}

/** `goHome` for the moment at which a plan arrives, when the screens behind may be closing by themselves. */
export function useFreshHome() {
  const [due, setDue] = useState(false);
  useEffect(() => {
    // The router learns which have closed only after the render.
    const timer = due ? setTimeout(goHome) : undefined;
    return () => clearTimeout(timer);
  }, [due]);
  return () => setDue(true);
}
