import { Stack } from "expo-router";
import { useSelector } from "react-redux";
import { SignInPrompt } from "../components/account";
import { Launch, Theme, Trouble } from "../components/shell";
import { useAlertTaps } from "../hooks/useAlerts";
import { motion } from "../src/design";
import { selectOnboarded, selectTimeline, selectUnlocked } from "../storage/selectors";

export const ErrorBoundary = Trouble;

// A link straight to a sheet or an inner page still has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

const PAGE = { headerShown: false, animation: "fade", animationDuration: motion.quickMs };
const SHEET = { presentation: "transparentModal", contentStyle: { backgroundColor: "transparent" } };

function Routes() {
  const onboarded = useSelector(selectOnboarded);
  const started = useSelector((state) => selectTimeline(state) !== null);
  const unlocked = useSelector(selectUnlocked);
  useAlertTaps();
  return (
    <Stack screenOptions={PAGE}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded || !started}>
        <Stack.Screen name="questionnaire" />
      </Stack.Protected>
      <Stack.Protected guard={onboarded && !started}>
        <Stack.Screen name="results" />
      </Stack.Protected>
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="paywall" />
        <Stack.Screen name="setting/[name]" />
        <Stack.Screen name="step/[index]" options={SHEET} />
      </Stack.Protected>
      <Stack.Protected guard={unlocked}>
        <Stack.Screen name="day-log" />
        <Stack.Screen name="panic" />
        <Stack.Screen name="debrief/[day]" />
        <Stack.Screen name="pick-day" options={SHEET} />
        <Stack.Screen name="entry" options={SHEET} />
      </Stack.Protected>
      <Stack.Screen name="sign-in" />
      <Stack.Screen name="about/[text]" />
    </Stack>
  );
}

export default function Root() {
  return (
    <Theme>
      <Launch>
        <Routes />
        <SignInPrompt />
      </Launch>
    </Theme>
  );
}
