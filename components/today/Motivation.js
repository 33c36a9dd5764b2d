import { Text } from "../ui";

export function Motivation({ text }) {
  return text ? (
    <Text tone="muted" centered testID="motivation">
      “{text}”
    </Text>
  ) : null;
}
