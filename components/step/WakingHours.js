import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatHour } from "../../utils/format/dates";
import { endHourOf } from "../../utils/guidance/activeHours";
import { Button, GlyphButton, Text } from "../ui";

function HourStepper({ label, hour, onChange, testID }) {
  return (
    <View style={styles.stepper}>
      <Text style={styles.label}>{label}</Text>
      <GlyphButton
        glyph="left"
        label={`${label}: an hour earlier`}
        testID={`${testID}-earlier`}
        onPress={() => onChange((hour + 23) % 24)}
      />
      <Text variant="strong" centered aria-live="polite" testID={testID} style={styles.hour}>
        {formatHour(hour)}
      </Text>
      <GlyphButton
        glyph="right"
        label={`${label}: an hour later`}
        testID={`${testID}-later`}
        onPress={() => onChange((hour + 1) % 24)}
      />
    </View>
  );
}

/** Each press is saved, so the picture above follows it. */
export function WakingHours({ active, onChange }) {
  const [open, setOpen] = useState(false);
  const [wakeHour, sleepHour] = [active.startHour, endHourOf(active)];
  return (
    <View>
      {open ? (
        <>
          <HourStepper
            label="I get up at"
            testID="wake-hour"
            hour={wakeHour}
            onChange={(hour) => onChange(hour, sleepHour)}
          />
          <HourStepper
            label="I go to bed at"
            testID="sleep-hour"
            hour={sleepHour}
            onChange={(hour) => onChange(wakeHour, hour)}
          />
        </>
      ) : null}
      <Button
        small
        kind="plain"
        label={open ? "Done" : "Change my waking hours"}
        aria-expanded={open}
        testID="change-hours"
        onPress={() => setOpen(!open)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  label: { flex: 1 },
  hour: { minWidth: 56 },
});
