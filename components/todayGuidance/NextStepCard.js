import { router } from "expo-router";
import { View } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { range } from "../../utils/numbers";
import { Card, Glyph, Text, Touch } from "../ui";

export function NextStepCard({ index, limit, timing, ticked, total }) {
  const styles = useStyles();
  return (
    <Touch
      testID="next-step-card"
      accessibilityHint="Opens the next step"
      onPress={() => router.push(`/step/${index}`)}
    >
      <Card style={styles.card}>
        <View style={styles.words}>
          <Text variant="capitals" tone="faint">
            Next step · {timing}
          </Text>
          <Text variant="section">{limit}</Text>
          <View style={styles.meter}>
            {range(total).map((place) => (
              <View key={place} style={[styles.segment, place < ticked && styles.ticked]} />
            ))}
          </View>
          <Text variant="label" tone={ticked === total ? "sage" : "muted"}>
            {ticked} of {total} preparations ticked
          </Text>
        </View>
        <Glyph name="right" size={16} tone="faint" />
      </Card>
    </Touch>
  );
}

const useStyles = themed((colors) => ({
  card: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1, gap: space.xs },
  meter: { flexDirection: "row", gap: space.xs, marginTop: space.xs },
  segment: { flex: 1, height: 6, borderRadius: corner.round, backgroundColor: colors.inset },
  ticked: { backgroundColor: colors.sage },
}));
