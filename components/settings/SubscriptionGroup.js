import { router } from "expo-router";
import { useSubscription } from "../../hooks/useSettings";
import { formatDay } from "../../utils/format/dates";
import { dayOf } from "../../utils/time/days";
import { Card, Confirm, Group, Row } from "../ui";
import { Outcome } from "./Outcome";

function statusOf(entitlement, active) {
  if (!entitlement) return { value: "Free preview" };
  const date = entitlement.expiresAt && formatDay(dayOf(Date.parse(entitlement.expiresAt)), "full");
  return active ? { value: "Active", detail: date && `Renews ${date}` } : { value: "Ended" };
}

export function SubscriptionGroup() {
  const { entitlement, active, confirming, setConfirming, running, report, error, restore, cancel } = useSubscription();
  const ending = confirming ? (
    <Card>
      <Confirm
        question="End your subscription now? Logging locks and alerts stop. Your plan and logs are kept."
        yes="End it"
        no="Keep it"
        onYes={cancel}
        onNo={() => setConfirming(false)}
      />
    </Card>
  ) : (
    <Row label="Cancel subscription" tone="red" testID="cancel-subscription" onPress={() => setConfirming(true)} />
  );
  return (
    <Group title="Subscription" footer={<Outcome report={report} error={error} />}>
      <Row label="Status" testID="subscription-status" {...statusOf(entitlement, active)} />
      <Row
        label="Restore purchase"
        value={running === "restore" && "Looking…"}
        testID="restore-purchase"
        onPress={restore}
      />
      {active ? (
        ending
      ) : (
        <Row label="See the full plan" testID="open-paywall" onPress={() => router.push("/paywall")} />
      )}
    </Group>
  );
}
