import { Redirect, useLocalSearchParams } from "expo-router";
import { SETTING_FORMS, SettingForm } from "../../components/settings";

export default function SettingScreen() {
  const { name } = useLocalSearchParams();
  return Object.hasOwn(SETTING_FORMS, name) ? <SettingForm {...SETTING_FORMS[name]} /> : <Redirect href="/settings" />;
}
