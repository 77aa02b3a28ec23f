import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirm } from "@/stores/confirm";
import { useUnloadWarning } from "./use-unload-warning";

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

  useUnloadWarning(isUnsaved);

  return () => {
    isReleased.current = true;
  };
}
