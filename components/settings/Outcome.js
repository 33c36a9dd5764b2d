import { useEffect } from "react";
import { announce } from "../../services/feedback";
import { ErrorText, Text } from "../ui";

/** How the latest job in a group ended. */
export function Outcome({ report, error }) {
  useEffect(() => {
    if (report) announce(report);
  }, [report]);
  return report ? (
    <Text variant="label" tone="muted" role="status" aria-live="polite">
      {report}
    </Text>
  ) : (
    <ErrorText>{error}</ErrorText>
  );
}
