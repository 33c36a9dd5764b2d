import { Page } from "../../components/ui";

export default function CoachScreen() {
  return <Page inTabs title="Coach" />;
}
