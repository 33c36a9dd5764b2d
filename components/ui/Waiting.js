import { useEffect, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import Spinner from "react-native-loading-spinner-overlay";
import { themed, useColors } from "../../context/theme";
import { space } from "../../src/design";
import { Card } from "./Card";
import { Text } from "./Text";

// The overlay is a native modal. iOS ignores a dismissal while it is still presenting one, which would leave the
// screen covered for good, so work that ends at once never opens it.
const QUICK_WORK_MS = 250;

/** Covers the screen while `label` is set. The caller ignores presses in the moment before it shows. */
export const Waiting = ({ label }) => (label ? <Cover label={label} /> : null);

function Cover({ label }) {
  const colors = useColors();
  const styles = useStyles();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), QUICK_WORK_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow ? (
    <Spinner visible overlayColor={colors.scrim} spinnerKey="waiting">
      <View style={styles.centre}>
        <Card role="alert" style={styles.card}>
          <ActivityIndicator color={colors.ink} aria-label={label} />
          <Text variant="strong">{label}</Text>
        </Card>
      </View>
    </Spinner>
  ) : null;
}

const useStyles = themed(() => ({
  centre: { flex: 1, alignItems: "center", justifyContent: "center" },
  card: { gap: space.md, padding: space.xxl },
}));
