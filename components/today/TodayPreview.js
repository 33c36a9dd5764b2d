import { router } from "expo-router";
import { ScoreGauge, StairPicture } from "../results";
import { Button, PageTitle } from "../ui";

/** What is free, for someone without a running subscription. */
export function TodayPreview({ timeline, started }) {
  return (
    <>
      <PageTitle
        title="Today"
        subtitle={
          started
            ? "Your subscription has ended, so logging is locked. Your plan and logs are all kept."
            : "Your staircase is ready. Logging comes with the full plan."
        }
      />
      <StairPicture timeline={timeline} />
      <ScoreGauge score={timeline.plan.nicScore} />
      {started ? null : <Button kind="plain" label="See my results" onPress={() => router.push("/results")} />}
    </>
  );
}
