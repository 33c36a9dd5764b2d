import { useWatch } from "react-hook-form";
import { UNITS, countingUnit } from "../../constants/products";
import { suitsPuffs } from "../../utils/input/answersForm";
import { Field } from "../forms";
import { Button, Notice } from "../ui";

export function AmountFields({ form, onSubmit, autoFocus }) {
  const answers = useWatch({ control: form.control });
  const { one, many, grain } = UNITS[countingUnit(answers)] ?? { many: "units" };

  function countPuffs() {
    form.setValue("vapeUnit", "puff");
    form.setValue("amount", "");
    form.clearErrors("amount");
  }

  return (
    <>
      <Field
        control={form.control}
        name="amount"
        testID="amount-input"
        label={`${many[0].toUpperCase()}${many.slice(1)} a day`}
        hint={grain < 1 ? "Halves and quarters are fine, such as 1.5." : "A rough figure is fine."}
        inputMode="decimal"
        autoFocus={autoFocus}
        onSubmitEditing={onSubmit}
      />
      {suitsPuffs(answers) ? (
        <Notice text={`At under one ${one} a day, counting puffs gives you smaller steps.`}>
          <Button small kind="plain" label="Count in puffs" testID="count-in-puffs" onPress={countPuffs} />
        </Notice>
      ) : null}
    </>
  );
}
