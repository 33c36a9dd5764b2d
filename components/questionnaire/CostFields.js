import { useWatch } from "react-hook-form";
import { CURRENCIES } from "../../constants/currencies";
import { UNITS, countingUnit } from "../../constants/products";
import { formatUnitCost } from "../../utils/format/amounts";
import { readUnitCost } from "../../utils/input/answersForm";
import { Choices, Field, Select } from "../forms";

export function CostFields({ form: { control }, onSubmit, keepCurrency }) {
  const answers = useWatch({ control });
  const unit = countingUnit(answers);
  const { one, many } = UNITS[unit] ?? { one: "unit", many: "units" };
  const pack = unit === "puff" ? "device" : "pack";
  const perPack = answers.costMode === "pack";
  const { value: unitCost } = readUnitCost(answers);
  const modes = [
    { value: "unit", label: `Per ${one}`, testID: "cost-per-unit" },
    { value: "pack", label: `Per ${pack}`, testID: "cost-per-pack" },
  ];
  const currencies = [...new Set([answers.currency, ...CURRENCIES])].map((code) => ({ value: code, label: code }));
  return (
    <>
      <Choices inRow control={control} name="costMode" label="How you know the price" options={modes} />
      <Field
        control={control}
        name="cost"
        testID="cost-input"
        label={`Price of one ${perPack ? pack : one}`}
        hint={keepCurrency ? `In ${answers.currency}.` : undefined}
        inputMode="decimal"
        onSubmitEditing={perPack ? undefined : onSubmit}
      />
      {perPack ? (
        <Field
          control={control}
          name="packCount"
          testID="pack-count-input"
          label={`How many ${many} in a ${pack}`}
          hint={unitCost === undefined ? undefined : `That is ${formatUnitCost(unitCost, answers.currency)} a ${one}.`}
          inputMode="decimal"
          onSubmitEditing={onSubmit}
        />
      ) : null}
      {keepCurrency ? null : (
        <Select control={control} name="currency" label="Currency" testID="currency-select" options={currencies} />
      )}
    </>
  );
}
