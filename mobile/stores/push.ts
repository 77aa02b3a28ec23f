import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";
import { readSales } from "@/api/notifications";
import type { Permission } from "@/services/push/gateway";
import { notifier } from "@/services/push/notifier";
import { createServerGateway } from "@/services/push/server-gateway";
import { readCached, writeCached } from "@/services/user-cache";
import { getDoor } from "./door";
import { showError } from "./toast";

const ASKED = "notifications-asked";
const CURSOR = "notifications-cursor";

export const pushGateway = createServerGateway({
  deviceId: () => getDoor().getState().deviceId,
  notifier,
  readSales,
  savedCursor: {
    read: () => readCached(CURSOR, z.string()),
    write: (cursor) => writeCached(CURSOR, cursor),
  },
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
