import { View } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { Text } from "../ui";

const LABEL_TONES = { ink: "onInk", plain: "muted", sage: "sage", ochre: "ochre" };

export function Tag({ label, tone = "plain" }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone]]}>
      <Text variant="label" tone={LABEL_TONES[tone]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  tag: { paddingHorizontal: space.sm + 2, paddingVertical: 3, borderRadius: corner.round },
  ink: { backgroundColor: colors.ink },
  plain: { backgroundColor: colors.inset },
  sage: { backgroundColor: colors.sageWash },
  ochre: { backgroundColor: colors.ochreWash },
}));
