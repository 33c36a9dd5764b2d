import { yupResolver } from "@hookform/resolvers/yup";
import { useController, useForm } from "react-hook-form";
import { Platform, TextInput, View } from "react-native";
import { object } from "yup";
import { CHAT_LENGTH } from "../../constants/limits";
import { themed, useColors } from "../../context/theme";
import { THUMB, corner, space } from "../../src/design";
import { textField } from "../../utils/input/fields";
import { ErrorText, Glyph, Touch } from "../ui";

const resolver = yupResolver(object({ text: textField(CHAT_LENGTH, "A message") }));

const LONG_DRAFT = 28;

export function Composer({ onSend }) {
  const styles = useStyles();
  const colors = useColors();
  const { control, trigger, getValues, reset } = useForm({ defaultValues: { text: "" }, mode: "onChange", resolver });
  const { field, fieldState } = useController({ control, name: "text" });

  async function send() {
    const text = (await trigger()) && getValues("text").trim();
    if (!text) return;
    reset();
    onSend(text);
  }

  // A browser's box does not grow with its text, and there Enter sends while Shift and Enter starts a line.
  const inBrowser = Platform.OS === "web" && {
    rows: field.value.length > LONG_DRAFT || field.value.includes("\n") ? 3 : 1,
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent;
      if (key !== "Enter" || shiftKey || isComposing) return;
      event.preventDefault();
      send();
    },
  };

  return (
    <>
      <ErrorText>{fieldState.error?.message}</ErrorText>
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label="Message to the coach"
          aria-invalid={fieldState.invalid}
          placeholder="Message"
          placeholderTextColor={colors.faint}
          testID="chat-input"
          value={field.value}
          onChangeText={field.onChange}
          style={styles.input}
          {...inBrowser}
        />
        <Touch aria-label="Send" testID="chat-send" disabled={!field.value.trim()} onPress={send} style={styles.send}>
          <Glyph name="send" tone="onInk" />
        </Touch>
      </View>
    </>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: THUMB + space.xs,
    maxHeight: 112,
    paddingHorizontal: space.md,
    paddingTop: space.md,
    paddingBottom: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.ink,
    fontSize: 17,
  },
  send: {
    width: THUMB + space.xs,
    height: THUMB + space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.control,
    backgroundColor: colors.ink,
  },
}));
