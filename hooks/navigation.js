import { router, useNavigation } from "expo-router";

/** Back where there is somewhere to go back to. A screen opened by a link or an alert falls to Today. */
export const leaveScreen = () => (router.canGoBack() ? router.back() : router.replace("/"));

/** Opens Today with nothing behind it, so Back cannot return to a finished flow. */
export function goHome() {
  if (router.canDismiss()) router.dismissAll();
  router.replace("/");
}

/** `goHome` for the moment at which a plan arrives, when the screens behind may be closing by themselves. */
export function useFreshHome() {
  const navigation = useNavigation();
  // The navigator stores their closing after the render, which would undo a move made during it.
  return () => setTimeout(() => navigation.reset({ routes: [{ name: "(tabs)" }] }));
}
