import { randomUUID } from "expo-crypto";
import { secretStore } from "./secret-store";

const KEY = "install-id";

/**
 * A backup carries the door's database to a new phone, but not the keychain's items for one device.
 * Null while the keychain cannot be used, which is no reason to become another door.
 */
export async function readInstallId(): Promise<string | null> {
  try {
    const stored = await secretStore.getItem(KEY);
    if (stored) return stored;
    const id = randomUUID();
    await secretStore.setItem(KEY, id);
    return id;
  } catch {
    return null;
  }
}
