import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import StepIndicator from "react-native-step-indicator";
import { useColors } from "../../context/theme";
import { Glyph, Text } from "../ui";

const SIZE = 32;

/** The line of past, current and future marks. It is only a picture: the rows beside it carry the words. */
export function StepRail({ steps }) {
  const colors = useColors();
  const allAhead = steps[0].state === "upcoming";
  const customStyles = useMemo(
    () => ({
      stepIndicatorSize: SIZE - 4,
      currentStepIndicatorSize: SIZE,
      separatorStrokeWidth: 2,
      stepStrokeWidth: 1,
      currentStepStrokeWidth: 0,
      stepIndicatorCurrentColor: colors.ink,
      stepIndicatorFinishedColor: colors.sage,
      stepIndicatorUnFinishedColor: colors.page,
      stepStrokeFinishedColor: colors.sage,
      stepStrokeUnFinishedColor: colors.outline,
      separatorFinishedColor: allAhead ? colors.hairline : colors.sage,
      separatorUnFinishedColor: colors.hairline,
    }),
    [colors, allAhead],
  );

  function renderMark({ position }) {
    const { index, state, dailyLimit } = steps[position];
    const tone = state === "upcoming" ? "muted" : "onInk";
    if (state === "done" || dailyLimit === 0)
      return <Glyph name={state === "done" ? "check" : "flag"} size={16} tone={tone} />;
    return (
      <Text variant="label" tone={tone} allowFontScaling={false}>
        {index + 1}
      </Text>
    );
  }

  const position = allAhead ? -1 : steps.filter((step) => step.state === "done").length;
  return (
    <View aria-hidden inert style={styles.rail}>
      <StepIndicator
        direction="vertical"
        stepCount={steps.length}
        currentPosition={position}
        customStyles={customStyles}
        renderStepIndicator={renderMark}
      />
    </View>
  );
}

const styles = StyleSheet.create({ rail: { width: SIZE, pointerEvents: "none" } });
