import { Linking } from "react-native";
import { useSelector } from "react-redux";
import { useAskForAlerts } from "../../hooks/useAlerts";
import { selectUnlocked } from "../../storage/selectors";
import { Button, Notice } from "../ui";

const MISSED =
  "You get no warning before risky hours, no debrief reminder and no word of a new step. Everything else works.";

/** The banner for alerts that are due but cannot be sent. */
export function AlertsNotice() {
  const status = useSelector((state) => selectUnlocked(state) && state.alerts.status);
  const ask = useAskForAlerts();
  const notices = {
    undecided: { title: "Alerts are not on yet", label: "Turn on alerts", onPress: ask },
    denied: { title: "Notifications are off", label: "Open phone settings", onPress: () => Linking.openSettings() },
    failing: {
      title: "The phone did not take your alerts",
      text: "Some may not arrive. The app tries again each time you open it.",
    },
  };
  if (!notices[status]) return null;
  const { title, text = MISSED, label, onPress } = notices[status];
  return (
    <Notice tone="ochre" testID="alerts-banner" title={title} text={text}>
      {label ? <Button small kind="plain" label={label} testID="alerts-banner-action" onPress={onPress} /> : null}
    </Notice>
  );
}
