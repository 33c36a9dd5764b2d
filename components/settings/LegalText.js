import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { Text } from "../ui";

export function LegalText({ sections }) {
  return sections.map(({ heading, paragraphs }) => (
    <View key={heading} style={styles.section}>
      <Text variant="section" heading={2}>
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} tone="muted">
          {paragraph}
        </Text>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
