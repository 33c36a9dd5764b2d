import { ImpactFeedbackStyle, impactAsync, selectionAsync } from "expo-haptics";
import { AccessibilityInfo, Platform } from "react-native";

// Some devices have no motor, and nothing depends on the buzz.
const harmless = () => {};

export const feelTap = () => impactAsync(ImpactFeedbackStyle.Medium).catch(harmless);

export const feelChoice = () => selectionAsync().catch(harmless);

/** Browsers read live regions by themselves. iOS has none, and on Android `Text` drops `aria-live`. */
export function announce(message) {
  if (Platform.OS !== "web") AccessibilityInfo.announceForAccessibility(message);
}

/** The `aria-live` of a view whose news is also given to `announce`, so that Android does not say it twice. */
export const LIVE_IN_BROWSER = Platform.OS === "web" ? "polite" : "off";
