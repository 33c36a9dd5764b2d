import { router } from "expo-router";
import { Button, Page } from "../ui";

/** Stands in for a tab that needs the full plan. */
export function Locked({ title, subtitle }) {
  return (
    <Page inTabs title={title} subtitle={subtitle}>
      <Button glyph="lock" label="See the full plan" onPress={() => router.push("/paywall")} />
    </Page>
  );
}
