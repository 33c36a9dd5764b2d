import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { instantOn } from "../utils/time/days";

const CHANNEL = "plan";

// Android 13 calls a permission "denied" before it has been asked for, so `canAskAgain` tells the two apart.
function permissionOf({ status, canAskAgain }) {
  if (status === "granted") return "granted";
  return canAskAgain ? "undecided" : "denied";
}

function triggerOf({ day, hour, minute }) {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const when = day ? { type: DATE, date: instantOn(day, hour * 60 + minute) } : { type: DAILY, hour, minute };
  return { ...when, channelId: CHANNEL };
}

const openedAlertOf = ({ notification: { request, date } }) => ({
  id: request.identifier,
  // iOS reports seconds, and Android milliseconds.
  deliveredAt: Platform.OS === "ios" ? date * 1000 : date,
});

/** The phone's `Notifier`, on local notifications only. docs/alerts.md describes the interface. */
export function createNotifier() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let channel;
  // Android shows neither an alert nor the permission question without a channel.
  const openChannel = () =>
    Platform.OS === "android" &&
    (channel ??= Notifications.setNotificationChannelAsync(CHANNEL, {
      name: "Plan alerts",
      importance: Notifications.AndroidImportance.HIGH,
    }));

  return {
    getPermission: async () => permissionOf(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await openChannel();
      const asked = { ios: { allowAlert: true, allowSound: true }, android: {} };
      return (await Notifications.requestPermissionsAsync(asked)).status === "granted" ? "granted" : "denied";
    },

    async schedule(id, time, text) {
      await openChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { ...text, sound: true },
        trigger: triggerOf(time),
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    pendingIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

    onOpen(listener) {
      function hear(response) {
        Notifications.clearLastNotificationResponse();
        listener(openedAlertOf(response));
      }
      const taps = Notifications.addNotificationResponseReceivedListener(hear);
      // The tap that launched the app came before anything was listening.
      const launchedBy = Notifications.getLastNotificationResponse();
      if (launchedBy) hear(launchedBy);
      return () => taps.remove();
    },
  };
}
