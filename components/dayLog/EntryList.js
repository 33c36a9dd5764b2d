import { router } from "expo-router";
import { memo } from "react";
import { FlatList, View } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { formatQuantity } from "../../utils/format/amounts";
import { formatClock, formatDuration } from "../../utils/format/dates";
import { clockMinutesOf } from "../../utils/logs/summary";
import { MINUTE_MS } from "../../utils/time/days";
import { Glyph, Text, Touch, useColumn } from "../ui";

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

/** The day's timeline. Only the rows near the screen are drawn, so 2,000 entries scroll like 20. */
export function EntryList({ logs, header }) {
  const styles = useStyles();
  const column = useColumn();
  const empty = logs && (
    <Text tone="muted" centered style={styles.empty}>
      Nothing is logged on this day. If one slipped past, use “Add missed”.
    </Text>
  );
  return (
    <FlatList
      testID="entry-list"
      data={logs}
      keyExtractor={(log) => log.id}
      renderItem={({ item, index }) => (
        <Entry
          log={item}
          gap={index && Date.parse(item.at) - Date.parse(logs[index - 1].at)}
          first={index === 0}
          last={index === logs.length - 1}
        />
      )}
      initialNumToRender={12}
      windowSize={7}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      contentContainerStyle={column}
    />
  );
}

const useStyles = themed((colors) => ({
  header: { gap: space.md, paddingVertical: space.sm },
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
