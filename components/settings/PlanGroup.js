import { PACES } from "../../constants/paces";
import { PRODUCTS, UNITS, countingUnit } from "../../constants/products";
import { formatQuantity, formatUnitCost } from "../../utils/format/amounts";
import { Group } from "../ui";
import { SettingRow } from "./SettingRow";

export function PlanGroup({ settings }) {
  const { productType, baselineDaily, unitCost, currency, pace, motivation } = settings;
  const unit = countingUnit(settings);
  return (
    <Group title="Plan">
      <SettingRow
        form="product"
        label="Product"
        detail={`${PRODUCTS[productType].label} · started at ${formatQuantity(baselineDaily, unit)} a day`}
      />
      <SettingRow form="cost" label="Cost" value={`${formatUnitCost(unitCost, currency)} a ${UNITS[unit].one}`} />
      <SettingRow form="cost" label="Currency" value={currency} testID="setting-currency" />
      <SettingRow form="pace" label="Pace" value={PACES[pace].label} />
      <SettingRow form="motivation" label="Motivation" detail={motivation ?? "Add your reason for quitting"} />
    </Group>
  );
}
