import { useChat } from "../../hooks/useChat";
import { Page } from "../ui";
import { Composer } from "./Composer";
import { PromptRow } from "./Prompts";
import { Thread } from "./Thread";

export function Chat() {
  const chat = useChat();
  return (
    <Page
      inTabs
      ownScroll
      testID="coach"
      footer={
        <>
          {chat.isNew ? null : <PromptRow onPick={chat.send} />}
          <Composer onSend={chat.send} />
        </>
      }
    >
      <Thread {...chat} />
    </Page>
  );
}
