import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { UNITS } from "../../constants/products";
import { leaveScreen } from "../../hooks/navigation";
import { useEntryForm } from "../../hooks/useEntry";
import { space } from "../../src/design";
import { addDays } from "../../utils/time/days";
import { DayStepper } from "../dayLog";
import { Field, TimeField } from "../forms";
import { Sheet } from "../sheet";
import { Button, Confirm, ErrorText } from "../ui";

function DayField({ control, today }) {
  const { field, fieldState } = useController({ control, name: "day" });
  const move = (days) => () => field.onChange(addDays(field.value, days));
  return (
    <View style={styles.day}>
      <DayStepper testID="entry-day" day={field.value} today={today} onEarlier={move(-1)} onLater={move(1)} />
      <ErrorText>{fieldState.error?.message}</ErrorText>
    </View>
  );
}

function Actions({ log, entry: { question, ask, save, remove, error } }) {
  const cancel = () => ask(null);
  if (question === "discard")
    return <Confirm question="Leave without saving?" yes="Leave" no="Keep editing" onYes={leaveScreen} onNo={cancel} />;
  return (
    <>
      <ErrorText>{error}</ErrorText>
      {question === "delete" ? (
        <Confirm question="Delete this entry?" yes="Delete" no="Keep it" onYes={remove} onNo={cancel} />
      ) : (
        <View style={styles.row}>
          {log ? <Button kind="danger" label="Delete" testID="entry-delete" onPress={() => ask("delete")} /> : null}
          <Button label="Save" testID="entry-save" onPress={save} style={styles.grow} />
        </View>
      )}
    </>
  );
}

export function EntrySheet({ today, day, log }) {
  const entry = useEntryForm(day, log);
  const { form, unit, changed, close, save } = entry;
  return (
    <Sheet
      testID="entry-sheet"
      title={log ? "Edit entry" : "Add a use"}
      height={450}
      guarded={changed}
      onClose={close}
      footer={<Actions log={log} entry={entry} />}
    >
      <DayField control={form.control} today={today} />
      <View style={styles.row}>
        <TimeField
          control={form.control}
          name="time"
          testID="time-input"
          hint="8:00 or 8 pm"
          onSubmitEditing={save}
          style={styles.grow}
        />
        <Field
          control={form.control}
          name="quantity"
          testID="quantity-input"
          label="Quantity"
          hint={UNITS[unit].many}
          inputMode="decimal"
          selectTextOnFocus
          onSubmitEditing={save}
          style={styles.grow}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: { gap: space.xs },
  row: { flexDirection: "row", gap: space.md },
  grow: { flex: 1 },
});
