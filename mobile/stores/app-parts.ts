import { Platform } from "react-native";
import { create } from "zustand";

interface AppParts {
  /** The camera can read codes. */
  hasDecoder: boolean;
  /** The app would open again with no network. `impossible` in some private windows. */
  offlineCopy: "missing" | "saved" | "impossible";
}

/** What the web app fetches after it has started. A phone's app is installed whole. */
export const useAppParts = create<AppParts>(() =>
  Platform.OS === "web"
    ? { hasDecoder: false, offlineCopy: "missing" }
    : { hasDecoder: true, offlineCopy: "saved" }
);
