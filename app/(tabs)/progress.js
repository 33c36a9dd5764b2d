import { Page } from "../../components/ui";

export default function ProgressScreen() {
  return <Page inTabs title="Progress" />;
}
