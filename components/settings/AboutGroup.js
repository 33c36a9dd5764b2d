import Constants from "expo-constants";
import { router } from "expo-router";
import { DISCLAIMER } from "../../content/disclaimer";
import { Group, Row, Text } from "../ui";

export function AboutGroup() {
  const disclaimer = (
    <Text variant="caption" tone="faint">
      {DISCLAIMER}
    </Text>
  );
  return (
    <Group title="About" footer={disclaimer}>
      <Row label="Privacy" testID="open-privacy" onPress={() => router.push("/about/privacy")} />
      <Row label="Terms" testID="open-terms" onPress={() => router.push("/about/terms")} />
      <Row label="Version" value={Constants.expoConfig?.version} testID="app-version" />
    </Group>
  );
}
