import { ActivityIndicator, StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { useColors } from "../../context/theme";
import { goHome } from "../../hooks/navigation";
import { useAccount, useSyncStatus } from "../../hooks/useAccount";
import { space } from "../../src/design";
import { selectAwaitingPlan } from "../../storage/accountSelectors";
import { formatAmount } from "../../utils/format/amounts";
import { PROBLEMS } from "../../utils/sync/wording";
import { SignOutQuestion } from "../account";
import { Button, Card, ErrorText, Notice, Page, Text, Waiting } from "../ui";

/** Shown from signing in until all of the account's records are here. */
export function JoiningStep() {
  const colors = useColors();
  const account = useAccount();
  const { problem } = useSyncStatus();
  const received = useSelector((state) => state.sync.received);
  const awaitingPlan = useSelector(selectAwaitingPlan);
  const stuck = problem && !account.syncing;
  const wayOut = awaitingPlan ? (
    stuck && <Button kind="plain" label="Sign out" testID="sign-out" onPress={() => account.ask("signOut")} />
  ) : (
    <Button kind="plain" label="Back to logging" testID="back-to-logging" onPress={goHome} />
  );
  return (
    <Page
      testID="joining"
      title="Fetching your account"
      subtitle="A long history takes a moment. If it is cut off, it carries on from where it stopped."
      footer={account.confirming ? null : wayOut}
    >
      {stuck ? (
        <Notice tone="ochre" role="alert" title="Paused" text={`${PROBLEMS[problem]} It will keep trying.`}>
          <Button small kind="plain" label="Try now" testID="sync-now" onPress={account.syncNow} />
        </Notice>
      ) : (
        <Card style={styles.progress}>
          <ActivityIndicator color={colors.ink} aria-label="Fetching your account" />
          <Text style={styles.words}>{received > 1 ? `${formatAmount(received)} records so far` : "Connecting…"}</Text>
        </Card>
      )}
      {account.confirming ? <SignOutQuestion account={account} /> : null}
      <ErrorText>{account.error}</ErrorText>
      <Waiting label={account.waiting} />
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
