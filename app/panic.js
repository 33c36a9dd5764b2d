import { Breathing, Message, OwnWords, PanicActions, Prompt } from "../components/panic";
import { StorageNotice } from "../components/shell";
import { Page, PageBar, PageScroll, Text } from "../components/ui";
import { PANIC_NOTES } from "../content/panicPrompts";
import { leaveScreen } from "../hooks/navigation";
import { usePanic } from "../hooks/usePanic";

export default function PanicScreen() {
  const { stage, clock, breath, prompt, ifThen, motivation, ...actions } = usePanic();
  const top = (
    <PageBar glyph="close" label="Close" testID="panic-close" onPress={leaveScreen}>
      <Text variant="section" heading={1}>
        Ride it out
      </Text>
    </PageBar>
  );
  return (
    <Page ownScroll testID="panic" top={top} footer={<PanicActions stage={stage} {...actions} />}>
      <PageScroll compact>
        <StorageNotice />
        {stage === "breathing" ? (
          <>
            <Text variant="caption" tone="faint" centered>
              Driving? Leave this until you have parked.
            </Text>
            <Breathing clock={clock} breath={breath} />
            <Prompt text={prompt} />
          </>
        ) : null}
        {PANIC_NOTES[stage] ? <Message glyph={stage === "passed" ? "check" : "wave"} {...PANIC_NOTES[stage]} /> : null}
        {stage === "asking" ? null : <OwnWords ifThen={stage !== "passed" && ifThen} motivation={motivation} />}
      </PageScroll>
    </Page>
  );
}
