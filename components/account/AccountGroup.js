import { router } from "expo-router";
import { useAccount, useSyncStatus } from "../../hooks/useAccount";
import { describeSync } from "../../utils/sync/wording";
import { Card, Confirm, ErrorText, Group, Row, Waiting } from "../ui";
import { SignOutQuestion } from "./SignOutQuestion";

const openSignIn = () => router.push("/sign-in");

function SyncRow({ status, account }) {
  const { value, detail } = describeSync(status);
  return (
    <Row
      label={account.syncing ? "Syncing…" : `Sync: ${value}`}
      detail={detail}
      testID="sync-status"
      onPress={status.expired ? undefined : account.syncNow}
    />
  );
}

export function AccountGroup() {
  const account = useAccount();
  const status = useSyncStatus();
  const { signedIn, email, confirming, ask } = account;
  const what = signedIn ? "account" : "data";
  const signOut =
    confirming === "signOut" ? (
      <SignOutQuestion account={account} />
    ) : (
      <Row label="Sign out" testID="sign-out" onPress={() => ask("signOut")} />
    );
  const footer = (
    <>
      <ErrorText>{account.error}</ErrorText>
      <Waiting label={account.waiting} />
    </>
  );
  return (
    <Group title="Account" footer={footer}>
      {signedIn && !status.expired ? (
        <Row label="Signed in" detail={email} testID="account-email" />
      ) : (
        <Row
          label={signedIn ? "Sign in again" : "Sign in"}
          detail={email ?? "Keep your plan safe, and get it back on any phone"}
          testID="settings-sign-in"
          onPress={openSignIn}
        />
      )}
      <SyncRow status={status} account={account} />
      {signedIn ? signOut : null}
      {confirming === "remove" ? (
        <Card>
          <Confirm
            question={`Delete your ${what}? Your plan, logs and chat are erased from the server and this device, for good.`}
            yes="Delete it all"
            no="Keep it"
            onYes={account.remove}
            onNo={() => ask(null)}
          />
        </Card>
      ) : (
        <Row label={`Delete ${what}`} tone="red" testID="delete-account" onPress={() => ask("remove")} />
      )}
    </Group>
  );
}
