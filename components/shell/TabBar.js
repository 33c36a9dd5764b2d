import { StyleSheet, View } from "react-native";
import { themed } from "../../context/theme";
import { WIDEST_CONTENT, space } from "../../src/design";
import { Glyph, Text, Touch } from "../ui";

export const TABS = [
  { route: "index", name: "today", label: "Today" },
  { route: "staircase", name: "staircase", label: "Staircase" },
  { route: "coach", name: "coach", label: "Coach" },
  { route: "progress", name: "progress", label: "Progress" },
  { route: "settings", name: "settings", label: "Settings" },
];

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, name, label }) => {
          const selected = state.routes[state.index].name === route;
          const tone = selected ? "ink" : "faint";
          return (
            <Touch
              key={route}
              role="tab"
              aria-selected={selected}
              testID={`tab-${name}`}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View style={[styles.marker, selected && styles.selectedMarker]} />
              <Glyph name={name} tone={tone} />
              <Text
                variant="caption"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={selected && styles.selectedLabel}
              >
                {label}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: { backgroundColor: colors.page, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  tabs: { flexDirection: "row", width: "100%", maxWidth: WIDEST_CONTENT, alignSelf: "center" },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingBottom: space.xs },
  marker: { width: 24, height: 2, marginBottom: space.xs },
  selectedMarker: { backgroundColor: colors.ink },
  selectedLabel: { fontWeight: "600" },
}));
