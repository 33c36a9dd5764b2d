import { View } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { formatDay, formatDayRange } from "../../utils/format/dates";
import { describeLimit } from "../../utils/plan/standing";
import { Glyph, Text, Touch } from "../ui";

const STATES = { done: "Done", current: "Now", upcoming: "Ahead" };

export function StepRow({ step, unit, share, locked, minHeight, onLayout, onPress }) {
  const styles = useStyles();
  const { index, state, dailyLimit, startDate, endDate, extensions } = step;
  const limit = describeLimit(dailyLimit, unit);
  const dates = dailyLimit === 0 ? `Quit date: ${formatDay(startDate)}` : formatDayRange(startDate, endDate);
  const marks = [state !== "upcoming" && STATES[state], extensions > 0 && "Extended"].filter(Boolean);
  return (
    <Touch
      testID={`step-row-${index}`}
      aria-label={[`Step ${index + 1}`, limit, dates, STATES[state], ...marks.slice(1)].join(", ")}
      onLayout={onLayout}
      onPress={onPress}
      style={[styles.row, state === "current" && styles.current, { minHeight }]}
    >
      <View style={styles.words}>
        <Text variant="section" tone={state === "done" ? "muted" : "ink"}>
          {limit}
        </Text>
        <Text variant="label" tone="muted">
          {[dates, ...marks].join(" · ")}
        </Text>
        {dailyLimit > 0 ? <View style={[styles.tread, styles[`${state}Tread`], { width: `${share * 100}%` }]} /> : null}
      </View>
      <Glyph name={locked ? "lock" : "right"} size={16} tone="faint" />
    </Touch>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, padding: space.md, borderRadius: corner.card },
  current: { backgroundColor: colors.card },
  words: { flex: 1 },
  tread: { height: 6, minWidth: 6, marginTop: space.sm, borderRadius: corner.round },
  doneTread: { backgroundColor: colors.sage },
  currentTread: { backgroundColor: colors.ink },
  upcomingTread: { backgroundColor: colors.hairline },
}));
