import { View } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { formatNearDay } from "../../utils/format/dates";
import { Glyph, GlyphButton, Text, Touch } from "../ui";

/** A day between two arrows. An arrow without a handler is off; with `onPick` the day itself is a button. */
export function DayStepper({ day, today, onEarlier, onLater, onPick, testID }) {
  const styles = useStyles();
  const Middle = onPick ? Touch : View;
  return (
    <View style={styles.stepper}>
      <GlyphButton
        glyph="left"
        label="Day before"
        testID={`${testID}-earlier`}
        disabled={!onEarlier}
        onPress={onEarlier}
      />
      <Middle onPress={onPick} testID={testID} style={styles.day}>
        <Text variant="strong" centered aria-live="polite" style={styles.name}>
          {formatNearDay(day, today)}
        </Text>
        {onPick ? <Glyph name="down" size={14} tone="muted" /> : null}
      </Middle>
      <GlyphButton glyph="right" label="Day after" testID={`${testID}-later`} disabled={!onLater} onPress={onLater} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.xs,
    borderRadius: corner.control,
    backgroundColor: colors.card,
  },
  day: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.xs },
  name: { flexShrink: 1 },
}));
