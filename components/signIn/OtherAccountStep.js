import { useAccount, useSyncStatus } from "../../hooks/useAccount";
import { describeLoss } from "../../utils/sync/wording";
import { Button, ErrorText, Notice, Page, Text } from "../ui";

/** Records never pass from one account to another, so the way into a second account is to erase them. */
export function OtherAccountStep({ otherEmail, error, decline, switchAccount }) {
  const { email } = useAccount();
  const loss = describeLoss(useSyncStatus());
  return (
    <Page
      testID="other-account"
      title="That is another account"
      subtitle={`This device holds the plan and logs of ${email && email !== otherEmail ? email : "an earlier account"}. They cannot be moved to ${otherEmail ?? "this one"}.`}
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          <Button label="Keep them" testID="keep-account" onPress={decline} />
          <Button kind="danger" label="Erase and switch" testID="switch-account" onPress={switchAccount} />
        </>
      }
    >
      {loss ? <Notice tone="ochre" text={loss} /> : null}
      <Text tone="muted">
        Switching erases them from this device. To save a copy first, use Export data in Settings.
      </Text>
    </Page>
  );
}
