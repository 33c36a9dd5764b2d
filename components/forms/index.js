export { ChoiceList, Choices } from "./Choices";
export { Field, TextBox } from "./Field";
export { HourGrid } from "./HourGrid";
export { Select } from "./Select";
export { TimeField } from "./TimeField";
