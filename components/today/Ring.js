import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { UNITS } from "../../constants/products";
import { useColors } from "../../context/theme";
import { useUsedOn } from "../../hooks/useToday";
import { space, typeScale } from "../../src/design";
import { formatAmount } from "../../utils/format/amounts";
import { describeStanding } from "../../utils/plan/standing";
import { Text } from "../ui";

const STROKE = 12;

const Face = memo(function Face({ size }) {
  const colors = useColors();
  return (
    <LinearGradient colors={[colors.card, colors.page]} style={[StyleSheet.absoluteFill, { borderRadius: size / 2 }]} />
  );
});

function Arc({ size, share, tone }) {
  const colors = useColors();
  const circle = { cx: size / 2, cy: size / 2, r: (size - STROKE) / 2, fill: "none", strokeWidth: STROKE };
  const around = 2 * Math.PI * circle.r;
  return (
    <Svg width={size} height={size} style={styles.arc}>
      <Circle {...circle} stroke={colors.hairline} />
      {share > 0 ? (
        <Circle {...circle} stroke={colors[tone]} strokeLinecap="round" strokeDasharray={[around * share, around]} />
      ) : null}
    </Svg>
  );
}

/** Today's use against the limit. The figures are sized to the ring, and the line beneath it follows the text setting. */
export function Ring({ today, limit, unit }) {
  const used = useUsedOn(today, unit);
  const { height } = useWindowDimensions();
  const size = Math.round(Math.min(232, Math.max(136, (height - 300) * 0.46)));
  const { over, text } = describeStanding(used, limit, unit);
  const [usedText, limitText] = [formatAmount(used, unit), formatAmount(limit, unit)];
  const fontSize = Math.min(
    typeScale.hero.fontSize,
    size * 0.32,
    (size * 1.2) / (usedText.length + (limitText.length + 1) / 2),
  );
  const tone = over ? "ochre" : limit === 0 ? "sage" : "ink";
  return (
    <View style={[styles.block, size > 200 && styles.roomy]}>
      <View
        accessible
        role="img"
        aria-label={`${usedText} of ${limitText} ${UNITS[unit].many} used today`}
        style={[styles.ring, { width: size, height: size }]}
      >
        <Face size={size} />
        <Arc size={size} share={used >= limit ? 1 : used / limit} tone={tone} />
        <Text
          testID="ring-value"
          variant="hero"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.15 }}
        >
          {usedText}
          <Text
            variant="figure"
            tone="faint"
            allowFontScaling={false}
            style={{ fontSize: fontSize / 2, lineHeight: fontSize * 1.15, letterSpacing: 0 }}
          >
            /{limitText}
          </Text>
        </Text>
        <Text variant="label" tone="muted" maxFontSizeMultiplier={1.2}>
          {UNITS[unit].many}
        </Text>
      </View>
      <Text variant="label" tone={tone === "ink" ? "muted" : tone} centered testID="standing">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: "center", gap: space.sm },
  roomy: { gap: space.md, marginTop: space.sm, marginBottom: space.xs },
  ring: { alignItems: "center", justifyContent: "center" },
  arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
