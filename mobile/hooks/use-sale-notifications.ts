import { may } from "@event-organizer/core";
import { useEffect } from "react";
import { AppState } from "react-native";
import { registerDevice } from "@/api/notifications";
import { announceSales } from "@/services/push/announce";
import { notifier } from "@/services/push/notifier";
import { useDoorState } from "@/stores/door";
import { pushGateway, readPermission, usePushStore } from "@/stores/push";
import { useIsOnline } from "./use-is-online";

async function register(): Promise<void> {
  const deviceId = await pushGateway.register();
  if (deviceId) await registerDevice(deviceId);
}

/** Mounted once, while someone is signed in. */
export function useSaleNotifications(): void {
  const isGranted = usePushStore((state) => state.permission === "granted");
  const isOrganizer = useDoorState(({ events }) =>
    (events ?? []).some(({ role }) => may(role, "seeFigures"))
  );
  const isOnline = useIsOnline();
  const isOn = isGranted && isOrganizer;

  // The permission can be changed in the system's settings while the app is in the background.
  useEffect(() => {
    void readPermission();
    const subscription = AppState.addEventListener("change", readPermission);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isOn && isOnline) register().catch(console.warn);
  }, [isOn, isOnline]);

  useEffect(() => (isOn ? announceSales(pushGateway, notifier) : undefined), [isOn]);
}
