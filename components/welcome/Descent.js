import { View, useWindowDimensions } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";

const HEIGHTS = [100, 83, 66, 49, 32, 15];

/** A picture of the idea: bars that step down to a zero. */
export function Descent() {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View aria-hidden style={[styles.picture, { maxHeight: height * 0.34 }]}>
      {HEIGHTS.map((percent, index) => (
        <View key={percent} style={[styles.bar, { height: `${percent}%`, opacity: 1 - index * 0.15 }]} />
      ))}
      <View style={styles.zero} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  picture: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "flex-end",
    gap: space.sm,
    minHeight: 88,
    marginTop: "auto",
  },
  bar: { flex: 1, borderRadius: space.sm, backgroundColor: colors.ink },
  zero: { width: 36, height: 36, borderRadius: corner.round, borderWidth: 6, borderColor: colors.sage },
}));
