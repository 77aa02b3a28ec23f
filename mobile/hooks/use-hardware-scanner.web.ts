import { useFocusEffect } from "@react-navigation/native";
import { type RefObject, useCallback } from "react";
import type { TextInput, TextInputProps } from "react-native";
import type { Finder } from "@/services/finder";
import { usCharacter } from "@/utils/us-keyboard";

const PRINTABLE = /^(?:\S|Dead)$/;

/** A scanner's first character moves the focus to the field, wherever the last tap left it. */
export function useHardwareScanner(
  field: RefObject<TextInput | null>,
  finder: Finder
): Omit<TextInputProps, "style"> {
  useFocusEffect(
    useCallback(() => {
      function onKey(event: KeyboardEvent): void {
        if (event.ctrlKey || event.metaKey) return;
        if (event.key === "Tab" && finder.isMidScan()) {
          event.preventDefault();
          finder.enter();
        }
        if (PRINTABLE.test(event.key)) field.current?.focus();
        const character = usCharacter(event);
        if (character) finder.pressed(character);
      }
      document.addEventListener("keydown", onKey, true);
      return () => document.removeEventListener("keydown", onKey, true);
    }, [field, finder])
  );
  // react-native-web does not read `submitBehavior`.
  return { blurOnSubmit: false };
}
