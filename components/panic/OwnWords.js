import { Card, Text } from "../ui";

function Words({ label, text, testID }) {
  return (
    <Card accessible testID={testID}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="strong">{text}</Text>
    </Card>
  );
}

/** What the user wrote for this moment. */
export function OwnWords({ ifThen, motivation }) {
  return (
    <>
      {ifThen ? <Words testID="panic-if-then" label={ifThen.when} text={ifThen.text} /> : null}
      {motivation ? <Words testID="panic-motivation" label="Your reason" text={motivation} /> : null}
    </>
  );
}
