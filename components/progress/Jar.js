import { StyleSheet, View, useWindowDimensions } from "react-native";
import { space, typeScale, gutterFor } from "../../src/design";
import { formatMoney, formatQuantity } from "../../utils/format/amounts";
import { Card, Glyph, Text } from "../ui";

const listMoney = (money, part) =>
  money
    .filter((kept) => kept[part] > 0)
    .map((kept) => formatMoney(kept[part], kept.currency))
    .join(" and ");

/** What has been kept, in the currency in use. Earlier currencies and units are listed apart, never added. */
export function Jar({ money, avoided }) {
  const { width } = useWindowDimensions();
  const [latest, ...earlier] = money;
  if (!latest) return null;
  const amount = formatMoney(latest.amount, latest.currency);
  // A long amount shrinks to the card instead of breaking across lines.
  const fontSize = Math.min(
    typeScale.hero.fontSize,
    (width - 2 * (gutterFor(width) + space.lg)) / (amount.length * 0.68),
  );
  const [before, unanswered] = [listMoney(earlier, "amount"), listMoney(money, "unanswered")];
  return (
    <Card testID="savings-jar">
      <View style={styles.heading}>
        <Glyph name="progress" tone="sage" />
        <Text variant="section" heading={2} style={styles.words}>
          Savings jar
        </Text>
      </View>
      <Text
        testID="savings-amount"
        variant="hero"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {amount}
      </Text>
      {before ? <Text testID="savings-earlier">Plus {before} from before</Text> : null}
      <Text testID="units-avoided">
        {avoided.map(({ amount: count, unit }) => formatQuantity(count, unit)).join(" and ")} avoided
      </Text>
      <Text variant="label" tone="muted" testID="savings-today">
        Includes {formatMoney(latest.today, latest.currency)} for today so far.
      </Text>
      {unanswered ? (
        <Text variant="label" tone="ochre" testID="savings-unanswered">
          {unanswered} of this rests on days with nothing logged. You can answer for them on Today.
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
});
