export { ScoreGauge } from "./ScoreGauge";
export { ScoreParts } from "./ScoreParts";
export { StairPicture } from "./StairPicture";
export { StepTable } from "./StepTable";
