import { useDeferredValue, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { SCOPE_NOTE } from "../../content/guidance/cautions";
import { useLessMotion } from "../../hooks/useLessMotion";
import { useStepDetail } from "../../hooks/useStepDetail";
import { space } from "../../src/design";
import { Sheet } from "../sheet";
import { Confirm, GlyphButton, Text } from "../ui";
import { Change } from "./Change";
import { Coming } from "./Coming";
import { Gains } from "./Gains";
import { IfThenPlans } from "./IfThenPlans";
import { Preparation } from "./Preparation";
import { Progress, SecondRound } from "./Progress";
import { QuitGuide } from "./QuitGuide";
import { Shortcuts } from "./Shortcuts";
import { YourDay } from "./YourDay";

export function StepSheet() {
  const { timeline, step, detail, editor, previous, next, close, toggle, setHours } = useStepDetail();
  const { unit } = timeline.plan;
  const lessMotion = useLessMotion();
  // The first screenful starts to slide in while the sections below it are still being drawn.
  const whole = useDeferredValue(true, false);
  const scroller = useRef(null);
  const content = useRef(null);
  const guide = useRef(null);
  const day = useRef(null);
  const preparation = useRef(null);
  const progress = useRef(null);

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step.index]);

  const reveal = (part) =>
    part.current?.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: y - space.sm, animated: !lessMotion }),
    );

  // Plans carry forward, so a finished step shows how it went first and leaves them as they were.
  const behind = step.index < timeline.current.index;
  const howItGoes = detail.progress && <Progress ref={progress} step={step} unit={unit} {...detail.progress} />;
  const ticked = detail.checklist.filter(({ done }) => done).length;
  const shortcuts = [
    detail.quitGuide ? { label: "Guide", part: guide } : { label: "Your day", part: day },
    { label: `Prepare ${ticked}/${detail.checklist.length}`, part: preparation },
    ...(howItGoes && !behind ? [{ label: "So far", part: progress }] : []),
  ];

  return (
    <Sheet
      testID="step-detail"
      title={`Step ${step.index + 1} of ${timeline.steps.length}`}
      scrollRef={scroller}
      guarded={editor.unsaved}
      onClose={close}
      actions={
        <>
          <GlyphButton
            glyph="left"
            label="Previous step"
            testID="step-previous"
            disabled={!previous}
            onPress={previous}
          />
          <GlyphButton glyph="right" label="Next step" testID="step-next" disabled={!next} onPress={next} />
        </>
      }
      footer={
        editor.question && (
          <Confirm question="Leave your plan unsaved?" yes="Leave" no="Keep writing" {...editor.question} />
        )
      }
    >
      <View ref={content} collapsable={false} style={styles.sections}>
        <View style={styles.opening}>
          <Change timeline={timeline} step={step} {...detail.change} />
          <Shortcuts items={shortcuts} onPress={reveal} />
          {detail.secondRound ? <SecondRound {...detail.secondRound} /> : null}
        </View>
        {behind ? howItGoes : null}
        <Coming
          behind={behind}
          title={detail.title}
          briefing={detail.briefing}
          fallback={detail.fallback}
          notices={detail.notices}
        />
        {whole ? (
          <>
            {detail.quitGuide ? <QuitGuide ref={guide} parts={detail.quitGuide} /> : null}
            <YourDay
              ref={day}
              day={detail.day}
              basis={detail.basis}
              limit={step.dailyLimit}
              unit={unit}
              onHours={setHours}
            />
            <Preparation
              ref={preparation}
              checklist={detail.checklist}
              ticked={ticked}
              pledge={behind ? null : detail.pledge}
              supplies={detail.supplies}
              caution={detail.caution}
              onToggle={toggle}
            />
            <IfThenPlans key={step.index} plans={detail.ifThen} readOnly={behind} editor={editor} onReveal={reveal} />
            <Gains unit={unit} {...detail.gains} />
            {behind ? null : howItGoes}
            <Text variant="caption" tone="faint">
              {SCOPE_NOTE}
            </Text>
          </>
        ) : null}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.xxl + space.xs },
  opening: { gap: space.lg },
});
