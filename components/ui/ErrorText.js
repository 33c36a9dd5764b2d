import { useEffect } from "react";
import { announce } from "../../services/feedback";
import { Text } from "./Text";

/** An inline error, spoken when it appears. Draws nothing without a message. */
export function ErrorText({ children: message, ...rest }) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
  return message ? (
    <Text variant="label" tone="red" role="alert" aria-live="polite" {...rest}>
      {message}
    </Text>
  ) : null;
}
