import { useExport } from "../../hooks/useSettings";
import { Group, Row } from "../ui";
import { Outcome } from "./Outcome";

export function DataGroup() {
  const { running, report, error, start } = useExport();
  return (
    <Group title="Your data" footer={<Outcome report={report} error={error} />}>
      <Row
        label="Export data"
        detail={running ? "Making the file…" : "All of your records, as a JSON file"}
        testID="export-data"
        onPress={start}
      />
    </Group>
  );
}
