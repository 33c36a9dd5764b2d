import { View } from "react-native";
import { UNITS } from "../../constants/products";
import { themed } from "../../context/theme";
import { space } from "../../src/design";
import { formatHour } from "../../utils/format/dates";
import { hoursIn } from "../../utils/guidance/activeHours";
import { blockHolds } from "../../utils/time/riskyBlocks";
import { Text } from "../ui";

const PLOT_HEIGHT = 112;
const LABELLED_PLACES = [3, 9, 15, 21];

function Key({ label, style }) {
  const styles = useStyles();
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, style]} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** The limit hour by hour, over the usual pattern. The axis starts just before the active hours, so a night is never split. */
export function DayPicture({ day: { active, usual, planned, riskyHours, inWords }, estimated, unit }) {
  const styles = useStyles();
  const hours = hoursIn({
    startHour: active.startHour + 24 - Math.min(3, Math.floor((24 - active.length) / 2)),
    length: 24,
  });
  const highest = Math.max(...usual, ...planned);
  const counted = UNITS[unit].grain === 1;
  const roundTo = highest > 10 ? 10 : 1;
  const top = counted ? Math.ceil(highest / roundTo) * roundTo : highest * 1.15;
  const heightOf = (amount) => ({ height: (PLOT_HEIGHT * amount) / top });
  return (
    <View
      accessible
      role="img"
      aria-label={`Your day, hour by hour. ${inWords}`}
      testID="day-picture"
      style={styles.picture}
    >
      <View style={styles.scale}>
        <Text variant="label" tone="muted">
          {counted
            ? `${UNITS[unit].many.replace(/^./, (initial) => initial.toUpperCase())} in each hour`
            : "Your pace through the day"}
        </Text>
        {counted ? (
          <Text variant="caption" tone="faint">
            {top}
          </Text>
        ) : null}
      </View>
      <View style={styles.plot}>
        {hours.map((hour) => (
          <View key={hour} style={[styles.hour, riskyHours.includes(hour) && styles.risky]}>
            {usual[hour] > 0 ? <View style={[styles.usual, heightOf(usual[hour])]} /> : null}
            {planned[hour] > 0 ? <View style={[styles.planned, heightOf(planned[hour])]} /> : null}
          </View>
        ))}
      </View>
      <View style={styles.strip}>
        {hours.map((hour) => (
          <View
            key={hour}
            style={[
              styles.stripHour,
              blockHolds(active, hour) && styles.awake,
              riskyHours.includes(hour) && styles.riskyMark,
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {LABELLED_PLACES.map((place) => (
          <View key={place} style={styles.tick}>
            <View style={styles.tickMark} />
            <Text variant="caption" tone="faint" centered>
              {formatHour(hours[place])}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.keys}>
        {planned.some(Boolean) ? <Key label="This limit" style={styles.plannedKey} /> : null}
        <Key label={estimated ? "Usual, estimated" : "Your usual"} style={styles.usualKey} />
        {riskyHours.length > 0 ? <Key label="Risky hours" style={[styles.riskyMark, styles.riskyKey]} /> : null}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => {
  // See-through, so that the wash of a risky hour shows behind it.
  const usual = { backgroundColor: `${colors.outline}40`, borderTopWidth: 1.5, borderColor: colors.outline };
  return {
    picture: { gap: 2 },
    scale: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-between", marginBottom: 2 },
    plot: { flexDirection: "row", height: PLOT_HEIGHT + 1, borderTopWidth: 1, borderColor: colors.hairline },
    hour: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
    risky: { backgroundColor: colors.ochreWash },
    usual: { ...usual, position: "absolute", left: 0, right: 0, bottom: 0 },
    planned: { width: "48%", borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: colors.ink },
    strip: { flexDirection: "row", height: 4 },
    stripHour: { flex: 1, height: 1, backgroundColor: colors.hairline },
    awake: { backgroundColor: colors.outline },
    riskyMark: { height: 4, backgroundColor: colors.ochre },
    axis: { flexDirection: "row" },
    tick: { flex: 1, alignItems: "center" },
    tickMark: { width: 1, height: 4, backgroundColor: colors.outline },
    keys: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md, rowGap: space.xs, marginTop: space.sm },
    key: { flexDirection: "row", alignItems: "center", gap: space.xs + 1 },
    swatch: { width: 12, height: 12 },
    plannedKey: { width: 6, borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: colors.ink },
    usualKey: usual,
    riskyKey: { width: 12 },
  };
});
