import { ScrollView, View, useWindowDimensions } from "react-native";
import { SUGGESTED_PROMPTS } from "../../content/coach/prompts";
import { themed } from "../../context/theme";
import { corner, gutterFor, space } from "../../src/design";
import { Text, Touch } from "../ui";

function Prompts({ onPick }) {
  const styles = useStyles();
  return SUGGESTED_PROMPTS.map((prompt, index) => (
    <Touch key={prompt} testID={`prompt-${index}`} onPress={() => onPick(prompt)} style={styles.prompt}>
      <Text variant="label">{prompt}</Text>
    </Touch>
  ));
}

/** All of the suggestions at once, for a chat that has not begun. */
export function PromptList({ onPick }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      <Text variant="capitals" tone="faint" heading={2}>
        Try asking
      </Text>
      <View style={styles.wrapped}>
        <Prompts onPick={onPick} />
      </View>
    </View>
  );
}

/** The suggestions in one line that scrolls sideways, out to the edges of the page. */
export function PromptRow({ onPick }) {
  const gutter = gutterFor(useWindowDimensions().width);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: gutter }}
    >
      <Prompts onPick={onPick} />
    </ScrollView>
  );
}

const useStyles = themed((colors) => ({
  list: { gap: space.sm },
  wrapped: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  prompt: {
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
