import { ActivityIndicator, View } from "react-native";
import Spinner from "react-native-loading-spinner-overlay";
import { themed, useColors } from "../../context/theme";
import { space } from "../../src/design";
import { Card } from "./Card";
import { Text } from "./Text";

/** Covers the screen while `label` is set. */
export function Waiting({ label }) {
  const colors = useColors();
  const styles = useStyles();
  return label ? (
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
