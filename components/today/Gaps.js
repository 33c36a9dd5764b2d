import { useLongestGap, useSinceLastUse } from "../../hooks/useToday";
import { Figures } from "../ui";

export function Gaps({ today }) {
  return (
    <Figures
      items={[
        { label: "Since last use", value: useSinceLastUse(), testID: "since-last-use" },
        { label: "Longest gap today", value: useLongestGap(today), testID: "longest-gap" },
      ]}
    />
  );
}
