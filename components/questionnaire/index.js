export { AmountFields } from "./AmountFields";
export { CostFields } from "./CostFields";
export { MotivationField } from "./MotivationField";
export { ProductFields } from "./ProductFields";
export { QuestionProgress } from "./QuestionProgress";
export { QUESTIONS } from "./questions";
