export { CodeStep } from "./CodeStep";
export { EmailStep } from "./EmailStep";
export { JoiningStep } from "./JoiningStep";
export { OtherAccountStep } from "./OtherAccountStep";
