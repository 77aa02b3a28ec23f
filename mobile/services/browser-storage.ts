import { create } from "zustand";

/** True in a Safari tab whose data goes after seven days without a visit. */
export const useStorageMayLapse = create<boolean>(() => false);

/** Private tabs in Safari and Firefox refuse the file system that SQLite is kept in. */
export async function hasFileStorage(): Promise<boolean> {
  try {
    await navigator.storage.getDirectory();
    return true;
  } catch {
    return false;
  }
}

/** Other browsers may refuse too, but then delete data only when the disk is nearly full. */
export async function askToKeepStorage(): Promise<void> {
  const isKept = await navigator.storage.persist();
  // Only Safari's engine has this property. It is true for an app on the Home Screen.
  const { standalone } = navigator as { standalone?: boolean };
  useStorageMayLapse.setState(!isKept && standalone === false);
}
