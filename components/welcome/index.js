export { Descent } from "./Descent";
