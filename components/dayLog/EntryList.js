import { router } from "expo-router";
import { memo, useMemo, useState } from "react";
import { FlatList, View } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { formatQuantity } from "../../utils/format/amounts";
import { formatClock, formatDuration } from "../../utils/format/dates";
import { clockMinutesOf } from "../../utils/logs/summary";
import { MINUTE_MS } from "../../utils/time/days";
import { Button, Glyph, Text, Touch, useColumn } from "../ui";

const Entry = memo(function Entry({ log, gap, first, last }) {
  const styles = useStyles();
  const notes = [log.source === "manual" && "Manual", gap >= MINUTE_MS && `after ${formatDuration(gap)}`].filter(
    Boolean,
  );
  return (
    <Touch
      testID="log-entry"
      accessibilityHint="Edit or delete"
      onPress={() => router.push({ pathname: "/entry", params: { day: log.day, id: log.id } })}
      style={styles.entry}
    >
      <View style={styles.rail}>
        <View style={[styles.line, first && styles.noLine]} />
        <View style={[styles.dot, log.source === "tap" && styles.tapped]} />
        <View style={[styles.line, last && styles.noLine]} />
      </View>
      <View style={styles.words}>
        <Text variant="strong">{formatClock(clockMinutesOf(log))}</Text>
        {notes.length > 0 ? (
          <Text variant="caption" tone="faint">
            {notes.join(" · ")}
          </Text>
        ) : null}
      </View>
      <Text tone="muted" style={styles.quantity}>
        {formatQuantity(log.quantity, log.unit)}
      </Text>
      <Glyph name="right" size={16} tone="faint" />
    </Touch>
  );
});

const SCREENFUL = 12;

/** The day's timeline. Only the rows near the screen are drawn, so 2,000 entries scroll like 20. */
export function EntryList({ logs, header }) {
  const styles = useStyles();
  const column = useColumn();
  const [latestFirst, setLatestFirst] = useState(false);
  const rows = useMemo(() => (latestFirst ? logs && [...logs].reverse() : logs), [logs, latestFirst]);

  function renderEntry({ item, index }) {
    const before = rows[latestFirst ? index + 1 : index - 1];
    const gap = before ? Date.parse(item.at) - Date.parse(before.at) : 0;
    return <Entry log={item} gap={gap} first={index === 0} last={index === rows.length - 1} />;
  }

  return (
    <FlatList
      testID="entry-list"
      data={rows}
      keyExtractor={(log) => log.id}
      renderItem={renderEntry}
      initialNumToRender={SCREENFUL}
      windowSize={7}
      ListHeaderComponent={
        <>
          {header}
          {logs?.length > SCREENFUL ? (
            <Button
              small
              kind="quiet"
              testID="entry-order"
              label={latestFirst ? "Show earliest first" : "Show latest first"}
              onPress={() => setLatestFirst(!latestFirst)}
              style={styles.order}
            />
          ) : null}
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        logs && (
          <Text tone="muted" centered style={styles.empty}>
            Nothing is logged on this day. If one slipped past, use “Add missed”.
          </Text>
        )
      }
      contentContainerStyle={column}
    />
  );
}

const useStyles = themed((colors) => ({
  header: { gap: space.md, paddingVertical: space.sm },
  order: { alignSelf: "flex-end", marginVertical: -space.sm, marginRight: -space.md },
  entry: { flexDirection: "row", alignItems: "center", gap: space.md, minHeight: 56, paddingHorizontal: space.xs },
  rail: { alignSelf: "stretch", alignItems: "center" },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  noLine: { opacity: 0 },
  dot: { width: 12, height: 12, borderRadius: corner.round, borderWidth: 2, borderColor: colors.ink },
  tapped: { backgroundColor: colors.ink },
  words: { flex: 1, paddingVertical: space.sm },
  quantity: { maxWidth: "45%", textAlign: "right" },
  empty: { padding: space.xxl },
}));
