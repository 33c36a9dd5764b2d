import { useController } from "react-hook-form";
import { View, useWindowDimensions } from "react-native";
import { themed } from "../../context/theme";
import { feelChoice } from "../../services/feedback";
import { corner, space } from "../../src/design";
import { formatBlock, formatHour } from "../../utils/format/dates";
import { range } from "../../utils/numbers";
import { riskyBlocks } from "../../utils/time/riskyBlocks";
import { Text, Touch } from "../ui";

/** The 24 hours as cells to switch on, bound to a react-hook-form field, with the chosen blocks in words. */
export function HourGrid({ control, name }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { field } = useController({ control, name });
  const toggle = (hour) => {
    feelChoice();
    field.onChange(field.value.includes(hour) ? field.value.filter((other) => other !== hour) : [...field.value, hour]);
  };
  return (
    <View style={styles.block}>
      <View role="group" aria-label="Risky hours" style={styles.grid}>
        {range(24).map((hour) => {
          const chosen = field.value.includes(hour);
          return (
            <Touch
              key={hour}
              role="checkbox"
              aria-checked={chosen}
              testID={`hour-${hour}`}
              onPress={() => toggle(hour)}
              style={[styles.cell, fontScale > 1.4 && styles.wideCell, chosen && styles.chosen]}
            >
              <Text variant={chosen ? "strong" : "body"} tone={chosen ? "onInk" : "ink"} centered>
                {formatHour(hour)}
              </Text>
            </Touch>
          );
        })}
      </View>
      <Text variant="label" tone="muted" aria-live="polite">
        {riskyBlocks(field.value).map(formatBlock).join(", ") || "None chosen, which is fine too."}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  block: { gap: space.md },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.xs + 2 },
  cell: {
    flexBasis: "22%",
    flexGrow: 1,
    justifyContent: "center",
    borderRadius: corner.control,
    backgroundColor: colors.card,
  },
  wideCell: { flexBasis: "45%" },
  chosen: { backgroundColor: colors.ink },
}));
