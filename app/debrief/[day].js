import { Redirect, router } from "expo-router";
import { DayFigures } from "../../components/progress";
import { Button, Page, PageBar, Text } from "../../components/ui";
import { leaveScreen } from "../../hooks/navigation";
import { useDebrief } from "../../hooks/useProgress";
import { formatDay } from "../../utils/format/dates";

export default function DebriefScreen() {
  const found = useDebrief();
  if (!found) return <Redirect href="/progress" />;
  const { row, today, debrief, kept, editable } = found;
  const openLog = () => router.push({ pathname: "/day-log", params: { day: row.day } });
  return (
    <Page
      testID="debrief"
      title={formatDay(row.day, "long")}
      subtitle={row.day === today ? "Your debrief so far" : "Your debrief"}
      top={<PageBar testID="debrief-back" onPress={leaveScreen} />}
      footer={
        editable && (
          <Button kind="plain" glyph="list" label="Open the day log" testID="debrief-day-log" onPress={openLog} />
        )
      }
    >
      <Text variant="section">{debrief.note}</Text>
      <DayFigures row={row} debrief={debrief} kept={kept} />
    </Page>
  );
}
