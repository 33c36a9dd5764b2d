import { Redirect, useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";
import { Sheet } from "../../components/sheet";
import { Text } from "../../components/ui";
import { leaveScreen } from "../../hooks/navigation";
import { selectTimeline, selectUnlocked } from "../../storage/selectors";
import { describeLimit } from "../../utils/plan/standing";

export default function StepScreen() {
  const { index } = useLocalSearchParams();
  const timeline = useSelector(selectTimeline);
  if (!useSelector(selectUnlocked)) return <Redirect href="/paywall" />;
  const step = timeline.steps[index] ?? timeline.current;
  return (
    <Sheet testID="step-detail" title={`Step ${step.index + 1} of ${timeline.steps.length}`} onClose={leaveScreen}>
      <Text variant="title">{describeLimit(step.dailyLimit, timeline.plan.unit)}</Text>
    </Sheet>
  );
}
