import { formatDay, formatDuration } from "../../utils/format/dates";
import { MINUTE_MS, dayOf } from "../../utils/time/days";
import { Group, Row, Text } from "../ui";

function statusOf({ achievedAt, inDoubt, toGo }, isNext) {
  if (achievedAt === null) return isNext ? `Pending, ${formatDuration(toGo + MINUTE_MS - 1)} to go` : "Pending";
  return inDoubt ? "Achieved, to confirm on Today" : `Achieved ${formatDay(dayOf(achievedAt))}`;
}

export function Milestones({ milestones }) {
  const next = milestones.find(({ achievedAt }) => achievedAt === null);
  const caveat = (
    <Text variant="caption" tone="faint">
      Time without a use. Once reached, a milestone stays yours. Bodies differ, and this is not medical advice.
    </Text>
  );
  return (
    <Group title="Milestones" footer={caveat}>
      {milestones.map((milestone) => {
        const achieved = milestone.achievedAt !== null;
        return (
          <Row
            key={milestone.key}
            testID={`milestone-${milestone.key}`}
            glyph={achieved ? "check" : "today"}
            glyphTone={achieved ? "sage" : "faint"}
            label={
              <>
                <Text variant="strong">{milestone.title}</Text>
                <Text
                  variant="label"
                  tone={achieved ? "sage" : "muted"}
                >{` · ${statusOf(milestone, milestone === next)}`}</Text>
              </>
            }
            detail={milestone.text}
          />
        );
      })}
    </Group>
  );
}
