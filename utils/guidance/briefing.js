import { formatQuantity } from "../format/amounts.js";

export const briefingFor = ({ plan, steps }, index) =>
  `The limit for this step is ${formatQuantity(steps[index].dailyLimit, plan.unit)} a day.`;
