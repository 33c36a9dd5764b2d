import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { describeExtension } from "../../utils/plan/standing";
import { Notice, PageScroll } from "../ui";
import { StepRail } from "./StepRail";
import { StepRow } from "./StepRow";

/** Every step, opened at the current one. The rail spaces its marks evenly, so all rows take the tallest row's height. */
export function StepList({ timeline: { plan, steps, current }, locked, onOpen }) {
  const scroll = useRef(null);
  const [rowHeight, setRowHeight] = useState(80);
  const offset = Math.max(0, current.index - 1) * rowHeight;
  function showCurrent() {
    scroll.current?.scrollTo({ y: offset, animated: false });
  }
  useEffect(showCurrent, [offset]);

  function growToFit({ nativeEvent }) {
    const measured = Math.round(nativeEvent.layout.height);
    setRowHeight((height) => Math.max(height, measured));
  }

  const flight = (own) => (
    <View style={styles.stairs}>
      <StepRail steps={own} />
      <View style={styles.rows}>
        {own.map((step) => (
          <StepRow
            key={step.index}
            step={step}
            unit={plan.unit}
            share={step.dailyLimit / steps[0].dailyLimit}
            locked={locked}
            minHeight={rowHeight}
            onLayout={growToFit}
            onPress={() => onOpen(step)}
          />
        ))}
      </View>
    </View>
  );

  const extended = current.state === "current" && current.extensions > 0;
  const landing = extended ? current.index + 1 : steps.length;
  return (
    <PageScroll compact ref={scroll} onContentSizeChange={showCurrent}>
      {flight(steps.slice(0, landing))}
      {extended ? <Notice tone="ochre" testID="extension-note" text={describeExtension(current)} /> : null}
      {landing < steps.length ? flight(steps.slice(landing)) : null}
    </PageScroll>
  );
}

const styles = StyleSheet.create({
  stairs: { flexDirection: "row", gap: space.sm },
  rows: { flex: 1 },
});
