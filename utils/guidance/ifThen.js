import { CUES, HOURS } from "../../content/guidance/times.js";
import { formatHour } from "../format/dates.js";
import { byText, ofType } from "../records/select.js";
import { blockHolds, riskyBlocks } from "../time/riskyBlocks.js";
import { placeOf } from "./ticks.js";
import { fill } from "./wording.js";

// A block is `{ startHour, length }`, or null for the general plan of someone with no risky hours.
const keyOf = (block) => (block ? `${block.startHour}-${block.length}` : "general");

export const hoursInWords = ({ startHour, length }) =>
  fill(HOURS, { from: formatHour(startHour), to: formatHour(startHour + length) });

export const cueOf = (block) =>
  block && block.length < 24 ? fill(CUES.block, { hours: hoursInWords(block) }) : CUES.general;

/** An empty text clears the plan from this step on. */
export function ifThenRecord(timeline, index, block, text) {
  const { key, fields } = placeOf(timeline, index);
  return { type: "IfThen", id: `if-then:${key}:${keyOf(block)}`, ...fields, block: keyOf(block), text: text.trim() };
}

/** Overlap is enough, so a plan outlives a small change to the risky hours. */
function writtenFor(block, record) {
  if (!block || record.block === "general") return record.block === keyOf(block);
  const [startHour, length] = record.block.split("-").map(Number);
  return blockHolds(block, startHour) || blockHolds({ startHour, length }, block.startHour);
}

/** Everything written up to a step, the most binding last. What was written under an earlier plan comes first. */
function writtenBy({ plan, steps }, index, records) {
  const zero = Number.MAX_SAFE_INTEGER;
  const rankOf = (record) => (record.planId !== plan.id ? -1 : record.atZero ? zero : record.stepIndex);
  return ofType(records, "IfThen")
    .filter((record) => rankOf(record) <= (index === steps.length - 1 ? zero : index))
    .sort(byText((record) => record.editedAt + record.id))
    .sort((a, b) => rankOf(a) - rankOf(b));
}

/** One `{ key, block, when, text }` for each risky block, or one general plan. `text` is null until there is a plan. */
export function ifThenPlans({ timeline, index, profile, records }) {
  const blocks = riskyBlocks(profile.riskyHours);
  const written = writtenBy(timeline, index, records);
  return (blocks.length > 0 ? blocks : [null]).map((block) => {
    const text = written.findLast((record) => writtenFor(block, record))?.text || null;
    return { key: keyOf(block), block, when: cueOf(block), text };
  });
}

/** The user's own plan for the risky block that holds `hour`, as `{ when, text }`. `orGeneral` accepts any of theirs. */
export function ifThenAt({ timeline, profile, records, hour, orGeneral = false }) {
  const plans = ifThenPlans({ timeline, index: timeline.current.index, profile, records }).filter(({ text }) => text);
  const own = plans.find(({ block }) => block && blockHolds(block, hour));
  if (own) return { when: own.when, text: own.text };
  return orGeneral && plans.length > 0 ? { when: cueOf(null), text: plans[0].text } : null;
}
