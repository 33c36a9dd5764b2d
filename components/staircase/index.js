export { StepList } from "./StepList";
