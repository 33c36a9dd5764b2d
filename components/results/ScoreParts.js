import { SCORE_PARTS } from "../../content/score";
import { MOST_POINTS } from "../../utils/plan/score";
import { Group, Row } from "../ui";

export function ScoreParts({ points }) {
  return (
    <Group title="What made the score">
      {Object.entries(SCORE_PARTS).map(([part, label]) => (
        <Row key={part} label={label} value={`${points[part]} of ${MOST_POINTS[part]}`} />
      ))}
    </Group>
  );
}
