export { ComingBack } from "./ComingBack";
