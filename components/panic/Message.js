import { useEffect } from "react";
import { View } from "react-native";
import { themed } from "../../context/theme";
import { announce } from "../../services/feedback";
import { corner, space } from "../../src/design";
import { Glyph, Text } from "../ui";

/** The question that ends a round, or the note that answers it. */
export function Message({ glyph, title, text }) {
  const styles = useStyles();
  useEffect(() => announce(`${title} ${text}`), [title, text]);
  return (
    <View role="alert" aria-live="polite" testID="panic-message" style={styles.block}>
      <View style={styles.disc}>
        <Glyph name={glyph} size={32} tone="sage" />
      </View>
      <Text variant="title" heading={2} centered>
        {title}
      </Text>
      <Text tone="muted" centered>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  block: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm },
  disc: { padding: space.lg, marginBottom: space.xs, borderRadius: corner.round, backgroundColor: colors.sageWash },
}));
