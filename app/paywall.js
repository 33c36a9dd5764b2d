import { SignInButton } from "../components/account";
import { Benefits, Offerings } from "../components/paywall";
import { Button, ErrorText, Notice, Page, PageBar, Waiting } from "../components/ui";
import { goHome } from "../hooks/navigation";
import { usePaywall } from "../hooks/usePaywall";
import { formatDay } from "../utils/format/dates";

export default function PaywallScreen() {
  const { offerings, quitDate, lapsed, waiting, error, takesMoney, reload, buy, restore } = usePaywall();
  return (
    <Page
      testID="paywall"
      top={<PageBar glyph="close" label="Close" testID="paywall-close" onPress={goHome} />}
      title={lapsed ? "Pick up where you left off" : "The full plan"}
      subtitle={
        lapsed
          ? "Your subscription has ended. Your plan and logs are all kept."
          : `Support at each step, down to zero on ${formatDay(quitDate, "long")}.`
      }
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          <Offerings offerings={offerings} onBuy={buy} onReload={reload} />
        </>
      }
    >
      {takesMoney ? null : <Notice tone="sage" text="This version takes no money. Either choice unlocks the plan." />}
      <Benefits />
      <Button kind="plain" label="Restore purchase" testID="restore" onPress={restore} />
      <SignInButton kind="quiet" testID="paywall-sign-in" label="Already have an account? Sign in" />
      <Waiting label={waiting} />
    </Page>
  );
}
