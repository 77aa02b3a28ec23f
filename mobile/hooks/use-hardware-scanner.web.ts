import { useFocusEffect } from "@react-navigation/native";
import { type RefObject, useCallback } from "react";
import type { TextInput, TextInputProps } from "react-native";

const PRINTABLE = /^\S$/;

/** A scanner's first character moves the focus to the field, wherever the last tap left it. */
export function useHardwareScanner(
  field: RefObject<TextInput | null>
): Omit<TextInputProps, "style"> {
  useFocusEffect(
    useCallback(() => {
      const takeFocus = ({ key, ctrlKey, metaKey }: KeyboardEvent): void => {
        if (PRINTABLE.test(key) && !ctrlKey && !metaKey) field.current?.focus();
      };
      document.addEventListener("keydown", takeFocus, true);
      return () => document.removeEventListener("keydown", takeFocus, true);
    }, [field])
  );
  // react-native-web does not read `submitBehavior`.
  return { blurOnSubmit: false };
}
