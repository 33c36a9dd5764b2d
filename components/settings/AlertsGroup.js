import { useSelector } from "react-redux";
import { selectUnlocked } from "../../storage/selectors";
import { formatBlock, formatClock } from "../../utils/format/dates";
import { readTime } from "../../utils/input/readTime";
import { riskyBlocks } from "../../utils/time/riskyBlocks";
import { Group, Text } from "../ui";
import { SettingRow } from "./SettingRow";

function selectNote(state) {
  if (state.alerts.status === "unavailable") return "Alerts need the phone app. A browser cannot send them.";
  return selectUnlocked(state)
    ? "A new step is also announced on its first morning."
    : "Alerts come with the full plan.";
}

export function AlertsGroup({ settings: { riskyHours, alertLeadMin, debriefTime } }) {
  const note = (
    <Text variant="label" tone="muted" testID="alerts-note">
      {useSelector(selectNote)}
    </Text>
  );
  return (
    <Group title="Alerts" footer={note}>
      <SettingRow
        form="risky-hours"
        label="Risky hours"
        detail={riskyBlocks(riskyHours).map(formatBlock).join(", ") || "None chosen"}
      />
      <SettingRow form="lead-time" label="Lead time" value={`${alertLeadMin} min`} />
      <SettingRow form="debrief-time" label="Debrief time" value={formatClock(readTime(debriefTime).value)} />
    </Group>
  );
}
