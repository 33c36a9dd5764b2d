import { use } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { FieldInputContext } from "../../context/fieldInput";
import { useColors } from "../../context/theme";
import { corner, space } from "../../src/design";
import { ErrorText, Text } from "../ui";

/** A labelled text box with its hint or error beneath. */
export function TextBox({ label, hint, error, style, ...rest }) {
  const colors = useColors();
  const Input = use(FieldInputContext);
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        placeholderTextColor={colors.faint}
        outlineStyle={styles.outline}
        contentStyle={rest.multiline && styles.lines}
        style={[styles.input, { backgroundColor: colors.card }]}
        render={(props) => <Input {...props} />}
        {...rest}
      />
      <ErrorText>{error}</ErrorText>
      {hint && !error ? (
        <Text variant="label" tone="faint">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** A `TextBox` bound to a react-hook-form field. */
export function Field({ control, name, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  return <TextBox value={field.value} onChangeText={field.onChange} error={fieldState.error?.message} {...rest} />;
}

const styles = StyleSheet.create({
  field: { gap: space.xs + 2 },
  input: { fontSize: 17 },
  lines: { minHeight: 96, paddingTop: space.md, paddingBottom: space.md },
  outline: { borderRadius: corner.control },
});
