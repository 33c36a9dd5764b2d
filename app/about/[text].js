import { router, useLocalSearchParams } from "expo-router";
import { LegalText } from "../../components/settings";
import { Button, Page, PageBar } from "../../components/ui";
import { PRIVACY, TERMS } from "../../content/legal";
import { leaveScreen } from "../../hooks/navigation";

export default function AboutScreen() {
  const onTerms = useLocalSearchParams().text === "terms";
  const { title, sections } = onTerms ? TERMS : PRIVACY;
  const other = onTerms ? "privacy" : "terms";
  return (
    <Page
      testID="legal-text"
      title={title}
      scrollKey={title}
      top={<PageBar testID="legal-back" onPress={leaveScreen} />}
    >
      <LegalText sections={sections} />
      <Button
        kind="plain"
        label={onTerms ? "Read about privacy" : "Read the terms"}
        testID="legal-other"
        onPress={() => router.setParams({ text: other })}
      />
    </Page>
  );
}
