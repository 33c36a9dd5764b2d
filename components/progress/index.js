export { DayFigures } from "./DayFigures";
export { DebriefList } from "./DebriefList";
export { Jar } from "./Jar";
export { Milestones } from "./Milestones";
