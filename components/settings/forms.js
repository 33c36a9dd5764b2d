import { ALERT_LEADS } from "../../constants/limits";
import { PACES } from "../../constants/paces";
import { Choices, HourGrid, Select, TimeField } from "../forms";
import { AmountFields, CostFields, MotivationField, ProductFields } from "../questionnaire";

const PACE_OPTIONS = Object.entries(PACES).map(([value, { label, stepDays }]) => ({
  value,
  label: `${label}, ${stepDays} days a step`,
}));

const LEAD_OPTIONS = ALERT_LEADS.map((value) => ({ value, label: `${value} minutes before`, testID: `lead-${value}` }));

/** The small form that each settings row opens, by the name in its route. */
export const SETTING_FORMS = {
  product: {
    title: "Product",
    subtitle: "A new product, unit or amount gives a new staircase from today. Your logs and savings stay.",
    Fields: (props) => (
      <>
        <ProductFields {...props} />
        <AmountFields {...props} />
        <CostFields keepCurrency {...props} />
      </>
    ),
  },
  cost: {
    title: "Cost and currency",
    subtitle: "A new price counts from today. Nothing is converted, so a new currency needs its own price.",
    Fields: CostFields,
  },
  pace: {
    title: "Pace",
    subtitle: "The step that you are on stays as it is. The later ones follow the new pace.",
    Fields: ({ form }) => (
      <Select control={form.control} name="pace" label="Pace" testID="pace-select" options={PACE_OPTIONS} />
    ),
  },
  motivation: {
    title: "Motivation",
    subtitle: "You see this each day, and when a craving hits.",
    Fields: MotivationField,
  },
  "risky-hours": {
    title: "Risky hours",
    subtitle: "Each run of hours gets one alert, and its own advice in every step.",
    Fields: ({ form }) => <HourGrid control={form.control} name="riskyHours" />,
  },
  "lead-time": {
    title: "Lead time",
    subtitle: "How early the alert comes before your risky hours.",
    Fields: ({ form }) => (
      <Choices control={form.control} name="alertLeadMin" label="Lead time" options={LEAD_OPTIONS} />
    ),
  },
  "debrief-time": {
    title: "Debrief time",
    subtitle: "When the alert for your daily debrief comes.",
    Fields: ({ form, onSubmit }) => (
      <TimeField
        control={form.control}
        name="debriefTime"
        testID="debrief-time-input"
        hint="21:00 or 9 pm"
        onSubmitEditing={onSubmit}
      />
    ),
  },
};
