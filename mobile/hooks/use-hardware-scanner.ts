import { useFocusEffect } from "@react-navigation/native";
import { type RefObject, useCallback, useState } from "react";
import type { TextInput, TextInputProps } from "react-native";

/** Keeps the field focused for a scanner that types. Only a tap brings the keyboard up. */
export function useHardwareScanner(
  field: RefObject<TextInput | null>
): Omit<TextInputProps, "style"> {
  const [isTyping, setIsTyping] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!isTyping) field.current?.focus();
    }, [field, isTyping])
  );
  useFocusEffect(useCallback(() => () => field.current?.blur(), [field]));
  return {
    showSoftInputOnFocus: isTyping,
    onPressIn: () => setIsTyping(true),
    onBlur: () => setIsTyping(false),
  };
}
