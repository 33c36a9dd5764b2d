import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { describeLimit, describePlace } from "../../utils/plan/standing";
import { Button, Glyph, Text, Touch } from "../ui";

export function TodayHeader({ timeline }) {
  const { current, plan } = timeline;
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text variant="title" heading={1}>
          Today
        </Text>
        <Button
          small
          kind="quiet"
          glyph="list"
          label="Day log"
          testID="open-day-log"
          onPress={() => router.push("/day-log")}
          style={styles.dayLog}
        />
      </View>
      <Touch
        testID="step-line"
        accessibilityHint="Opens this step"
        onPress={() => router.push(`/step/${current.index}`)}
        style={styles.stepLine}
      >
        <Text tone="muted" style={styles.stepText}>
          {describePlace(timeline)} · {describeLimit(current.dailyLimit, plan.unit)}
        </Text>
        <Glyph name="right" size={14} tone="muted" />
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -space.xs, marginBottom: -space.md },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    zIndex: 1,
  },
  dayLog: { marginRight: -space.lg },
  stepLine: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: space.xs,
    marginTop: -space.md,
    maxWidth: "100%",
  },
  stepText: { flexShrink: 1 },
});
