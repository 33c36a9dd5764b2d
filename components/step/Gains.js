import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { formatCount, formatMoney, formatQuantity } from "../../utils/format/amounts";
import { Card, Text } from "../ui";
import { Chapter } from "./Chapter";

function Gain({ label, gain: { avoided, money }, unit, testID }) {
  const kept = money.filter(({ amount }) => amount > 0).map(({ amount, currency }) => formatMoney(amount, currency));
  return (
    <Card accessible style={styles.gain} testID={testID}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {kept.length > 0 ? (
        <Text variant="figure" tone="sage">
          {kept.join(" + ")} kept
        </Text>
      ) : null}
      <Text variant={kept.length > 0 ? "label" : "strong"}>{formatQuantity(avoided, unit)} avoided</Text>
    </Card>
  );
}

export function Gains({ step, byEnd, projected, unloggedDays, unit }) {
  const notes = [
    "Compared with the amount that you started from.",
    projected && "Today and later days are counted at the limit.",
    unloggedDays > 0 && `${formatCount(unloggedDays, "day")} with nothing logged counted as none used.`,
  ];
  return (
    <Chapter title={projected ? "What you gain" : "What you gained"}>
      {byEnd.avoided > 0 ? (
        <>
          <View style={styles.gains}>
            <Gain label="In this step" gain={step} unit={unit} testID="gain-step" />
            <Gain label="In all, by its end" gain={byEnd} unit={unit} testID="gain-total" />
          </View>
          <Text variant="caption" tone="faint">
            {notes.filter(Boolean).join(" ")}
          </Text>
        </>
      ) : (
        <Text tone="muted">
          Nothing to count yet. Savings begin on the first day that you use less than you started from.
        </Text>
      )}
    </Chapter>
  );
}

const styles = StyleSheet.create({
  gains: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  gain: { flexGrow: 1, flexBasis: 160 },
});
