import { router } from "expo-router";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { useServices } from "../context/services";
import { askForAlerts } from "../notifications/keepAlerts";
import { routeOfAlert } from "../utils/alerts/wantedAlerts";

export function useAskForAlerts() {
  const { notifier } = useServices();
  const dispatch = useDispatch();
  return () => dispatch(askForAlerts(notifier));
}

/** Opens the screen of a tapped alert, including the one that launched the app. */
export function useAlertTaps() {
  const { notifier } = useServices();
  useEffect(
    () =>
      notifier.onOpen((alert) => {
        const route = routeOfAlert(alert);
        if (route === "/" && router.canDismiss()) router.dismissAll();
        router.navigate(route);
      }),
    [notifier],
  );
}
