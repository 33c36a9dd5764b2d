export { TodayGuidance } from "./TodayGuidance";
