import { Fragment } from "react";
import { useWatch } from "react-hook-form";
import { PRODUCTS, VAPE_UNITS } from "../../constants/products";
import { Choices } from "../forms";
import { Text } from "../ui";

const optionsOf = (table, prefix) =>
  Object.entries(table).map(([value, { label }]) => ({ value, label, testID: `${prefix}-${value}` }));

const VAPE_OPTIONS = optionsOf(VAPE_UNITS, "vape-unit");
const PRODUCT_OPTIONS = optionsOf(PRODUCTS, "product");

export function ProductFields({ form: { control } }) {
  const productType = useWatch({ control, name: "productType" });
  // The units open right under Vape, where they cannot fall below the fold.
  const units = (
    <Fragment>
      <Text variant="label" tone="muted">
        Count in
      </Text>
      <Choices inRow control={control} name="vapeUnit" label="Count in" options={VAPE_OPTIONS} />
    </Fragment>
  );
  const options = PRODUCT_OPTIONS.map((option) =>
    option.value === "vape" && productType === "vape" ? { ...option, followUp: units } : option,
  );
  return <Choices control={control} name="productType" label="Product" options={options} />;
}
