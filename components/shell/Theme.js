import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { View, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { SchemeContext } from "../../context/theme";
import { palettes } from "../../src/design";
import { paperTheme } from "./paperTheme";

function libraryThemes(scheme) {
  const [colors, dark] = [palettes[scheme], scheme === "dark"];
  const router = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } };
  return { paper: paperTheme(colors, dark), router };
}

const THEMES = { light: libraryThemes("light"), dark: libraryThemes("dark") };

/** Follows the system's light or dark setting, for our own parts and the libraries'. */
export function Theme({ children }) {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <SchemeContext value={scheme}>
      <StatusBar style="auto" />
      <ThemeProvider value={THEMES[scheme].router}>
        <PaperProvider theme={THEMES[scheme].paper}>
          {/* A sheet opened by a link has no screen behind it. */}
          <View style={{ flex: 1, backgroundColor: palettes[scheme].page }}>{children}</View>
        </PaperProvider>
      </ThemeProvider>
    </SchemeContext>
  );
}
