export { Gaps } from "./Gaps";
export { LogDock } from "./LogDock";
export { ExtensionNews, Purpose } from "./PlanNotes";
export { Ring } from "./Ring";
export { TodayHeader } from "./TodayHeader";
export { TodayPreview } from "./TodayPreview";
