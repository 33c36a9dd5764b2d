import { AccountGroup } from "../../components/account";
import {
  AboutGroup,
  AlertsGroup,
  AlertsNotice,
  DataGroup,
  PlanGroup,
  SubscriptionGroup,
} from "../../components/settings";
import { StorageNotice } from "../../components/shell";
import { Page } from "../../components/ui";
import { useSettings } from "../../hooks/useSettings";

export default function SettingsTab() {
  const settings = useSettings();
  if (!settings) return null;
  return (
    <Page inTabs title="Settings" testID="settings">
      <StorageNotice />
      <AlertsNotice />
      <PlanGroup settings={settings} />
      <AlertsGroup settings={settings} />
      <SubscriptionGroup />
      <AccountGroup />
      <DataGroup />
      <AboutGroup />
    </Page>
  );
}
