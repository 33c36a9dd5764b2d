import { useSelector } from "react-redux";
import { PACES } from "../../constants/paces";
import { selectToday } from "../../storage/selectors";
import { formatCount } from "../../utils/format/amounts";
import { formatDay } from "../../utils/format/dates";
import { answersFromForm } from "../../utils/input/answersForm";
import { previewTimeline } from "../../utils/plan/timeline";
import { Choices } from "../forms";

export function PaceFields({ form }) {
  const today = useSelector(selectToday);
  const answers = answersFromForm(form.getValues());
  const options = Object.entries(PACES).map(([pace, { label, stepDays }]) => {
    const { quitDate, steps } = previewTimeline({ ...answers, pace }, today);
    const drops = formatCount(steps.length - 1, "drop");
    return {
      value: pace,
      label,
      testID: `pace-${pace}`,
      detail: `Quit on ${formatDay(quitDate, "full")}\n${drops}, ${stepDays} days apart`,
    };
  });
  return <Choices control={form.control} name="pace" label="Pace" options={options} />;
}
