export { AboutGroup } from "./AboutGroup";
export { AlertsGroup } from "./AlertsGroup";
export { DataGroup } from "./DataGroup";
export { LegalText } from "./LegalText";
export { PlanGroup } from "./PlanGroup";
export { SettingForm } from "./SettingForm";
export { SubscriptionGroup } from "./SubscriptionGroup";
export { SETTING_FORMS } from "./forms";
