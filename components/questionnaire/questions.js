import { Choices, HourGrid } from "../forms";
import { AmountFields } from "./AmountFields";
import { CostFields } from "./CostFields";
import { MotivationField } from "./MotivationField";
import { PaceFields } from "./PaceFields";
import { ProductFields } from "./ProductFields";

const WAKING = [
  { value: 5, label: "Within 5 minutes", testID: "wake-5" },
  { value: 30, label: "6 to 30 minutes", testID: "wake-30" },
  { value: 60, label: "31 to 60 minutes", testID: "wake-60" },
  { value: 120, label: "After more than an hour", testID: "wake-later" },
];

const WHEN_ILL = [
  { value: true, label: "Yes", testID: "ill-yes" },
  { value: false, label: "No", testID: "ill-no" },
];

export const QUESTIONS = [
  {
    title: "What do you use?",
    subtitle: "If it is more than one, pick the main one.",
    fields: ["productType", "vapeUnit"],
    Answer: ProductFields,
  },
  {
    title: "How much on a usual day?",
    subtitle: "Your first step starts right here, with no cut.",
    fields: ["amount"],
    Answer: (props) => <AmountFields autoFocus {...props} />,
  },
  {
    title: "How soon after waking?",
    subtitle: "The time until your first use of the day.",
    fields: ["wakeToFirstMin"],
    Answer: ({ form }) => <Choices control={form.control} name="wakeToFirstMin" label="First use" options={WAKING} />,
  },
  {
    title: "Do you use it when ill?",
    subtitle: "Think of a day spent mostly in bed.",
    fields: ["usesWhenIll"],
    Answer: ({ form }) => <Choices control={form.control} name="usesWhenIll" label="Use when ill" options={WHEN_ILL} />,
  },
  {
    title: "Which hours are hardest?",
    subtitle: "Tap those when the pull is strongest.",
    fields: ["riskyHours"],
    Answer: ({ form }) => <HourGrid control={form.control} name="riskyHours" />,
  },
  {
    title: "What does it cost?",
    subtitle: "This fills your savings jar.",
    fields: ["cost", "packCount", "currency"],
    Answer: CostFields,
  },
  {
    title: "Choose your pace",
    subtitle: "You can change it later.",
    fields: ["pace"],
    Answer: PaceFields,
  },
  {
    title: "Why are you quitting?",
    subtitle: "You will see this each day, and when a craving hits.",
    fields: ["motivation"],
    Answer: MotivationField,
  },
];
