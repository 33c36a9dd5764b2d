import { router } from "expo-router";
import { StepList } from "../../components/staircase";
import { Card, Page, PageTitle, Text } from "../../components/ui";
import { useToday } from "../../hooks/useToday";
import { describeExtension, describeQuitDate } from "../../utils/plan/standing";

export default function StaircaseScreen() {
  const { timeline, unlocked } = useToday();
  if (!timeline) return null;
  const { current } = timeline;
  const top = (
    <>
      <PageTitle title="Staircase" subtitle={describeQuitDate(timeline)} />
      {current.state === "current" && current.extensions > 0 ? (
        <Card tone="ochre" testID="extension-note">
          <Text variant="label">{describeExtension(current)}</Text>
        </Card>
      ) : null}
    </>
  );
  return (
    <Page inTabs ownScroll top={top} testID="staircase">
      <StepList
        timeline={timeline}
        locked={!unlocked}
        onOpen={({ index }) => router.push(unlocked ? `/step/${index}` : "/paywall")}
      />
    </Page>
  );
}
