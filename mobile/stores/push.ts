import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { readSales } from "@/api/notifications";
import type { Permission } from "@/services/push/gateway";
import { notifier } from "@/services/push/notifier";
import { createServerGateway } from "@/services/push/server-gateway";
import { getDoor } from "./door";
import { showError } from "./toast";

const ASKED = "notifications-asked";

export const pushGateway = createServerGateway({
  deviceId: () => getDoor().getState().deviceId,
  notifier,
  readSales,
});

/** Null until the system has answered. */
export const usePushStore = create<{ permission: Permission | null }>(() => ({ permission: null }));

export async function readPermission(): Promise<void> {
  usePushStore.setState({ permission: await notifier.permission() });
}

export async function askPermission(): Promise<void> {
  await AsyncStorage.setItem(ASKED, "yes");
  await pushGateway.register().catch(showError);
  await readPermission();
}

/** Only the first time: after that the Sales tab offers it. */
export async function askAfterPublishing(): Promise<void> {
  if (!(await AsyncStorage.getItem(ASKED))) await askPermission();
}
