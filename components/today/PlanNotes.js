import { View } from "react-native";
import { describeExtension, describeQuitDate } from "../../utils/plan/standing";
import { daysBetween } from "../../utils/time/days";
import { Notice, Text } from "../ui";

const NEWS_DAYS = 2;

/** Explains, as an extra round begins, why the limit has not dropped. */
export function ExtensionNews({ timeline: { current, day } }) {
  const isNews = current.extensions > 0 && daysBetween(current.windows.at(-1).firstDay, day) < NEWS_DAYS;
  return isNews ? <Notice tone="ochre" testID="extension-news" text={describeExtension(current)} /> : null;
}

/** Why they are doing this, and until when. */
export function Purpose({ motivation, timeline }) {
  return (
    <View>
      {motivation ? (
        <Text tone="muted" centered testID="motivation">
          “{motivation}”
        </Text>
      ) : null}
      <Text variant="label" tone="faint" centered testID="quit-date">
        {describeQuitDate(timeline)}
      </Text>
    </View>
  );
}
