import * as Notifications from "expo-notifications";
import { notifier } from "@/services/push/notifier";
import { joinParts } from "@/utils/words";
import { countOfArrivals, timeOfUpdate } from "./display";
import type { LockScreen } from "./system-display";

/** A notification with the identifier of one that is showing takes its place. */
const identifier = "live-display";
const channelId = "arrivals";

export const lockScreen: LockScreen | null = {
  async show(live) {
    if ((await notifier.permission()) !== "granted") throw new Error("Notifications are off");
    // Not a low importance, which many phones leave off the lock screen.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: "Live display",
      importance: Notifications.AndroidImportance.DEFAULT,
      sound: null,
      enableVibrate: false,
      showBadge: false,
    });
    const count = joinParts(`${countOfArrivals(live)} in`, live.detail);
    const content = { title: live.title, sound: false };
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: {
        ...content,
        body: `${count} · ${timeOfUpdate()}`,
        sticky: true,
        autoDismiss: false,
      },
      trigger: { channelId },
    });
    // If the app is closed by then, this leaves one that can be swiped away.
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { ...content, body: `${count} · Ended` },
      trigger: {
        channelId,
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(live.endsAt),
      },
    });
  },
  async hide() {
    await Notifications.cancelScheduledNotificationAsync(identifier);
    await Notifications.dismissNotificationAsync(identifier);
  },
  async ask() {
    await notifier.ask();
  },
};
