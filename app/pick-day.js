import { router } from "expo-router";
import { useSelector } from "react-redux";
import { Sheet } from "../components/sheet";
import { Group, Row } from "../components/ui";
import { leaveScreen } from "../hooks/navigation";
import { useOpenDays } from "../hooks/useDayLog";
import { selectSummaries } from "../storage/selectors";
import { formatNearDay } from "../utils/format/dates";
import { listTotals } from "../utils/logs/dayTotal";

export default function PickDayScreen() {
  const { today, days } = useOpenDays();
  const summaries = useSelector(selectSummaries);
  return (
    <Sheet title="Choose a day" onClose={leaveScreen}>
      <Group>
        {days.map((day) => (
          <Row
            key={day}
            testID={`day-${day}`}
            label={formatNearDay(day, today)}
            value={listTotals(summaries[day])}
            onPress={() => router.dismissTo({ pathname: "/day-log", params: { day } })}
          />
        ))}
      </Group>
    </Sheet>
  );
}
