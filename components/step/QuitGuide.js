import { View } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { Card, Text } from "../ui";
import { Chapter } from "./Chapter";
import { Tag } from "./Tag";

export function QuitGuide({ ref, parts }) {
  const styles = useStyles();
  return (
    <Chapter ref={ref} title="Quit-day guide" testID="quit-guide">
      {parts.map(({ key, title, now, lines }) => (
        <Card key={key} tone={now ? "sage" : undefined} style={styles.part}>
          <View style={styles.heading}>
            <Text variant="section" heading={3}>
              {title}
            </Text>
            {now ? <Tag label="Now" tone="ink" /> : null}
          </View>
          {lines.map((line) => (
            <View key={line} style={styles.line}>
              <View style={styles.bullet} />
              <Text tone="muted" style={styles.words}>
                {line}
              </Text>
            </View>
          ))}
        </Card>
      ))}
    </Chapter>
  );
}

const useStyles = themed((colors) => ({
  part: { gap: space.sm },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  line: { flexDirection: "row", gap: space.sm + 2 },
  bullet: { width: 5, height: 5, marginTop: 9, borderRadius: corner.round, backgroundColor: colors.outline },
  words: { flex: 1 },
}));
