import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { announce } from "../../services/feedback";
import { typeScale } from "../../src/design";
import { Text } from "../ui";

export function Prompt({ text }) {
  useEffect(() => announce(text), [text]);
  return (
    <Text variant="section" centered aria-live="polite" testID="panic-prompt" style={styles.prompt}>
      {text}
    </Text>
  );
}

// Room for the longest prompt, so that what is beneath stays put as they change.
const styles = StyleSheet.create({ prompt: { minHeight: typeScale.section.lineHeight * 3, fontWeight: "500" } });
