import { leaveScreen } from "../../hooks/navigation";
import { Button } from "../ui";

export function PanicActions({ stage, answer, finishEarly, goAgain }) {
  const buttons = {
    breathing: [{ label: "Finish early", kind: "plain", testID: "panic-finish", onPress: finishEarly }],
    asking: [
      { label: "Yes, it passed", testID: "panic-passed", onPress: () => answer("passed") },
      { label: "I used", kind: "plain", testID: "panic-used", onPress: () => answer("used") },
      { label: "Still craving", kind: "plain", testID: "panic-ongoing", onPress: () => answer("ongoing") },
    ],
    passed: [{ label: "Done", testID: "panic-done", onPress: leaveScreen }],
    ongoing: [{ label: "Another round", testID: "panic-again", onPress: goAgain }],
  };
  return buttons[stage]?.map((button) => <Button key={button.testID} {...button} />);
}
