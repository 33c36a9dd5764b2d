import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { Button } from "../ui";

/** Buttons that scroll to the sections below the first screenful. */
export function Shortcuts({ items, onPress }) {
  return (
    <View role="navigation" aria-label="In this step" style={styles.row}>
      {items.map(({ label, part }, place) => (
        <Button key={place} small kind="plain" label={label} onPress={() => onPress(part)} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
