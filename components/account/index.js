export { AccountGroup } from "./AccountGroup";
export { PlanKeptNotice } from "./PlanKeptNotice";
export { SignInButton } from "./SignInButton";
export { SignInPrompt } from "./SignInPrompt";
export { SignOutQuestion } from "./SignOutQuestion";
