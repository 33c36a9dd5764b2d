import { View } from "react-native";
import { themed } from "../../context/theme";
import { space } from "../../src/design";
import { formatAmount, formatQuantity } from "../../utils/format/amounts";
import { formatDay } from "../../utils/format/dates";
import { Glyph, Text } from "../ui";

const PLOT_HEIGHT = 72;

const spoken = (used) => ({
  within: `${used}, within the limit`,
  over: `${used}, over the limit`,
  today: `${used} so far`,
  unlogged: "nothing logged",
  ahead: "still to come",
});

function Outcome({ status }) {
  if (status === "within") return <Glyph name="check" size={17} tone="sage" />;
  return (
    <Text variant="caption" tone={status === "over" ? "ochre" : "muted"}>
      {{ over: "over", today: "now" }[status] ?? " "}
    </Text>
  );
}

/** One round's days as bars against the limit's line. */
export function RoundChart({ label, days, limit, unit }) {
  const styles = useStyles();
  const top = Math.max(limit, ...days.map(({ used }) => used));
  const heightOf = (amount) => amount && (PLOT_HEIGHT * amount) / top;
  return (
    <View style={styles.chart}>
      <View style={styles.heading}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <View style={styles.key}>
          <View style={styles.keyLine} />
          <Text variant="caption" tone="muted">
            Limit {formatAmount(limit, unit)}
          </Text>
        </View>
      </View>
      <View style={styles.days}>
        {days.map(({ day, used, status }) => (
          <View
            key={day}
            accessible
            role="img"
            aria-label={`${formatDay(day, "long")}: ${spoken(formatQuantity(used, unit))[status]}`}
            style={styles.day}
          >
            <View style={[styles.plot, { height: heightOf(top) }]}>
              <View style={[styles.bar, styles[status], { height: heightOf(used) }]} />
              <View style={[styles.limit, { bottom: heightOf(limit) }]} />
            </View>
            <Text variant="label" tone={status === "over" ? "ochre" : "ink"}>
              {["ahead", "unlogged"].includes(status) ? "–" : formatAmount(used, unit)}
            </Text>
            <Text variant="caption" tone="faint">
              {formatDay(day, "weekdayShort")}
            </Text>
            <Outcome status={status} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  chart: { gap: space.md },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  key: { flexDirection: "row", alignItems: "center", gap: space.xs + 2 },
  keyLine: { width: 14, height: 1, backgroundColor: colors.outline },
  days: { flexDirection: "row" },
  day: { flex: 1, alignItems: "center" },
  plot: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "flex-end",
    minHeight: space.xs,
    marginBottom: space.xs,
  },
  bar: { width: "50%", maxWidth: 28, minHeight: 3, borderRadius: 3, backgroundColor: colors.hairline },
  within: { backgroundColor: colors.sage },
  over: { backgroundColor: colors.ochre },
  today: { backgroundColor: colors.ink },
  limit: { position: "absolute", left: 0, right: 0, height: 1, backgroundColor: colors.outline },
}));
