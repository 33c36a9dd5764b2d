import { KeyboardAvoidingView, ScrollView, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themed } from "../../context/theme";
import { WIDEST_CONTENT, gutterFor, space } from "../../src/design";
import { GlyphButton } from "./Button";
import { Text } from "./Text";

/** The style of a page's column: side padding, and centred on a tablet. */
export function useColumn() {
  const { width } = useWindowDimensions();
  return { width: "100%", maxWidth: WIDEST_CONTENT, alignSelf: "center", paddingHorizontal: gutterFor(width) };
}

export function PageTitle({ title, subtitle }) {
  const styles = useStyles();
  return (
    <View style={styles.titles}>
      <Text variant="title" heading={1}>
        {title}
      </Text>
      {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
    </View>
  );
}

/** The row above a page that is not a tab: a way back or out, and anything beside it. */
export function PageBar({ glyph = "left", label = "Back", onPress, testID, children }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <GlyphButton glyph={glyph} label={label} onPress={onPress} testID={testID} style={styles.barButton} />
      {children}
    </View>
  );
}

/** A page's scrolling column. `first` when nothing is above it. It takes focus, so the keyboard can scroll it. */
export function PageScroll({ first, compact, ...rest }) {
  const styles = useStyles();
  const content = [useColumn(), styles.content, first && styles.firstContent, compact && styles.compact];
  return <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={content} {...rest} />;
}

/**
 * A screen, clear of the status bar, the home bar and the keyboard. `top` and `footer` stay put while the rest
 * scrolls. With `ownScroll` the children bring their own list. `inTabs` leaves the bottom edge to the tab bar.
 * A new `scrollKey` starts again from the top.
 */
export function Page({ title, subtitle, top, footer, inTabs, ownScroll, scrollRef, scrollKey, testID, children }) {
  const styles = useStyles();
  const column = useColumn();
  const insets = useSafeAreaInsets();
  const edges = {
    paddingTop: insets.top,
    paddingBottom: inTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page} testID={testID}>
      <View role="main" style={[styles.page, edges]}>
        {top ? <View style={[column, styles.top, inTabs && styles.tabTop]}>{top}</View> : null}
        {ownScroll ? (
          children
        ) : (
          <PageScroll key={scrollKey} ref={scrollRef} first={!top}>
            {title ? <PageTitle title={title} subtitle={subtitle} /> : null}
            {children}
          </PageScroll>
        )}
        {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  top: { paddingTop: space.sm, gap: space.sm },
  tabTop: { paddingTop: space.lg, paddingBottom: space.xs },
  content: { flexGrow: 1, gap: space.xl, paddingTop: space.sm, paddingBottom: space.xl },
  firstContent: { paddingTop: space.lg },
  compact: { gap: space.md },
  footer: { gap: space.sm, paddingVertical: space.md },
  titles: { gap: space.xs },
  bar: { flexDirection: "row", alignItems: "center", gap: space.sm },
  barButton: { marginLeft: -space.md },
}));
