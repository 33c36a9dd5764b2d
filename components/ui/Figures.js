import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { Card } from "./Card";
import { Text } from "./Text";

/** Figures side by side in one card, each `{ label, value, testID }`. */
export function Figures({ items }) {
  return (
    <Card style={styles.card}>
      {items.map(({ label, value, testID }) => (
        <View key={label} accessible style={styles.item}>
          <Text variant="figure" centered testID={testID}>
            {value}
          </Text>
          <Text variant="caption" tone="muted" centered>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: space.sm, paddingVertical: space.md, paddingHorizontal: space.sm },
  item: { flex: 1 },
});
