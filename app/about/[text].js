import { useLocalSearchParams } from "expo-router";
import { LegalText } from "../../components/settings";
import { Page, PageBar } from "../../components/ui";
import { PRIVACY, TERMS } from "../../content/legal";
import { leaveScreen } from "../../hooks/navigation";

export default function LegalScreen() {
  const { title, sections } = useLocalSearchParams().text === "terms" ? TERMS : PRIVACY;
  return (
    <Page testID="legal-text" title={title} top={<PageBar testID="legal-back" onPress={leaveScreen} />}>
      <LegalText sections={sections} />
    </Page>
  );
}
