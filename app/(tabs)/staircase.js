import { router } from "expo-router";
import { StepList } from "../../components/staircase";
import { Page, PageTitle } from "../../components/ui";
import { useToday } from "../../hooks/useToday";
import { describeQuitDate } from "../../utils/plan/standing";

export default function StaircaseScreen() {
  const { timeline, unlocked } = useToday();
  if (!timeline) return null;
  return (
    <Page
      inTabs
      ownScroll
      top={<PageTitle title="Staircase" subtitle={describeQuitDate(timeline)} />}
      testID="staircase"
    >
      <StepList
        timeline={timeline}
        locked={!unlocked}
        onOpen={({ index }) => router.push(unlocked ? `/step/${index}` : "/paywall")}
      />
    </Page>
  );
}
