import { Pressable, StyleSheet } from "react-native";
import { THUMB, motion } from "../../src/design";

/** Anything that can be pressed: at least a thumb in size, and it shows the press. */
export function Touch({ role = "button", style, disabled, onPress, ...rest }) {
  // Browsers press only buttons with the space bar, but people expect it of checkboxes and radios too.
  function pressOnSpace(event) {
    if (event.key !== " ") return;
    event.preventDefault();
    onPress();
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={role === "button" || disabled ? undefined : pressOnSpace}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: THUMB, minWidth: THUMB },
  pressed: { opacity: 0.8, transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: 0.35 },
});
