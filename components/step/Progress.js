import { StyleSheet } from "react-native";
import { space } from "../../src/design";
import { formatDayRange } from "../../utils/format/dates";
import { Card, Notice, Text } from "../ui";
import { RoundChart } from "./RoundChart";
import { Chapter } from "./Chapter";

const ROUNDS_SHOWN = 3;

export function Progress({ ref, step, unit, rounds, summary }) {
  const labelled = rounds.map((days, place) => {
    const dates = formatDayRange(days[0].day, days.at(-1).day);
    return { days, label: rounds.length > 1 ? `Round ${place + 1} · ${dates}` : dates };
  });
  return (
    <Chapter ref={ref} title={step.state === "done" ? "How it went" : "How it is going"} testID="step-progress">
      <Notice
        accessible
        tone={summary.kind === "extends" ? "ochre" : undefined}
        title={summary.headline}
        text={summary.text}
        testID="step-outlook"
      />
      {labelled
        .slice(-ROUNDS_SHOWN)
        .reverse()
        .map((round) => (
          <Card key={round.label} style={styles.chart}>
            <RoundChart {...round} limit={step.dailyLimit} unit={unit} />
          </Card>
        ))}
    </Chapter>
  );
}

export function SecondRound({ round, advice: [tactic, ...reassurance] }) {
  return (
    <Card tone="ochre" style={styles.advice} testID="second-round">
      <Text variant="section" heading={2}>
        Round {round}: what to change
      </Text>
      <Text>{tactic}</Text>
      {reassurance.map((text) => (
        <Text key={text} tone="muted">
          {text}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: space.md, paddingBottom: space.sm },
  advice: { gap: space.sm },
});
