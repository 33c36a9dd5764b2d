import { router } from "expo-router";
import { StorageNotice } from "../components/shell";
import { SignInButton } from "../components/account";
import { Button, Page, PageTitle, Text } from "../components/ui";
import { Descent } from "../components/welcome";
import { DISCLAIMER } from "../content/disclaimer";

export default function WelcomeScreen() {
  return (
    <Page
      footer={
        <>
          <Button testID="welcome-start" label="Start" onPress={() => router.push("/questionnaire")} />
          <SignInButton testID="welcome-sign-in" label="Sign in" />
        </>
      }
    >
      <Text variant="capitals" tone="faint">
        Nicotine Quit Planner
      </Text>
      <StorageNotice />
      <Descent />
      <PageTitle
        title="Step down to zero"
        subtitle="A few questions give you a staircase of daily limits and a quit date. Going over never sends you back."
      />
      <Text variant="caption" tone="faint">
        {DISCLAIMER}
      </Text>
      <Button
        small
        kind="quiet"
        label="Privacy and terms"
        testID="welcome-legal"
        onPress={() => router.push("/about/privacy")}
      />
    </Page>
  );
}
