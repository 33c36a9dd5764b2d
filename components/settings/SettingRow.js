import { router } from "expo-router";
import { Row } from "../ui";

/** A row that opens one of the `SETTING_FORMS`. */
export function SettingRow({ form, ...rest }) {
  return <Row testID={`setting-${form}`} onPress={() => router.push(`/setting/${form}`)} {...rest} />;
}
