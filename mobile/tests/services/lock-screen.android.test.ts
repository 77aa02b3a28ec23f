import * as Notifications from "expo-notifications";
import { lockScreen } from "@/services/live/lock-screen";
import { notifier } from "@/services/push/notifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(async () => {}),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const endsAt = "2027-06-12T05:00:00.000Z";
const content = { eventId: "club", title: "Club night", arrived: 30, sold: 120, endsAt };

beforeEach(jest.clearAllMocks);

test("a silent, ongoing notification has the count, and gives way at the end", async () => {
  await lockScreen.show(content);
  const [[channelId, channel]] = Notifications.setNotificationChannelAsync.mock.calls;
  const [[now], [atEnd]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(channel).toMatchObject({ sound: null, enableVibrate: false });
  expect(now).toMatchObject({
    content: { title: "Club night", body: expect.stringMatching(/^30\/120 in/), sticky: true },
    trigger: { channelId },
  });
  expect(atEnd).toEqual({
    identifier: now.identifier,
    content: { title: "Club night", body: "30/120 in · Ended", sound: false },
    trigger: { channelId, type: "date", date: new Date(endsAt) },
  });

  await lockScreen.hide();
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(now.identifier);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(now.identifier);
});

test("without the permission it is refused, and no prompt covers the Scanner", async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  await expect(lockScreen.show(content)).rejects.toThrow("Notifications are off");
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("the permission can be given where no channel can be made, as in Expo Go", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  Notifications.setNotificationChannelAsync.mockRejectedValueOnce(new Error("No provider"));
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  expect(await notifier.ask()).toBe("granted");
});
