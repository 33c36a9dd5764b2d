import { View } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { formatAmount, formatCount, formatQuantity } from "../../utils/format/amounts";
import { formatDay } from "../../utils/format/dates";
import { daysBetween } from "../../utils/time/days";
import { Card, Text } from "../ui";

const TALLEST = 112;
const LABEL_WIDTH = 44;
// About how many characters of labels fit across the narrowest phone.
const CHARACTERS_ACROSS = 34;

/** The quit date over the staircase, drawn from left to right. Labels thin out as the steps grow many. */
export function StairPicture({ timeline: { plan, steps, quitDate, day }, quitTestID }) {
  const styles = useStyles();
  const top = steps[0].dailyLimit;
  const labels = steps.map((step) => formatAmount(step.dailyLimit, plan.unit));
  const every = Math.ceil((steps.length * (Math.max(...labels.map((label) => label.length)) + 1)) / CHARACTERS_ACROSS);
  const isLabelled = (index) => index % every === 0 && index <= steps.length - 1 - every;
  const daysToGo = daysBetween(day, quitDate);
  return (
    <Card>
      <Text variant="capitals" tone="faint" heading={2}>
        Your quit date
      </Text>
      <Text variant="title" testID={quitTestID}>
        {formatDay(quitDate, "full")}
      </Text>
      <Text tone="muted">
        {daysToGo > 0 ? `In ${formatCount(daysToGo, "day")}, from` : "From"} {formatQuantity(top, plan.unit)} a day to
        none.
      </Text>
      <View
        accessible
        role="img"
        aria-label={`Daily limits, step by step: ${labels.join(", ")}`}
        style={[styles.stairs, steps.length > 12 && styles.tight]}
      >
        {steps.map(({ index, dailyLimit }) => (
          <View key={index} style={styles.column}>
            {isLabelled(index) || dailyLimit === 0 ? (
              <Text
                variant="caption"
                tone={dailyLimit === 0 ? "sage" : "muted"}
                centered
                maxFontSizeMultiplier={1.2}
                style={styles.limit}
              >
                {labels[index]}
              </Text>
            ) : null}
            <View style={[styles.bar, dailyLimit === 0 && styles.zero, { height: 4 + (dailyLimit / top) * TALLEST }]} />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.ends}>
        <Text variant="caption" tone="faint">
          {formatDay(plan.startDate)}
        </Text>
        <Text variant="caption" tone="sage">
          {formatDay(quitDate)}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = themed((colors) => ({
  stairs: { flexDirection: "row", alignItems: "flex-end", gap: 3, marginTop: space.sm },
  tight: { gap: 2 },
  column: { flex: 1, minWidth: 0, alignItems: "center" },
  limit: { width: LABEL_WIDTH, maxWidth: LABEL_WIDTH, marginBottom: 2 },
  bar: { alignSelf: "stretch", borderRadius: corner.control / 4, backgroundColor: colors.ink },
  zero: { backgroundColor: colors.sage },
  ends: { flexDirection: "row", justifyContent: "space-between" },
}));
