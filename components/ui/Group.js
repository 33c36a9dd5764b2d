import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { Glyph } from "./Glyph";
import { Text } from "./Text";
import { Touch } from "./Touch";

/** Rows in one card, divided by hairlines, under a heading in small capitals. */
export function Group({ title, footer, children, testID }) {
  const styles = useStyles();
  return (
    <View style={styles.group} testID={testID}>
      {title ? (
        <Text variant="capitals" tone="faint" heading={2}>
          {title}
        </Text>
      ) : null}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <View style={styles.divider} /> : null}
            {row}
          </Fragment>
        ))}
      </View>
      {footer}
    </View>
  );
}

/** A label with an optional `detail` under it and `value` beside it. With `onPress` it is a button. */
export function Row({ label, detail, value, glyph, glyphTone = "muted", tone, onPress, ...rest }) {
  const styles = useStyles();
  const Frame = onPress ? Touch : View;
  return (
    <Frame accessible onPress={onPress} style={styles.row} {...rest}>
      {glyph ? <Glyph name={glyph} tone={glyphTone} /> : null}
      <View style={styles.words}>
        <Text tone={tone}>{label}</Text>
        {detail ? (
          <Text variant="label" tone="faint">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text tone="muted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {onPress ? <Glyph name="right" size={16} tone="faint" /> : null}
    </Frame>
  );
}

const useStyles = themed((colors) => ({
  group: { gap: space.sm },
  card: { backgroundColor: colors.card, borderRadius: corner.card },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline, marginLeft: space.lg },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  value: { maxWidth: "55%", textAlign: "right" },
}));
