import { useEffect } from "react";
import { Platform } from "react-native";

/** Has the browser ask before its tab is closed or reloaded. */
export function useUnloadWarning(isAtStake: boolean): void {
  useEffect(() => {
    if (!isAtStake || Platform.OS !== "web") return;
    const ask = (unload: BeforeUnloadEvent): void => unload.preventDefault();
    addEventListener("beforeunload", ask);
    return () => removeEventListener("beforeunload", ask);
  }, [isAtStake]);
}
