import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { announce } from "../../services/feedback";
import { space } from "../../src/design";
import { Button } from "./Button";
import { Text } from "./Text";

/** Asks in place before something that cannot be undone. */
export function Confirm({ question, yes, no, onYes, onNo }) {
  useEffect(() => announce(question), [question]);
  return (
    <View style={styles.block}>
      <Text variant="strong" role="alert" aria-live="polite">
        {question}
      </Text>
      <View style={styles.answers}>
        <Button kind="plain" label={no} testID="confirm-no" onPress={onNo} style={styles.answer} />
        <Button kind="danger" label={yes} testID="confirm-yes" onPress={onYes} style={styles.answer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  answers: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  answer: { flexGrow: 1 },
});
