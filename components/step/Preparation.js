import { View } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { Glyph, Group, Notice, Text, Touch } from "../ui";
import { Chapter } from "./Chapter";

export function Preparation({ ref, checklist, ticked, pledge, supplies, caution, onToggle }) {
  const styles = useStyles();
  const count = (
    <Text
      variant="label"
      tone={ticked === checklist.length ? "sage" : "muted"}
      aria-live="polite"
      testID="ticked-count"
    >
      {ticked} of {checklist.length} done
    </Text>
  );
  return (
    <Chapter ref={ref} title="How to prepare" aside={count}>
      <Group>
        {checklist.map((action, place) => (
          <Touch
            key={action.id}
            role="checkbox"
            aria-checked={action.done}
            testID={`action-${place}`}
            onPress={() => onToggle(action)}
            style={styles.action}
          >
            <View style={[styles.box, action.done && styles.ticked]}>
              {action.done ? <Glyph name="check" size={18} tone="onInk" /> : null}
            </View>
            <Text tone={action.done ? "faint" : "ink"} style={styles.words}>
              {action.text}
            </Text>
          </Touch>
        ))}
      </Group>
      {pledge ? <Text testID="step-pledge">{pledge}</Text> : null}
      {supplies ? (
        <Group title="How much to buy">
          <Notice accessible title={supplies.headline} text={supplies.text} testID="step-supplies" />
        </Group>
      ) : null}
      <View style={styles.caution}>
        <Glyph name="info" size={20} tone="ochre" />
        <Text variant="label" tone="muted" style={styles.words} testID="step-caution">
          {caution}
        </Text>
      </View>
    </Chapter>
  );
}

const useStyles = themed((colors) => ({
  action: { flexDirection: "row", gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md + 2 },
  box: {
    alignItems: "center",
    justifyContent: "center",
    width: 24,
    height: 24,
    borderRadius: corner.round,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  ticked: { backgroundColor: colors.sage, borderColor: colors.sage },
  words: { flex: 1 },
  caution: { flexDirection: "row", gap: space.sm },
}));
