export { StepSheet } from "./StepSheet";
