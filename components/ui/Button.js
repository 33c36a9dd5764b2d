import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { Glyph } from "./Glyph";
import { Text } from "./Text";
import { Touch } from "./Touch";

const LABEL_TONES = { main: "onInk", plain: "ink", quiet: "muted", danger: "red" };

/** `kind` is "main" (one a screen), "plain", "quiet" or "danger". `small` suits a button inside a card. */
export function Button({ label, kind = "main", glyph, small, style, ...rest }) {
  const styles = useStyles();
  return (
    <Touch once={kind === "main"} style={[styles.button, !small && styles.tall, styles[kind], style]} {...rest}>
      {glyph ? <Glyph name={glyph} size={20} tone={LABEL_TONES[kind]} /> : null}
      <Text variant="strong" tone={LABEL_TONES[kind]} centered style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

export function GlyphButton({ glyph, label, style, ...rest }) {
  const styles = useStyles();
  return (
    <Touch aria-label={label} style={[styles.square, style]} {...rest}>
      <Glyph name={glyph} />
    </Touch>
  );
}

const useStyles = themed((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.control,
  },
  tall: { minHeight: 52 },
  label: { flexShrink: 1 },
  main: { backgroundColor: colors.ink },
  plain: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: colors.red },
  square: { alignItems: "center", justifyContent: "center", borderRadius: corner.control },
}));
