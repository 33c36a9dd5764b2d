export { Benefits } from "./Benefits";
export { Offerings } from "./Offerings";
