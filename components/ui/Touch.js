import { useId } from "react";
import { Pressable, StyleSheet } from "react-native";
import { THUMB, motion } from "../../src/design";
import { isSecondTap } from "./doubleTap";

const DOUBLE_TAP_MS = 350;
let latest = null;

/**
 * Anything that can be pressed: at least a thumb in size, and it shows the press. The second half of a double tap
 * never presses what the first half brought under the finger. With `once` it does not press this again either.
 */
export function Touch({ role = "button", style, disabled, once, onPress, ...rest }) {
  const id = useId();

  function press(event) {
    const { pageX, pageY, detail } = event?.nativeEvent ?? {};
    const tap = { id, at: performance.now(), pageX, pageY, detail };
    const doubled = latest && tap.at - latest.at < DOUBLE_TAP_MS && isSecondTap(tap, latest);
    if (doubled && (once || latest.id !== id)) return;
    latest = tap;
    onPress?.(event);
  }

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
      onPress={press}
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
