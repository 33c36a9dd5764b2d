import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { corner } from "../../src/design";
import { Text } from "../ui";

export function QuestionProgress({ number, count }) {
  return (
    <>
      <View aria-hidden style={styles.track}>
        <ProgressBar progress={number / count} style={styles.bar} />
      </View>
      <Text variant="label" tone="muted" aria-live="polite">
        {number} of {count}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 4 },
  bar: { borderRadius: corner.round },
});
