import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { Card, Glyph, Group, Text } from "../ui";
import { Chapter } from "./Chapter";

export function Coming({ behind, title, briefing, fallback, notices }) {
  return (
    <Chapter title={behind ? "What it was about" : "What is coming"}>
      <Card>
        <Text variant="section" heading={3}>
          {title}
        </Text>
        <Text testID="step-briefing">{briefing}</Text>
        {behind ? null : (
          <Text tone="muted" testID="step-fallback">
            {fallback}
          </Text>
        )}
      </Card>
      <Group title="People often notice" testID="step-notices">
        {notices.map((notice) => (
          <View key={notice.title} accessible style={styles.notice}>
            <Text variant="strong">{notice.title}</Text>
            <Text tone="muted">{notice.text}</Text>
            <View style={styles.lasts}>
              <Glyph name="today" size={15} tone="faint" />
              <Text variant="label" tone="faint" style={styles.words}>
                {notice.lasts}
              </Text>
            </View>
          </View>
        ))}
      </Group>
    </Chapter>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
  lasts: { flexDirection: "row", alignItems: "center", gap: space.xs + 2, marginTop: 2 },
  words: { flex: 1 },
});
