export { Breathing } from "./Breathing";
export { Message } from "./Message";
export { OwnWords } from "./OwnWords";
export { PanicActions } from "./PanicActions";
export { Prompt } from "./Prompt";
