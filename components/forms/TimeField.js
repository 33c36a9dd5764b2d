import { Platform } from "react-native";
import { Field } from "./Field";

// Android's number pads have no colon or letters for "pm".
const KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "default";

export function TimeField(props) {
  return (
    <Field
      label="Time"
      keyboardType={KEYBOARD}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
