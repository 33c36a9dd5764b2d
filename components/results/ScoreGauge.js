import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { BAND_TEXTS } from "../../content/score";
import { themed, useColors } from "../../context/theme";
import { corner, space } from "../../src/design";
import { BANDS, bandOf } from "../../utils/plan/score";
import { Card, Text } from "../ui";

export function ScoreGauge({ score, scoreTestID }) {
  const styles = useStyles();
  const colors = useColors();
  const { label, meaning } = BAND_TEXTS[bandOf(score)];
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={`Dependence score: ${score} out of 100, ${label}`} style={styles.card}>
        <View style={styles.reading}>
          <Text variant="hero" testID={scoreTestID}>
            {score}
          </Text>
          <View style={styles.words}>
            <Text variant="section">{label}</Text>
            <Text variant="label" tone="muted">
              Dependence score, of 100
            </Text>
          </View>
        </View>
        <View style={styles.scale}>
          <LinearGradient colors={[colors.sage, colors.ochre]} start={[0, 0]} end={[1, 0]} style={styles.track} />
          {BANDS.slice(1).map(({ from }) => (
            <View key={from} style={[styles.notch, { left: `${from - 0.5}%` }]} />
          ))}
          <View style={[styles.needle, { left: `${score}%` }]} />
        </View>
        <View style={styles.bands}>
          {BANDS.map(({ band, from, to }) => (
            <Text key={band} variant="caption" tone="faint" centered style={{ flex: to - from + 1 }}>
              {from}–{to}
            </Text>
          ))}
        </View>
      </View>
      <Text tone="muted">{meaning}</Text>
    </Card>
  );
}

const useStyles = themed((colors) => ({
  card: { gap: space.sm },
  reading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.lg },
  words: { flexShrink: 1 },
  scale: { height: 22, justifyContent: "center" },
  track: { height: 10, borderRadius: corner.round },
  notch: { position: "absolute", width: 3, height: 10, backgroundColor: colors.card },
  needle: {
    position: "absolute",
    width: 22,
    height: 22,
    marginLeft: -11,
    borderRadius: corner.round,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.ink,
  },
  bands: { flexDirection: "row", marginTop: -space.xs },
}));
