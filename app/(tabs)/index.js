import { ComingBack } from "../../components/comingBack";
import { PlanKeptNotice } from "../../components/account";
import { StorageNotice } from "../../components/shell";
import { ExtensionNews, Gaps, LogDock, Purpose, Ring, TodayHeader, TodayPreview } from "../../components/today";
import { TodayGuidance } from "../../components/todayGuidance";
import { Page, PageScroll } from "../../components/ui";
import { useToday } from "../../hooks/useToday";

export default function TodayScreen() {
  const { today, timeline, unlocked, started, motivation } = useToday();
  if (!timeline) return null;
  const { unit } = timeline.plan;
  return (
    <Page inTabs ownScroll testID="today">
      <PageScroll first compact>
        <StorageNotice />
        <PlanKeptNotice />
        {unlocked ? (
          <>
            <TodayHeader timeline={timeline} />
            <Ring today={today} limit={timeline.current.dailyLimit} unit={unit} />
            <ComingBack />
            <Gaps today={today} />
            <Purpose motivation={motivation} timeline={timeline} />
            <ExtensionNews timeline={timeline} />
            <TodayGuidance />
          </>
        ) : (
          <TodayPreview timeline={timeline} started={started} />
        )}
      </PageScroll>
      <LogDock unit={unit} unlocked={unlocked} />
    </Page>
  );
}
