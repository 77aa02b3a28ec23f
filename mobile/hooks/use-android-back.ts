import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Android's Back does this instead of leaving the screen. Null leaves it to the navigator. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
