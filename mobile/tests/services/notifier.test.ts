import "../support/devices";
import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications";
import { notifier } from "@/services/push/notifier";

test("the system is asked for permission only until it is granted", async () => {
  getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  getPermissionsAsync.mockResolvedValue({ granted: true });
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect([await notifier.ask(), await notifier.ask()]).toEqual(["granted", "granted"]);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
