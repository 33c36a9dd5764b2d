import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useNavigation } from "expo-router";
import { View, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themed } from "../../context/theme";
import { corner, motion, space } from "../../src/design";
import { SaveFailing } from "../shell";
import { GlyphButton, Text, useColumn } from "../ui";
import { SheetHost } from "./SheetHost";

const TIMING = { duration: motion.settleMs };

// The library's handle and background claim to be sliders, so these plain ones stand in.
function Handle() {
  return <View style={useStyles().handle} />;
}

function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

/**
 * The whole of a route that is presented as a sheet. `onClose` is asked for by the close button, the backdrop, a drag
 * down, Escape and Back. While `guarded`, dragging is off, so that `onClose` can ask a question first. `height` is for
 * a short sheet; `actions` sit beside the title.
 */
export function Sheet({ title, actions, onClose, guarded, height, footer, scrollRef, testID, children }) {
  const styles = useStyles();
  const column = useColumn();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const screen = useWindowDimensions();
  const tallest = screen.height - insets.top - space.xl;
  const snapPoint = height ? Math.min(tallest, height * screen.fontScale + insets.bottom) : tallest;
  return (
    <SheetHost label={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <View onStartShouldSetResponder={() => true} onResponderRelease={onClose} style={styles.backdrop} />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={[snapPoint]}
          topInset={insets.top}
          enableDynamicSizing={false}
          // Room to over-drag hangs below the screen, and a browser scrolls the whole sheet into it to show a field.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose={!guarded}
          // The library scrolls a moving sheet back to its top, so a tall one stays put and only its content shrinks.
          keyboardBehavior={height ? "interactive" : "extend"}
          keyboardBlurBehavior="restore"
          animationConfigs={TIMING}
          handleComponent={Handle}
          backgroundComponent={Background}
          // A drag reports only once the sheet has slid away, by when Back may have closed it already.
          onClose={() => navigation.isFocused() && onClose()}
        >
          <View testID={testID} style={[styles.fill, { paddingBottom: insets.bottom }]}>
            <View style={[column, styles.header]}>
              <Text variant="section" heading={1} style={styles.fill}>
                {title}
              </Text>
              {actions}
              <GlyphButton glyph="close" label="Close" onPress={onClose} testID="sheet-close" style={styles.close} />
            </View>
            <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
              <View style={[column, styles.content]}>
                <SaveFailing />
                {children}
              </View>
            </BottomSheetScrollView>
            {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
    </SheetHost>
  );
}

const useStyles = themed((colors) => ({
  fill: { flex: 1 },
  backdrop: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.page,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: corner.round,
    backgroundColor: colors.outline,
  },
  header: { flexDirection: "row", alignItems: "center", paddingVertical: space.xs },
  close: { marginRight: -space.md },
  content: { gap: space.xl, paddingTop: space.xs, paddingBottom: space.xl },
  footer: { gap: space.sm, paddingVertical: space.md },
}));
