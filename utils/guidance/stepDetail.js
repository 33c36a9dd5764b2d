import { briefingFor } from "./briefing.js";
import { usualPattern } from "./pattern.js";
import { timetableOf } from "./timetable.js";

export { briefingFor } from "./briefing.js";
export { ifThenAt } from "./ifThen.js";

export function stepDetail(input) {
  const { timeline, index, profile } = input;
  const pattern = usualPattern(input);
  return {
    briefing: briefingFor(timeline, index, profile),
    expect: ["A lower limit can bring a few restless days."],
    actions: ["Log each use as it happens."],
    hourly: timetableOf(timeline, index, profile, pattern).hourly,
    basis: pattern.basis,
  };
}
