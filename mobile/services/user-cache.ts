import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";

// What one user may see offline. It is wiped when they sign out or another user signs in.
const PREFIX = "user-cache:";

export async function readCached<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
  const stored = await AsyncStorage.getItem(PREFIX + key);
  return stored === null ? null : (schema.safeParse(JSON.parse(stored)).data ?? null);
}

export function writeCached(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(PREFIX + key, JSON.stringify(value));
}

export function removeCached(key: string): Promise<void> {
  return AsyncStorage.removeItem(PREFIX + key);
}

/** Everything, or the keys that `isDue` picks. */
export async function wipeUserCache(isDue: (key: string) => boolean = () => true): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(PREFIX) && isDue(key.slice(PREFIX.length)))
  );
}
