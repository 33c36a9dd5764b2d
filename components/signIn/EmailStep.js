import { StyleSheet, View } from "react-native";
import { goHome, leaveScreen } from "../../hooks/navigation";
import { useLegalPages } from "../../hooks/useLegalPages";
import { Field } from "../forms";
import { Button, ErrorText, Page, PageBar } from "../ui";
import { ProviderButtons } from "./ProviderButtons";

const HEADINGS = {
  plain: { title: "Sign in", subtitle: "Keep your plan and logs safe, and get them back on any phone." },
  purchase: {
    title: "Sign in first",
    subtitle: "Your plan needs an account to belong to. Then it starts straight away.",
  },
  expired: { title: "Sign in again", subtitle: "Your session has ended. Your plan and logs are still on this device." },
  guestExpired: { title: "Sign in", subtitle: "Your answers are on this device. Sign in to keep a copy of them." },
};

export function EmailStep({ reason, control, clearError, error, sendCode, signInWith }) {
  const openLegal = useLegalPages();
  return (
    <Page
      testID="sign-in"
      {...HEADINGS[reason]}
      top={<PageBar glyph="close" label="Close" testID="sign-in-close" onPress={leaveScreen} />}
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          <Button label="Send the code" testID="send-code" onPress={sendCode} />
        </>
      }
    >
      <Field
        control={control}
        name="email"
        label="Email address"
        hint="You get a code by email. There is no password, and a new address makes a new account."
        testID="email-input"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChange={() => clearError("email")}
        onSubmitEditing={sendCode}
      />
      <ProviderButtons signInWith={signInWith} />
      {reason === "expired" ? (
        <Button kind="plain" label="Not now, back to logging" testID="back-to-logging" onPress={goHome} />
      ) : null}
      <View style={styles.links}>
        <Button small kind="quiet" label="Privacy" onPress={() => openLegal("privacy")} />
        <Button small kind="quiet" label="Terms" onPress={() => openLegal("terms")} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
