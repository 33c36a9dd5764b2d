import { View } from "react-native";
import { themed } from "../../context/theme";
import { space } from "../../src/design";
import { formatAmount, unitName } from "../../utils/format/amounts";
import { formatDay } from "../../utils/format/dates";
import { Figures, Text } from "../ui";
import { Tag } from "./Tag";

const STATE_TAGS = {
  done: { label: "Done", tone: "sage" },
  current: { label: "Now", tone: "ink" },
  upcoming: { label: "Ahead" },
};

/** The whole staircase in small, with this step picked out. */
function Place({ steps, index }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stairs}>
      {steps.map((step) => (
        <View
          key={step.index}
          style={[
            styles.stair,
            { height: `${(100 * step.dailyLimit) / steps[0].dailyLimit}%` },
            step.index === index && styles.here,
          ]}
        />
      ))}
    </View>
  );
}

export function Change({ timeline: { plan, steps, quitDate }, step, stageName, timing, cut, note }) {
  const styles = useStyles();
  const { dailyLimit, startDate, endDate, state, extensions } = step;
  const amount = (value) => formatAmount(value, plan.unit);
  return (
    <View style={styles.change} testID="step-change">
      <View style={styles.tags}>
        <Tag {...STATE_TAGS[state]} />
        {extensions > 0 ? <Tag label="Extended" tone="ochre" /> : null}
        <Text variant="label" tone="muted">
          {stageName}
        </Text>
      </View>
      <View style={styles.hero}>
        <View accessible testID="step-limit">
          <Text variant="hero" tone={dailyLimit === 0 ? "sage" : "ink"}>
            {amount(dailyLimit)}
          </Text>
          <Text variant="section">{unitName(dailyLimit, plan.unit)} a day</Text>
        </View>
        <Place steps={steps} index={step.index} />
      </View>
      <View accessible testID="step-dates">
        <Text variant="strong">
          {formatDay(startDate, "weekday")} – {formatDay(endDate, "weekday")}
        </Text>
        <Text tone="muted">
          {timing} · Quit date {formatDay(quitDate)}
        </Text>
      </View>
      {cut ? (
        <Figures
          items={[
            { label: "Step before", value: amount(cut.from) },
            { label: "Fewer a day", value: amount(cut.drop), testID: "step-drop" },
            { label: "Size of cut", value: `${cut.percent}%`, testID: "step-share" },
          ]}
        />
      ) : null}
      <Text tone="muted">{note}</Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  change: { gap: space.md },
  tags: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  hero: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: space.md,
    marginTop: -space.sm,
  },
  stairs: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 2,
    width: "42%",
    maxWidth: 220,
    height: 72,
    marginBottom: space.xs,
  },
  stair: { flex: 1, minHeight: 4, borderRadius: 2, backgroundColor: colors.hairline },
  here: { backgroundColor: colors.ink },
}));
