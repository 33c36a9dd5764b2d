import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { Text } from "../ui";

export function Chapter({ title, aside, children, ...rest }) {
  return (
    <View collapsable={false} style={styles.section} {...rest}>
      <View style={styles.heading}>
        <Text variant="figure" heading={2} style={styles.title}>
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  title: { flexShrink: 1 },
});
