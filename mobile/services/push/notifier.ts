import * as Notifications from "expo-notifications";
import type { Notifier, Permission } from "./gateway";

// Only local notifications are used. Asking for a push token throws in Expo Go on Android.

const CHANNEL = "sales";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // On Android a silent notification shows no banner.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android 13 reports "denied" before it has ever asked, so the status alone does not tell.
function permissionOf(answer: Notifications.NotificationPermissionsStatus): Permission {
  if (answer.granted) return "granted";
  return answer.canAskAgain ? "undetermined" : "denied";
}

export const notifier: Notifier = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async ask() {
    // Android 13 shows no prompt until the app has a channel. Elsewhere this does nothing.
    // Expo Go may refuse one. Notifications then use the library's own channel.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: "Ticket sales",
      importance: Notifications.AndroidImportance.HIGH,
    }).catch(console.warn);
    // Android pauses the app for a request even when it is granted, which would restart the camera.
    if ((await notifier.permission()) === "granted") return "granted";
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  async show({ id, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: { channelId: CHANNEL },
    });
  },
};
