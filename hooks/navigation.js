import { router } from "expo-router";

/** Back where there is somewhere to go back to. A screen opened by a link or an alert falls to Today. */
export const leaveScreen = () => (router.canGoBack() ? router.back() : router.replace("/"));

/** Opens Today with nothing behind it, so Back cannot return to a finished flow. */
export function goHome() {
  if (router.canDismiss()) router.dismissAll();
  router.replace("/");
}
