import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { Snackbar } from "react-native-paper";
import { UNITS } from "../../constants/products";
import { themed } from "../../context/theme";
import { useLogging } from "../../hooks/useLogging";
import { LIVE_IN_BROWSER } from "../../services/feedback";
import { corner, space } from "../../src/design";
import { formatAmount, formatQuantity } from "../../utils/format/amounts";
import { Button, Glyph, Text, Touch, useColumn } from "../ui";

// The toast's five seconds are timed by useLogging, which starts them again on each tap.
const keepOpen = () => {};

const TOAST_ROOM = 160;

function Toast({ toast, onUndo }) {
  const styles = useStyles();
  return (
    <View aria-live={LIVE_IN_BROWSER} style={[useColumn(), styles.toastRoom]}>
      {toast ? (
        <Snackbar
          visible
          accessibilityLiveRegion="none"
          duration={Infinity}
          onDismiss={keepOpen}
          elevation={0}
          wrapperStyle={styles.toastWrapper}
          style={styles.toast}
          contentStyle={styles.toastContent}
        >
          <View style={styles.toastRow}>
            <Text variant="label" style={styles.toastText}>
              {toast.text}
              {toast.spoken ? <Text variant="label" tone="muted">{` · ${toast.spoken}`}</Text> : null}
            </Text>
            {toast.log ? (
              <Touch testID="undo" onPress={onUndo} style={styles.undo}>
                <Text variant="strong">Undo</Text>
              </Touch>
            ) : null}
          </View>
        </Snackbar>
      ) : null}
    </View>
  );
}

const Buttons = memo(function Buttons({ unit, unlocked, onLog }) {
  const styles = useStyles();
  const { quickAdds } = UNITS[unit];
  return (
    <View style={styles.buttons}>
      {unlocked && quickAdds.length > 0 ? (
        <View style={styles.row}>
          {quickAdds.map((quantity) => (
            <Button
              key={quantity}
              small
              kind="plain"
              label={`+${formatAmount(quantity, unit)}`}
              aria-label={`Log ${formatQuantity(quantity, unit)}`}
              testID={`log-${quantity}`}
              onPress={() => onLog(quantity)}
              style={styles.quickAdd}
            />
          ))}
        </View>
      ) : null}
      <View style={styles.row}>
        {unlocked ? (
          <Touch
            testID="panic-button"
            aria-label="Panic: get through a craving"
            onPress={() => router.push("/panic")}
            style={styles.panic}
          >
            <Glyph name="wave" />
            <Text variant="label">Panic</Text>
          </Touch>
        ) : null}
        <Touch
          testID="log-button"
          aria-label={`Log ${formatQuantity(1, unit)}`}
          onPress={() => onLog(1)}
          style={styles.log}
        >
          <Glyph name={unlocked ? "plus" : "lock"} size={24} tone="onInk" />
          <Text variant="figure" tone="onInk">
            Log
          </Text>
        </Touch>
      </View>
    </View>
  );
});

/** Log and Panic, fixed above the tabs. The toast floats over the page above them, so nothing covers Log. */
export function LogDock({ unit, unlocked }) {
  const column = useColumn();
  const { log, toast, undo } = useLogging();
  return (
    <>
      <Toast toast={toast} onUndo={undo} />
      <View style={column}>
        <Buttons unit={unit} unlocked={unlocked} onLog={log} />
      </View>
    </>
  );
}

const useStyles = themed((colors) => ({
  buttons: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
  row: { flexDirection: "row", gap: space.sm },
  quickAdd: { flex: 1 },
  panic: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 88,
    paddingHorizontal: space.md,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  log: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: 68,
    borderRadius: corner.card,
    backgroundColor: colors.ink,
  },
  // Laid over the foot of the page. TalkBack cannot find a view that lies outside its parent.
  toastRoom: { height: TOAST_ROOM, marginTop: -TOAST_ROOM, justifyContent: "flex-end", pointerEvents: "box-none" },
  toastWrapper: { position: "relative", paddingBottom: 0, paddingHorizontal: 0 },
  toast: { margin: 0, backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.outline },
  toastContent: { marginVertical: 0, marginRight: 0 },
  toastRow: { flexDirection: "row", alignItems: "center", minHeight: 46 },
  toastText: { flex: 1, paddingVertical: space.xs },
  undo: { justifyContent: "center", paddingHorizontal: space.lg },
}));
