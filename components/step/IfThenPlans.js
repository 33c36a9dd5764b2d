import { useRef, useState } from "react";
import { View } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { Field } from "../forms";
import { Button, Card, Glyph, Text, Touch } from "../ui";
import { Chapter } from "./Chapter";

function Suggestions({ plan, onChoose }) {
  const styles = useStyles();
  return plan.suggestions
    .filter((text) => text !== plan.text)
    .map((text, place) => (
      <Touch
        key={text}
        accessibilityHint="Makes this your plan"
        testID={`suggestion-${plan.key}-${place}`}
        onPress={() => onChoose(text)}
        style={styles.suggestion}
      >
        <Text style={styles.grow}>{text}</Text>
        <Glyph name="plus" size={18} tone="muted" />
      </Touch>
    ));
}

function Choosing({ plan, editor, readOnly }) {
  const styles = useStyles();
  const [browsing, setBrowsing] = useState(false);
  function choose(text) {
    setBrowsing(false);
    editor.choose(plan, text);
  }
  const button = { small: true, kind: "plain", style: styles.button };
  return (
    <>
      {plan.text ? (
        <Text variant="section" testID={`plan-${plan.key}`}>
          {plan.text}
        </Text>
      ) : null}
      {browsing || !plan.text ? <Suggestions plan={plan} onChoose={choose} /> : null}
      {readOnly ? null : (
        <View style={styles.buttons}>
          <Button
            {...button}
            label={plan.text ? "Edit" : "Write my own"}
            testID={`write-${plan.key}`}
            onPress={() => editor.edit(plan)}
          />
          {plan.text ? (
            <Button
              {...button}
              label={browsing ? "Keep mine" : "Other ideas"}
              aria-expanded={browsing}
              testID={`ideas-${plan.key}`}
              onPress={() => setBrowsing(!browsing)}
            />
          ) : null}
        </View>
      )}
    </>
  );
}

function Writing({ plan, editor, onFocus }) {
  const styles = useStyles();
  return (
    <>
      <Field
        control={editor.control}
        name="text"
        label="What you will do"
        placeholder="I’ll…"
        hint={plan.text && "Save it empty to remove the plan."}
        testID="if-then-input"
        multiline
        autoFocus
        onFocus={onFocus}
      />
      <View style={styles.buttons}>
        <Button
          small
          kind="plain"
          label="Cancel"
          testID="if-then-cancel"
          onPress={editor.cancel}
          style={styles.button}
        />
        <Button small label="Save" testID="if-then-save" onPress={editor.save} style={styles.button} />
      </View>
    </>
  );
}

function Plan({ plan, editor, readOnly, onReveal }) {
  const styles = useStyles();
  const card = useRef(null);
  const writing = editor.editingKey === plan.key;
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
        <Writing plan={plan} editor={editor} onFocus={() => onReveal(card)} />
      ) : (
        <Choosing plan={plan} editor={editor} readOnly={readOnly} />
      )}
    </Card>
  );
}

export function IfThenPlans({ plans, ...rest }) {
  const shown = rest.readOnly ? plans.filter(({ text }) => text) : plans;
  if (shown.length === 0) return null;
  return (
    <Chapter title={shown.length > 1 ? "Your if-then plans" : "Your if-then plan"} testID="if-then-plans">
      {rest.readOnly ? null : (
        <Text tone="muted">
          Decide now, so that you don’t have to then. A plan holds from this step on, until you change it.
        </Text>
      )}
      {shown.map((plan) => (
        <Plan key={plan.key} plan={plan} {...rest} />
      ))}
    </Chapter>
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
  button: { flexGrow: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, marginTop: space.xs },
  grow: { flex: 1 },
}));
