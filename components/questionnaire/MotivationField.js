import { useWatch } from "react-hook-form";
import { MOTIVATION_LENGTH } from "../../constants/limits";
import { lengthOf } from "../../utils/records/checks";
import { Field } from "../forms";

export function MotivationField({ form: { control } }) {
  const motivation = useWatch({ control, name: "motivation" });
  return (
    <Field
      multiline
      control={control}
      name="motivation"
      testID="motivation-input"
      label="Your reason (optional)"
      placeholder="I want to…"
      hint={`${lengthOf(motivation.trim())} of ${MOTIVATION_LENGTH}`}
    />
  );
}
