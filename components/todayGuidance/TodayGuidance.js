import { useTodayGuidance } from "../../hooks/useTodayGuidance";
import { Card, Text } from "../ui";
import { NextStepCard } from "./NextStepCard";

/** Most urgent first: the plan for this hour, the step ahead, then the tip. */
export function TodayGuidance() {
  const { tip, ifThen, nextStep } = useTodayGuidance();
  return (
    <>
      {ifThen ? (
        <Card accessible tone="ochre" testID="if-then-now">
          <Text variant="capitals" tone="ochre">
            Your plan for now
          </Text>
          <Text tone="muted">{ifThen.when}:</Text>
          <Text variant="section">{ifThen.text}</Text>
        </Card>
      ) : null}
      {nextStep ? <NextStepCard {...nextStep} /> : null}
      <Card accessible>
        <Text variant="capitals" tone="faint">
          Today’s tip
        </Text>
        <Text testID="daily-tip">{tip}</Text>
      </Card>
    </>
  );
}
