import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { NO_ADVICE_LINE } from "../../content/coach/prompts";
import { announce } from "../../services/feedback";
import { space } from "../../src/design";
import { selectToday } from "../../storage/selectors";
import { formatNearDay } from "../../utils/format/dates";
import { dayOf } from "../../utils/time/days";
import { Button, PageScroll, PageTitle, Text } from "../ui";
import { Exchange } from "./Exchange";
import { PromptList } from "./Prompts";

/**
 * Keeps the start of the latest exchange in view, so that a long reply is read from its first line. When earlier
 * messages are added above, it keeps the reader's place instead.
 */
function useScrolling(latestId) {
  const view = useRef(null);
  const sizes = useRef({ content: 0, latest: 0, kept: null });
  function settle(measured) {
    const { content, latest, kept } = Object.assign(sizes.current, measured);
    const y = kept && kept.latestId === latestId ? content - kept.content : content - latest - space.xl - space.md;
    if (latestId) view.current?.scrollTo({ y, animated: false });
  }
  return {
    scrollProps: { ref: view, onContentSizeChange: (_width, content) => settle({ content }), onLayout: () => settle() },
    onLatestLayout: (event) => settle({ latest: event.nativeEvent.layout.height }),
    keepPlace: () => (sizes.current.kept = { latestId, content: sizes.current.content }),
  };
}

/** Speaks a reply that comes while the chat is open. */
function useSpokenReply(latest) {
  const spoken = useRef(null);
  const text = latest?.reply?.text;
  const id = latest?.id;
  useEffect(() => {
    if (text && spoken.current) announce(`Coach: ${text} ${NO_ADVICE_LINE}`);
    spoken.current = id;
  }, [id, text]);
}

export function Thread({ exchanges, isNew, holdUp, showEarlier, send, retry }) {
  const today = useSelector(selectToday);
  const latest = exchanges.at(-1);
  const { scrollProps, onLatestLayout, keepPlace } = useScrolling(latest?.id);
  useSpokenReply(latest);
  const days = exchanges.map(({ at }) => dayOf(at));
  return (
    <PageScroll first keyboardDismissMode="interactive" {...scrollProps}>
      <PageTitle
        title="Coach"
        subtitle="Automatic answers from your own plan and logs. In a crisis, call a crisis line or your local emergency number."
      />
      {isNew ? <PromptList onPick={send} /> : null}
      {showEarlier ? (
        <Button
          small
          kind="plain"
          label="Show earlier messages"
          testID="chat-earlier"
          onPress={() => {
            keepPlace();
            showEarlier();
          }}
        />
      ) : null}
      <View style={styles.exchanges}>
        {exchanges.map(({ id, message, reply }, index) => (
          <View key={id} style={styles.exchange} onLayout={id === latest.id ? onLatestLayout : undefined}>
            {days[index] === days[index - 1] ? null : (
              <Text variant="capitals" tone="faint" centered heading={2}>
                {formatNearDay(days[index], today)}
              </Text>
            )}
            <Exchange message={message} reply={reply} live={id === latest.id} holdUp={holdUp} onRetry={retry} />
          </View>
        ))}
      </View>
    </PageScroll>
  );
}

const styles = StyleSheet.create({
  exchanges: { gap: space.lg },
  exchange: { gap: space.md },
});
