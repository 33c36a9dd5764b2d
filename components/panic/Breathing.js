import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState } from "react";
import { Animated, Easing, Platform, StyleSheet, View, useWindowDimensions } from "react-native";
import { themed } from "../../context/theme";
import { useLessMotion } from "../../hooks/useLessMotion";
import { corner, space, typeScale } from "../../src/design";
import { Text } from "../ui";

const EMPTY_LUNGS = 0.72;

/** The countdown, inside a circle that swells and shrinks with the breath. */
export function Breathing({ clock, breath: { inhaling, seconds } }) {
  const styles = useStyles();
  const still = useLessMotion();
  const { height } = useWindowDimensions();
  const [scale] = useState(() => new Animated.Value(EMPTY_LUNGS));
  const size = Math.round(Math.min(260, Math.max(140, (height - 280) * 0.48)));
  const fontSize = Math.min(typeScale.hero.fontSize, size * 0.26);

  // Nobody touches the screen for three minutes, which is longer than most phones wait before locking.
  useKeepAwake("breathing", { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (still) return scale.setValue(1);
    const breathing = Animated.timing(scale, {
      toValue: inhaling ? 1 : EMPTY_LUNGS,
      duration: seconds * 1000,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: Platform.OS !== "web",
    });
    breathing.start();
    return breathing.stop;
  }, [scale, still, inhaling, seconds]);

  return (
    <View style={styles.block}>
      <View style={[styles.rim, { width: size, height: size }]}>
        <Animated.View
          testID="panic-breath"
          style={[StyleSheet.absoluteFill, styles.lungs, { transform: [{ scale }] }]}
        />
        <Text
          role="timer"
          aria-label={`${clock} left`}
          testID="panic-clock"
          variant="hero"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.15 }}
        >
          {clock}
        </Text>
      </View>
      <Text variant="strong" tone="sage" centered>
        {inhaling ? "Breathe in" : "Breathe out slowly"}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  block: { alignItems: "center", gap: space.sm },
  rim: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  lungs: { borderRadius: corner.round, borderWidth: 2, borderColor: colors.sage, backgroundColor: colors.sageWash },
}));
