import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { Platform } from "react-native";
import { confirm } from "@/stores/confirm";

/** Asks before a screen with unsaved input is left. Call the result to leave without asking. */
export function useLeaveGuard(
  isUnsaved: boolean,
  question: { title: string; message: string }
): () => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(isUnsaved, async ({ data }) => {
    const answers = { confirmLabel: "Discard", cancelLabel: "Stay", destructive: true };
    if (isReleased.current || (await confirm({ ...question, ...answers }))) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (!isUnsaved || Platform.OS !== "web") return;
    const ask = (unload: BeforeUnloadEvent): void => unload.preventDefault();
    addEventListener("beforeunload", ask);
    return () => removeEventListener("beforeunload", ask);
  }, [isUnsaved]);

  return () => {
    isReleased.current = true;
  };
}
