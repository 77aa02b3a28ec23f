import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function watchAppState(changed: () => void): () => void {
  const subscription = AppState.addEventListener("change", changed);
  return () => subscription.remove();
}

/** This screen is on top, and the app is not in the background. */
export function useIsInView(): boolean {
  const appState = useSyncExternalStore(watchAppState, () => AppState.currentState);
  return useIsFocused() && appState !== "background";
}
