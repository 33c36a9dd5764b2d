export { palettes } from "./colors";
export { motion } from "./motion";
export { THUMB, WIDEST_CONTENT, corner, gutterFor, space } from "./shape";
export { typeScale } from "./type";
