import { View } from "react-native";
import { themed } from "../../context/theme";
import { space } from "../../src/design";
import { formatQuantity } from "../../utils/format/amounts";
import { formatDay, formatDayRange } from "../../utils/format/dates";
import { Group, Text } from "../ui";

export function StepTable({ timeline: { plan, steps } }) {
  const styles = useStyles();
  return (
    <Group title="Your daily limits">
      {steps.map(({ index, dailyLimit, startDate, endDate }) => (
        <View key={index} accessible testID={`preview-step-${index}`} style={styles.row}>
          <Text tone="muted">
            {dailyLimit === 0 ? `From ${formatDay(startDate)}` : formatDayRange(startDate, endDate)}
          </Text>
          <Text variant="strong" tone={dailyLimit === 0 ? "sage" : "ink"}>
            {formatQuantity(dailyLimit, plan.unit)}
          </Text>
        </View>
      ))}
    </Group>
  );
}

const useStyles = themed(() => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
  },
}));
