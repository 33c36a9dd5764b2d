import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { NO_ADVICE_LINE } from "../../content/coach/prompts";
import { themed } from "../../context/theme";
import { LIVE_IN_BROWSER } from "../../services/feedback";
import { corner, space } from "../../src/design";
import { helpLineFor } from "../../utils/coach/safety";
import { Button, Card, ErrorText, Notice, Text } from "../ui";

const PENDING_LINES = {
  offline: "Coach will reply when you're back online",
  expired: "Coach will reply once you have signed in again",
  server: "The server had trouble. Trying again…",
  device: "Coach will reply once this device has room to save",
};

/** A message that waits for the coach should not also wait for a pointer to help. */
function HelpMeanwhile({ text }) {
  const line = helpLineFor(text);
  return line ? <Notice tone="ochre" testID="chat-help" text={line} /> : null;
}

function Delivery({ message, holdUp, onRetry }) {
  const styles = useStyles();
  if (message.status === "failed") {
    return (
      <View testID="chat-failed" style={styles.delivery}>
        <ErrorText>The coach could not answer this.</ErrorText>
        <Button small kind="plain" label="Try again" testID="chat-retry" onPress={() => onRetry(message)} />
      </View>
    );
  }
  return message.status === "pending" ? (
    <View style={styles.delivery}>
      <Text variant="label" tone="muted" testID="chat-pending" style={styles.status}>
        {PENDING_LINES[holdUp] ?? "Sending…"}
      </Text>
      {holdUp === "expired" ? (
        <Button small kind="plain" label="Sign in" onPress={() => router.push("/sign-in")} />
      ) : null}
    </View>
  ) : null;
}

/** A message with its reply, or with how its delivery stands. A `live` one is read out as it changes. */
export const Exchange = memo(function Exchange({ message, reply, live, holdUp, onRetry }) {
  const styles = useStyles();
  return (
    <View style={styles.exchange}>
      {message ? (
        <View accessible role="article" aria-label={`You: ${message.text}`} testID="chat-message" style={styles.own}>
          <Text selectable tone="onInk">
            {message.text}
          </Text>
        </View>
      ) : null}
      <View aria-live={live ? LIVE_IN_BROWSER : "off"}>
        {reply ? (
          <Card
            accessible
            role="article"
            aria-label={`Coach: ${reply.text} ${NO_ADVICE_LINE}`}
            testID="chat-reply"
            tone={reply.safety ? "ochre" : undefined}
            style={styles.reply}
          >
            <Text selectable>{reply.text}</Text>
            <Text variant="caption" tone="muted">
              {NO_ADVICE_LINE}
            </Text>
          </Card>
        ) : (
          <View style={styles.exchange}>
            <Delivery message={message} holdUp={holdUp} onRetry={onRetry} />
            <HelpMeanwhile text={message.text} />
          </View>
        )}
      </View>
    </View>
  );
});

const useStyles = themed((colors) => ({
  exchange: { gap: space.sm },
  own: {
    alignSelf: "flex-end",
    maxWidth: "85%",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
    borderRadius: corner.card,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.ink,
  },
  reply: {
    alignSelf: "flex-start",
    maxWidth: "92%",
    gap: space.sm,
    paddingVertical: space.md,
    borderTopLeftRadius: space.xs,
  },
  delivery: { alignItems: "flex-end", gap: space.sm },
  status: { textAlign: "right" },
}));
