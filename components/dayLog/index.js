export { DayStepper } from "./DayStepper";
export { EntryList } from "./EntryList";
