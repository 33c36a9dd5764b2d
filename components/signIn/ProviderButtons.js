import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import { use } from "react";
import { StyleSheet, View } from "react-native";
import { SchemeContext } from "../../context/theme";
import { useProviders } from "../../hooks/useProviders";
import { askApple, askGoogle } from "../../services/account/providers";
import { corner, space } from "../../src/design";
import { Button } from "../ui";

/** A button for each provider that the server has set up for this platform. */
export function ProviderButtons({ signInWith }) {
  const { apple, google } = useProviders();
  const dark = use(SchemeContext) === "dark";
  if (!apple && !google) return null;
  return (
    <View style={styles.buttons}>
      {apple ? (
        <AppleAuthenticationButton
          testID="sign-in-apple"
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={AppleAuthenticationButtonStyle[dark ? "WHITE" : "WHITE_OUTLINE"]}
          cornerRadius={corner.control}
          style={styles.apple}
          onPress={() => signInWith("apple", askApple)}
        />
      ) : null}
      {google ? (
        <Button
          kind="plain"
          label="Continue with Google"
          testID="sign-in-google"
          onPress={() => signInWith("google", () => askGoogle(google))}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
  apple: { height: 52 },
});
