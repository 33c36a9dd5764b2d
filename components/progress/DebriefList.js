import { router } from "expo-router";
import { FlatList, View } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { formatAmount, formatQuantity } from "../../utils/format/amounts";
import { formatDuration, formatNearDay } from "../../utils/format/dates";
import { isKnown } from "../../utils/progress/debriefs";
import { MINUTE_MS } from "../../utils/time/days";
import { Glyph, Text, Touch, useColumn } from "../ui";

function DebriefRow({ row, debrief: { date, used, limit, longestGapMin, note }, today }) {
  const styles = useStyles();
  return (
    <Touch testID={`debrief-${date}`} onPress={() => router.push(`/debrief/${date}`)} style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{formatNearDay(date, today)}</Text>
        {isKnown(row) ? (
          <Text variant="label" tone="muted">
            {formatAmount(used, row.unit)} of {formatQuantity(limit, row.unit)} · longest gap{" "}
            {formatDuration(longestGapMin * MINUTE_MS)}
          </Text>
        ) : null}
        <Text variant="label" tone="faint">
          {note}
        </Text>
      </View>
      <Glyph name="right" size={16} tone="faint" />
    </Touch>
  );
}

/** The page's list. Only the days near the screen are worked out and drawn, so a year opens like a week. */
export function DebriefList({ days, today, debriefFor, children }) {
  const styles = useStyles();
  const header = (
    <>
      {children}
      <Text variant="capitals" tone="faint" heading={2}>
        Daily debriefs
      </Text>
    </>
  );
  return (
    <FlatList
      testID="debrief-list"
      data={days}
      keyExtractor={(row) => row.day}
      renderItem={({ item }) => <DebriefRow row={item} debrief={debriefFor(item)} today={today} />}
      initialNumToRender={3}
      maxToRenderPerBatch={6}
      windowSize={3}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={[useColumn(), styles.content]}
    />
  );
}

const useStyles = themed((colors) => ({
  content: { paddingVertical: space.lg },
  header: { gap: space.xl },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.card,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: 2 },
}));
