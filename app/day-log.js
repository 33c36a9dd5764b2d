import { router } from "expo-router";
import { DayStepper, EntryList } from "../components/dayLog";
import { StorageNotice } from "../components/shell";
import { Button, Figures, Page, PageBar, Text } from "../components/ui";
import { UNITS } from "../constants/products";
import { leaveScreen } from "../hooks/navigation";
import { useDayLog } from "../hooks/useDayLog";

export default function DayLogScreen() {
  const { today, day, logs, total, longestGap, showEarlier, showLater } = useDayLog();
  const open = (pathname) => () => router.push({ pathname, params: { day } });
  const header = (
    <>
      <StorageNotice />
      <DayStepper
        testID="day-switcher"
        day={day}
        today={today}
        onEarlier={showEarlier}
        onLater={showLater}
        onPick={open("/pick-day")}
      />
      <Figures
        items={[
          { label: UNITS[total.unit].many, value: total.text, testID: "day-total" },
          { label: "longest gap", value: longestGap, testID: "day-longest-gap" },
        ]}
      />
    </>
  );
  return (
    <Page
      ownScroll
      testID="day-log"
      top={
        <PageBar testID="day-log-back" onPress={leaveScreen}>
          <Text variant="title" heading={1}>
            Day log
          </Text>
        </PageBar>
      }
      footer={<Button glyph="plus" label="Add missed" testID="add-missed" onPress={open("/entry")} />}
    >
      <EntryList logs={logs} header={header} />
    </Page>
  );
}
