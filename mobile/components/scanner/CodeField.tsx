import { readCode } from "@event-organizer/core";
import { memo, type ReactElement, useRef } from "react";
import type { TextInput } from "react-native";
import { Field, IconButton } from "@/components/common";
import { useHardwareScanner } from "@/hooks/use-hardware-scanner";

/** Not controlled by React: a hardware scanner types faster than a render, and would lose keys. */
export const CodeField = memo(function CodeField({
  onCode,
}: {
  onCode: (text: string) => void;
}): ReactElement {
  const field = useRef<TextInput>(null);
  const typed = useRef("");
  const hardware = useHardwareScanner(field);

  function submit(text: string): void {
    typed.current = "";
    field.current?.clear();
    if (readCode(text) !== "") onCode(text);
  }

  return (
    <Field
      ref={field}
      label="Ticket code"
      labelHidden
      icon="keypad-outline"
      placeholder="Type a ticket code"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="go"
      submitBehavior="submit"
      onChangeText={(text) => {
        typed.current = text;
      }}
      onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      trailing={
        <IconButton icon="arrow-forward" label="Check code" onPress={() => submit(typed.current)} />
      }
      {...hardware}
    />
  );
});
