// Stands in for expo-notifications' native modules, so that its real JavaScript runs. Each behaviour follows the
// installed Swift and Kotlin sources.
import { Platform } from "react-native";

export const phone = {};

export function newPhone(os, { answer = "granted" } = {}) {
  Platform.OS = os;
  Object.assign(phone, {
    answer,
    decision: null,
    questions: 0,
    pending: new Map(),
    channels: new Set(),
    lastResponse: null,
  });
}

// Android 13 reports "denied" until it is granted, and lets an app ask twice. iOS asks once.
function permissions() {
  const granted = phone.decision === "granted";
  if (Platform.OS === "ios")
    return { status: phone.decision ?? "undetermined", granted, canAskAgain: phone.decision !== "denied" };
  return { status: granted ? "granted" : "denied", granted, canAskAgain: phone.questions < 2 };
}

export const permissionsModule = {
  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync(options) {
    if (Platform.OS === "ios" && !options.allowAlert) throw new Error("Alerts were not asked for.");
    phone.questions += 1;
    phone.decision = phone.answer;
    return permissions();
  },
};

export const schedulerModule = {
  async scheduleNotificationAsync(identifier, content, trigger) {
    if (!["daily", "date"].includes(trigger?.type)) throw new Error("This would be shown at once.");
    if (trigger.type === "date" && !(trigger.timestamp > Date.now())) throw new Error("The time has passed.");
    if (Platform.OS === "android" && !phone.channels.has(trigger.channelId)) throw new Error("No such channel.");
    phone.pending.set(identifier, { identifier, content, trigger, zone: new Date().getTimezoneOffset() });
    return identifier;
  },
  cancelScheduledNotificationAsync: async (identifier) => void phone.pending.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
};

export const channelModule = { setNotificationChannelAsync: async (id) => void phone.channels.add(id) };

const listeners = new Set();

export const emitterModule = {
  // Marks a module that is its own event emitter.
  __expo_module_name__: "ExpoNotificationsEmitter",
  addListener(event, listener) {
    if (event === "onDidReceiveNotificationResponse") listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  emit() {},
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
};

/** Taps a pending alert that was delivered at `deliveredAt`, whether or not the app is running. */
export function tapAlert(identifier, deliveredAt) {
  const date = Platform.OS === "ios" ? deliveredAt / 1000 : deliveredAt;
  phone.lastResponse = { notification: { date, request: phone.pending.get(identifier) } };
  listeners.forEach((listener) => listener(phone.lastResponse));
}
