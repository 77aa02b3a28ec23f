import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { keepInput } from "@/services/kept-input";
import { confirm } from "@/stores/confirm";
import { useUnloadWarning } from "./use-unload-warning";

/**
 * Asks before a screen with unsaved input is left. Call the result to leave without asking.
 * Input that the phone keeps under `keptAs` can also be left for later.
 */
export function useLeaveGuard(
  isUnsaved: boolean,
  question: { title: string; message: string },
  keptAs?: string
): () => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(isUnsaved, async ({ data }) => {
    const answers = { confirmLabel: "Discard", cancelLabel: "Stay", destructive: true };
    const leave = (): void => navigation.dispatch(data.action);
    if (isReleased.current) return leave();
    const other = keptAs ? { label: "Keep for later", onPress: leave } : undefined;
    if (!(await confirm({ ...question, ...answers, other }))) return;
    if (keptAs) keepInput(keptAs, null);
    leave();
  });

  useUnloadWarning(isUnsaved);

  return () => {
    isReleased.current = true;
  };
}
