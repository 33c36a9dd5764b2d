import { formatBlock, formatClock } from "../../utils/format/dates";
import { readTime } from "../../utils/input/readTime";
import { riskyBlocks } from "../../utils/time/riskyBlocks";
import { Group } from "../ui";
import { SettingRow } from "./SettingRow";

export function AlertsGroup({ settings: { riskyHours, alertLeadMin, debriefTime } }) {
  return (
    <Group title="Alerts">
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
