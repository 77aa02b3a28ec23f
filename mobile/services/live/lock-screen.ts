import type { LockScreen } from "./system-display";

/** Null where there is none, as in a browser. */
export const lockScreen: LockScreen | null = null;
