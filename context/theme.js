import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { palettes } from "../src/design";

export const SchemeContext = createContext("light");

export const useColors = () => palettes[use(SchemeContext)];

/** Turns `(colors) => styles` into a hook. Each theme's sheet is made once. */
export function themed(describe) {
  const sheets = {};
  return function useStyles() {
    const scheme = use(SchemeContext);
    return (sheets[scheme] ??= StyleSheet.create(describe(palettes[scheme])));
  };
}
