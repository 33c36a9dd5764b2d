import { useSyncStatus } from "../../hooks/useAccount";
import { describeLoss } from "../../utils/sync/wording";
import { Card, Confirm } from "../ui";

export function SignOutQuestion({ account }) {
  const loss = describeLoss(useSyncStatus());
  return (
    <Card testID="sign-out-question">
      <Confirm
        question={`Sign out and clear this device? ${loss ?? "Everything has synced, and comes back when you sign in."}`}
        yes={loss ? "Sign out anyway" : "Sign out"}
        no="Stay signed in"
        onYes={account.signOut}
        onNo={() => account.ask(null)}
      />
    </Card>
  );
}
