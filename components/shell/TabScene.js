import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";

/** In a browser, tabs that are out of sight stay in the page, where the keyboard would still reach them. */
export function TabScene({ children }) {
  return (
    <View inert={!useIsFocused()} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
