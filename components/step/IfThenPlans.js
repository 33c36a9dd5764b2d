import { useRef } from "react";
import { View } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { Field } from "../forms";
import { Button, Card, Glyph, Text, Touch } from "../ui";
import { Section } from "./Section";

function Suggestions({ plan, editor }) {
  const styles = useStyles();
  return (
    <>
      {plan.suggestions.map((text, place) => (
        <Touch
          key={text}
          accessibilityHint="Makes this your plan"
          testID={`suggestion-${plan.key}-${place}`}
          onPress={() => editor.choose(plan, text)}
          style={styles.suggestion}
        >
          <Text style={styles.grow}>{text}</Text>
          <Glyph name="plus" size={18} tone="muted" />
        </Touch>
      ))}
      <Button small kind="plain" label="Write my own" testID={`write-${plan.key}`} onPress={() => editor.edit(plan)} />
    </>
  );
}

function Chosen({ plan, editor, readOnly }) {
  const styles = useStyles();
  return (
    <>
      <Text variant="section" aria-live="polite" testID={`plan-${plan.key}`}>
        {plan.text}
      </Text>
      {readOnly ? null : (
        <View style={styles.buttons}>
          <Button
            small
            kind="plain"
            label="Edit"
            testID={`write-${plan.key}`}
            onPress={() => editor.edit(plan)}
            style={styles.grow}
          />
          <Button
            small
            kind="plain"
            label="Remove"
            testID={`remove-${plan.key}`}
            onPress={() => editor.choose(plan, "")}
            style={styles.grow}
          />
        </View>
      )}
    </>
  );
}

function Writing({ editor, onFocus }) {
  const styles = useStyles();
  return (
    <>
      <Field
        control={editor.control}
        name="text"
        label="What you will do"
        placeholder="I’ll…"
        testID="if-then-input"
        multiline
        autoFocus
        onFocus={onFocus}
      />
      <View style={styles.buttons}>
        <Button small kind="plain" label="Cancel" testID="if-then-cancel" onPress={editor.cancel} style={styles.grow} />
        <Button small label="Save" testID="if-then-save" onPress={editor.save} style={styles.grow} />
      </View>
    </>
  );
}

function Plan({ plan, editor, readOnly, onReveal }) {
  const styles = useStyles();
  const card = useRef(null);
  const writing = editor.editingKey === plan.key;
  const Resting = plan.text ? Chosen : Suggestions;
  return (
    <Card
      ref={card}
      role="group"
      aria-label={plan.when}
      tone={plan.text && !writing ? "sage" : undefined}
      style={styles.plan}
    >
      <Text variant={plan.text ? "body" : "strong"} tone={plan.text ? "muted" : "ink"}>
        {plan.when}:
      </Text>
      {/* Moving the card to the top keeps the text box clear of the keyboard. */}
      {writing ? (
        <Writing editor={editor} onFocus={() => onReveal(card)} />
      ) : (
        <Resting plan={plan} editor={editor} readOnly={readOnly} />
      )}
    </Card>
  );
}

export function IfThenPlans({ plans, ...rest }) {
  const shown = rest.readOnly ? plans.filter(({ text }) => text) : plans;
  if (shown.length === 0) return null;
  return (
    <Section title={shown.length > 1 ? "Your if-then plans" : "Your if-then plan"} testID="if-then-plans">
      {rest.readOnly ? null : (
        <Text tone="muted">
          Decide now, so that you don’t have to then. A plan holds from this step on, until you change it.
        </Text>
      )}
      {shown.map((plan) => (
        <Plan key={plan.key} plan={plan} {...rest} />
      ))}
    </Section>
  );
}

const useStyles = themed((colors) => ({
  plan: { gap: space.sm },
  suggestion: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderRadius: corner.control,
    backgroundColor: colors.inset,
  },
  buttons: { flexDirection: "row", gap: space.sm, marginTop: space.xs },
  grow: { flex: 1 },
}));
