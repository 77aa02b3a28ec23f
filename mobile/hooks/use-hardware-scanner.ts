import { useIsFocused } from "@react-navigation/native";
import { type RefObject, useEffect, useState } from "react";
import type { TextInput, TextInputProps } from "react-native";
import type { Finder } from "@/services/finder";

/** Keeps the field focused for a scanner that types. Only a tap brings the keyboard up. */
export function useHardwareScanner(
  field: RefObject<TextInput | null>,
  // Only a browser tells which keys were pressed.
  _finder: Finder
): Omit<TextInputProps, "style"> {
  const isInFront = useIsFocused();
  const [isTyping, setIsTyping] = useState(false);
  // A tap beside the field can take its focus, with or without a keyboard to close.
  const [blurs, setBlurs] = useState(0);
  if (isTyping && !isInFront) setIsTyping(false);

  useEffect(() => {
    if (isInFront) field.current?.focus();
    else field.current?.blur();
  }, [field, isInFront, blurs]);

  return {
    showSoftInputOnFocus: isTyping,
    onPressIn: () => setIsTyping(true),
    onBlur() {
      setIsTyping(false);
      setBlurs((count) => count + 1);
    },
  };
}
