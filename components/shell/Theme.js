import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { View, useColorScheme } from "react-native";
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from "react-native-paper";
import { SchemeContext } from "../../context/theme";
import { corner, palettes } from "../../src/design";

function libraryThemes(base, colors) {
  const levels = Object.fromEntries([1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.card]));
  const paper = {
    ...base,
    roundness: corner.control,
    colors: {
      ...base.colors,
      primary: colors.ink,
      onPrimary: colors.onInk,
      background: colors.page,
      onBackground: colors.ink,
      surface: colors.card,
      onSurface: colors.ink,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.muted,
      inverseSurface: colors.ink,
      inverseOnSurface: colors.onInk,
      inversePrimary: colors.onInk,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      error: colors.red,
      backdrop: colors.scrim,
      elevation: { level0: "transparent", ...levels },
    },
  };
  const router = { ...DefaultTheme, dark: base.dark, colors: { ...DefaultTheme.colors, background: colors.page } };
  return { paper, router };
}

const THEMES = {
  light: libraryThemes(MD3LightTheme, palettes.light),
  dark: libraryThemes(MD3DarkTheme, palettes.dark),
};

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
