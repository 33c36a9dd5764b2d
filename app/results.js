import { router } from "expo-router";
import { SignInButton } from "../components/account";
import { ScoreGauge, ScoreParts, StairPicture, StepTable } from "../components/results";
import { Button, Page, Text } from "../components/ui";
import { SCORE_CAVEAT } from "../content/score";
import { useResults } from "../hooks/useResults";

export default function ResultsScreen() {
  const { timeline, score, points } = useResults();
  return (
    <Page
      title="Your staircase"
      footer={
        <>
          <Button testID="start-full-plan" label="Start full plan" onPress={() => router.push("/paywall")} />
          <SignInButton small kind="quiet" testID="save-and-sign-in" label="Save and sign in" />
        </>
      }
    >
      <ScoreGauge score={score} scoreTestID="results-score" />
      <StairPicture timeline={timeline} quitTestID="results-quit-date" />
      <StepTable timeline={timeline} />
      <ScoreParts points={points} />
      <Text variant="label" tone="faint">
        {SCORE_CAVEAT} Dates count from today, and are fixed on the day that you start.
      </Text>
      <Button
        kind="plain"
        label="Change my answers"
        testID="change-answers"
        onPress={() => router.replace("/questionnaire")}
      />
    </Page>
  );
}
