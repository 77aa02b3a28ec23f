import { SECOND } from "@event-organizer/core";
import { ApiFailure } from "@event-organizer/door";
import * as Notifications from "expo-notifications";
import { announceSales } from "@/services/push/announce";
import { createLocalGateway, LOCAL_DEVICE_ID } from "@/services/push/local-gateway";
import { notifier } from "@/services/push/notifier";
import { createServerGateway } from "@/services/push/server-gateway";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const savedCursor = { read: jest.fn(async () => null), write: jest.fn(async () => {}) };
const system = jest.mocked(Notifications);
const sale = (id: string) => ({
  id,
  eventId: "festival",
  eventTitle: "Summer festival",
  tickets: 1,
  amountMinor: 2450,
  currency: "EUR",
});

test("the local gateway's sale becomes a notification with the event and the amount", async () => {
  const gateway = createLocalGateway();
  expect(await gateway.register()).toBe(LOCAL_DEVICE_ID);
  const stop = announceSales(gateway, notifier);
  gateway.emit(sale("heard"));
  stop();
  gateway.emit(sale("unheard"));
  expect(system.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: "Summer festival", body: expect.stringMatching(/24[.,]50/) } }],
  ]);
});

test("the server's gateway has a device id only with permission, and asks until it has it", async () => {
  const gateway = createServerGateway({ deviceId: () => "phone", notifier, readSales: jest.fn() });
  system.getPermissionsAsync.mockResolvedValue({ granted: false } as never);
  system.requestPermissionsAsync.mockResolvedValueOnce({ granted: false } as never);
  expect(await gateway.register()).toBeNull();
  system.requestPermissionsAsync.mockResolvedValueOnce({ granted: true } as never);
  expect(await gateway.register()).toBe("phone");

  system.getPermissionsAsync.mockResolvedValue({ granted: true } as never);
  expect(await gateway.register()).toBe("phone");
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(2);
});

test("Android's answer before it has ever asked is not a refusal", async () => {
  const answer = { granted: false, status: "denied", canAskAgain: true };
  system.getPermissionsAsync.mockResolvedValueOnce(answer as never);
  expect(await notifier.permission()).toBe("undetermined");
});

test("the server's gateway keeps its place over an outage, and stops when told", async () => {
  jest.useFakeTimers();
  const readSales = jest
    .fn()
    .mockResolvedValueOnce({ notifications: [], cursor: "1" })
    .mockResolvedValueOnce({ notifications: [sale("a")], cursor: "2" })
    .mockRejectedValueOnce(new ApiFailure("unreachable", "Offline"))
    .mockResolvedValueOnce({ notifications: [sale("b"), sale("c")], cursor: "4" })
    .mockReturnValue(new Promise(() => {}));
  const heard: string[] = [];
  const gateway = createServerGateway({
    deviceId: () => "phone",
    notifier,
    readSales,
    savedCursor,
  });
  const stop = gateway.onReceive(({ id }) => heard.push(id));
  await jest.advanceTimersByTimeAsync(20 * SECOND);
  stop();

  expect(heard).toEqual(["a", "b", "c"]);
  expect(readSales.mock.calls.map(([since]) => since)).toEqual([undefined, "1", "2", "2", "4"]);
  expect(savedCursor.write.mock.calls.flat()).toEqual(["1", "2", "4"]);
  expect(readSales.mock.lastCall[1].aborted).toBe(true);
});
