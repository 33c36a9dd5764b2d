import { StyleSheet, Text as NativeText } from "react-native";
import { themed } from "../../context/theme";
import { typeScale } from "../../src/design";

/** `variant` names a type size and `tone` a colour. `heading` is a heading level. */
export function Text({ variant = "body", tone = "ink", heading, centered, style, ...rest }) {
  const tones = useTones();
  return (
    <NativeText
      role={heading ? "heading" : undefined}
      aria-level={heading}
      // The hero figure starts out larger than any other text can grow.
      maxFontSizeMultiplier={variant === "hero" ? 1.2 : undefined}
      style={[variants[variant], tones[tone], centered && styles.centered, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({ centered: { textAlign: "center" } });
const useTones = themed((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
