export { Gaps } from "./Gaps";
export { LogDock } from "./LogDock";
export { Motivation } from "./Motivation";
export { Ring } from "./Ring";
export { TodayHeader } from "./TodayHeader";
export { TodayPreview } from "./TodayPreview";
