import Constants from "expo-constants";
import { DISCLAIMER } from "../../content/disclaimer";
import { useLegalPages } from "../../hooks/useLegalPages";
import { Group, Row, Text } from "../ui";

export function AboutGroup() {
  const openLegal = useLegalPages();
  const disclaimer = (
    <Text variant="caption" tone="faint">
      {DISCLAIMER}
    </Text>
  );
  return (
    <Group title="About" footer={disclaimer}>
      <Row label="Privacy" testID="open-privacy" onPress={() => openLegal("privacy")} />
      <Row label="Terms" testID="open-terms" onPress={() => openLegal("terms")} />
      <Row label="Version" value={Constants.expoConfig?.version} testID="app-version" />
    </Group>
  );
}
