import { Button, Page, Text } from "../ui";
import { Theme } from "./Theme";

/** The root error boundary's screen. */
export function Trouble({ error, retry }) {
  return (
    <Theme>
      <Page
        title="Something went wrong"
        subtitle="Your plan and logs are still stored on this device."
        footer={<Button label="Try again" onPress={retry} />}
      >
        <Text variant="caption" tone="faint" selectable>
          {error.message}
        </Text>
      </Page>
    </Theme>
  );
}
