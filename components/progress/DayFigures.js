import { formatMoney, formatQuantity } from "../../utils/format/amounts";
import { formatDuration } from "../../utils/format/dates";
import { isKnown } from "../../utils/progress/debriefs";
import { MINUTE_MS } from "../../utils/time/days";
import { Group, Row } from "../ui";

export function DayFigures({ row, debrief, kept }) {
  const known = (text) => (isKnown(row) ? text : "Not known");
  return (
    <Group>
      <Row label="Used" value={known(formatQuantity(debrief.used, row.unit))} testID="debrief-used" />
      <Row label="Limit" value={formatQuantity(debrief.limit, row.unit)} />
      <Row label="Longest gap" value={known(formatDuration(debrief.longestGapMin * MINUTE_MS))} />
      <Row label="Into the jar" value={formatMoney(kept.amount, kept.currency)} />
    </Group>
  );
}
