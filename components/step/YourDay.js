import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { Card, Group, Notice, Row, Text } from "../ui";
import { DayPicture } from "./DayPicture";
import { Chapter } from "./Chapter";
import { WakingHours } from "./WakingHours";

function Rules({ rules }) {
  return (
    <View style={styles.rules} testID="day-rules">
      {rules.map(({ label, value }) => (
        <Card key={label} accessible style={styles.rule}>
          <Text variant="label" tone="muted">
            {label}
          </Text>
          <Text variant="figure">{value}</Text>
        </Card>
      ))}
    </View>
  );
}

export function YourDay({ ref, day, basis, limit, unit, onHours }) {
  return (
    <Chapter ref={ref} title={limit === 0 ? "Your day at zero" : "Your day at this limit"} testID="your-day">
      {day.packNotice ? (
        <Notice tone="ochre" title="Check with a pharmacist" text={day.packNotice} testID="pack-notice" />
      ) : null}
      {day.rules?.length > 0 ? <Rules rules={day.rules} /> : null}
      <Card style={styles.picture}>
        {day.packNotice ? null : <DayPicture day={day} estimated={basis === "answers"} unit={unit} />}
        {day.adjustable ? <WakingHours active={day.active} onChange={onHours} /> : null}
        <Text variant="caption" tone="faint" testID="day-source">
          {day.source}
        </Text>
      </Card>
      {day.quarters?.length > 0 ? (
        <Group testID="day-quarters">
          {day.quarters.map(({ until }, place) => (
            <Row key={place} label={`Quarter ${place + 1}`} value={`Lasts until ${until}`} />
          ))}
        </Group>
      ) : null}
      {day.notes?.map((note) => (
        <Text key={note}>{note}</Text>
      ))}
    </Chapter>
  );
}

const styles = StyleSheet.create({
  rules: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  rule: { flexGrow: 1, flexBasis: 130, justifyContent: "space-between", padding: space.md },
  picture: { gap: space.md, paddingHorizontal: space.md },
});
