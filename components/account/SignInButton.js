import { router } from "expo-router";
import { useSelector } from "react-redux";
import { useAccount } from "../../hooks/useAccount";
import { selectAccount } from "../../storage/accountSelectors";
import { selectOnboarded } from "../../storage/selectors";
import { Button, Text } from "../ui";

/** Opens Sign-in or, once signed in, says so. Before there is a Settings tab, it is also the way to sign out. */
export function SignInButton(props) {
  const { signedIn, email, signOut } = useAccount();
  const expired = useSelector((state) => selectAccount(state).expired);
  const onboarded = useSelector(selectOnboarded);
  if (!signedIn || expired) return <Button kind="plain" onPress={() => router.push("/sign-in")} {...props} />;
  return (
    <>
      <Text variant="label" tone="muted" centered testID="signed-in-as">
        {email ? `Signed in as ${email}` : "Signed in"}
      </Text>
      {onboarded ? null : <Button small kind="quiet" label="Sign out" testID="welcome-sign-out" onPress={signOut} />}
    </>
  );
}
