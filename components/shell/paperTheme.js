import { corner } from "../../src/design";

/** Every Material colour in terms of our tokens, so that none of Paper's purple can show. */
export function paperTheme(colors, dark) {
  const roles = {
    primary: [colors.ink, colors.onInk],
    secondary: [colors.muted, colors.onInk],
    tertiary: [colors.sage, colors.onInk],
    error: [colors.red, colors.onInk],
    primaryContainer: [colors.inset, colors.ink],
    secondaryContainer: [colors.inset, colors.ink],
    tertiaryContainer: [colors.sageWash, colors.ink],
    errorContainer: [colors.card, colors.red],
    background: [colors.page, colors.ink],
    surface: [colors.card, colors.ink],
    surfaceVariant: [colors.hairline, colors.muted],
    surfaceDisabled: [colors.inset, colors.faint],
  };
  const paired = Object.entries(roles).flatMap(([role, [ground, text]]) => [
    [role, ground],
    [`on${role[0].toUpperCase()}${role.slice(1)}`, text],
  ]);
  const levels = [1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.card]);
  return {
    dark,
    roundness: corner.control,
    colors: {
      ...Object.fromEntries(paired),
      inverseSurface: colors.ink,
      inverseOnSurface: colors.onInk,
      inversePrimary: colors.onInk,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      shadow: colors.scrim,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: { level0: "transparent", ...Object.fromEntries(levels) },
    },
  };
}
