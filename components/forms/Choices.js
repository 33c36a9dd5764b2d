import { Fragment } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { themed } from "../../context/theme";
import { feelChoice } from "../../services/feedback";
import { corner, space } from "../../src/design";
import { ErrorText, Glyph, Text, Touch } from "../ui";

/** One of `options`, each `{ value, label, detail, followUp, testID }`: a list of cards or, with `inRow`, segments. */
export function ChoiceList({ label, options, value, onChange, inRow }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.list, inRow && styles.row]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Fragment key={option.label}>
            <Touch
              role="radio"
              aria-checked={chosen}
              testID={option.testID}
              style={[styles.option, inRow && styles.segment, chosen && styles.chosen]}
              onPress={() => {
                feelChoice();
                onChange(option.value);
              }}
            >
              <View style={inRow ? styles.segmentWords : styles.words}>
                <Text variant={chosen ? "strong" : "body"}>{option.label}</Text>
                {option.detail ? (
                  <Text variant="label" tone="muted">
                    {option.detail}
                  </Text>
                ) : null}
              </View>
              {chosen && !inRow ? <Glyph name="check" /> : null}
            </Touch>
            {option.followUp ? <View style={styles.followUp}>{option.followUp}</View> : null}
          </Fragment>
        );
      })}
    </View>
  );
}

/** A `ChoiceList` bound to a react-hook-form field. */
export function Choices({ control, name, ...rest }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={styles.list}>
      <ErrorText>{fieldState.error?.message}</ErrorText>
      <ChoiceList value={field.value} onChange={field.onChange} {...rest} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  list: { gap: space.sm },
  row: { flexDirection: "row", flexWrap: "wrap" },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
    borderRadius: corner.control,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: 46,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  chosen: { borderColor: colors.ink },
  followUp: { gap: space.xs, paddingLeft: space.lg, paddingBottom: space.sm },
  words: { flex: 1 },
  segmentWords: { flexShrink: 1 },
}));
