import { View } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { formatMoney } from "../../utils/format/amounts";
import { Button, Glyph, Notice, Text, Touch } from "../ui";

const NAMES = { month: "Monthly", year: "Yearly" };

function termsOf({ price, currency, period, trial, trialDays }) {
  const rate = `${formatMoney(price, currency)} a ${period}`;
  return trial ? `${trialDays}-day free trial, then ${rate}` : rate;
}

/** Each offering is a button that buys it. */
export function Offerings({ offerings, onBuy, onReload }) {
  const styles = useStyles();
  if (offerings?.length === 0) {
    return (
      <Notice tone="ochre" text="The prices could not be loaded.">
        <Button small kind="plain" label="Try again" onPress={onReload} />
      </Notice>
    );
  }
  return offerings?.map((offering, index) => (
    <Touch
      key={offering.productId}
      testID={`offering-${index}`}
      onPress={() => onBuy(offering)}
      style={styles.offering}
    >
      <View style={styles.words}>
        <Text variant="section" tone="onInk">
          {NAMES[offering.period]}
        </Text>
        <Text variant="label" tone="onInk">
          {termsOf(offering)}
        </Text>
      </View>
      <Glyph name="right" size={18} tone="onInk" />
    </Touch>
  ));
}

const useStyles = themed((colors) => ({
  offering: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
    borderRadius: corner.control,
    backgroundColor: colors.ink,
  },
  words: { flex: 1 },
}));
