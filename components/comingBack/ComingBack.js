import { StyleSheet } from "react-native";
import { useComingBack } from "../../hooks/useComingBack";
import { formatDay } from "../../utils/format/dates";
import { describeLimit } from "../../utils/plan/standing";
import { daysBetween } from "../../utils/time/days";
import { Button, Notice } from "../ui";

const Answer = (props) => <Button small kind="plain" style={styles.answer} {...props} />;

function nameDays(days, today) {
  if (days.length === 1) return daysBetween(days[0], today) === 1 ? "yesterday" : `on ${formatDay(days[0], "weekday")}`;
  return `on ${days.length} days from ${formatDay(days[0])} to ${formatDay(days.at(-1))}`;
}

/** Today's card for days with nothing logged, and then for the step that was left. */
export function ComingBack() {
  const { today, timeline, days, offer, answer, resume, carryOn } = useComingBack();
  if (days.length > 0) {
    return (
      <Notice
        testID="coming-back"
        title="Good to see you"
        text={`Nothing was logged ${nameDays(days, today)}. Either answer is fine.`}
      >
        <Answer label="I used none" testID="absence-none" onPress={() => answer("none")} />
        <Answer label="I didn’t track" testID="absence-untracked" onPress={() => answer("untracked")} />
      </Notice>
    );
  }
  if (!offer) return null;
  const { step, quitDate } = offer;
  const limit = describeLimit(step.dailyLimit, timeline.plan.unit).toLowerCase();
  const effect =
    quitDate === timeline.quitDate ? "keeps your quit date" : `moves your quit date to ${formatDay(quitDate, "full")}`;
  return (
    <Notice
      key="offer"
      testID="resume-offer"
      aria-live="polite"
      title="Pick up where you left off?"
      text={`You were on step ${step.index + 1}, ${limit}. Taking it again from today ${effect}.`}
    >
      <Answer label={`Resume step ${step.index + 1}`} testID="resume-step" onPress={resume} />
      <Answer label="Carry on" testID="resume-decline" onPress={carryOn} />
    </Notice>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1, flexShrink: 1 } });
