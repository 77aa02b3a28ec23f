import { readCode } from "@event-organizer/core";
import { memo, type ReactElement, useLayoutEffect, useRef, useState } from "react";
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

  // A phone ignores `clear` until the field has rendered the last key that was typed.
  const [submits, setSubmits] = useState(0);
  useLayoutEffect(() => field.current?.clear(), [submits]);

  // Not the event's text: the LF of a scanner's CR LF comes before the field is empty.
  function submit(): void {
    const text = typed.current;
    typed.current = "";
    setSubmits((count) => count + 1);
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
      onSubmitEditing={submit}
      trailing={<IconButton icon="arrow-forward" label="Check code" onPress={submit} />}
      {...hardware}
    />
  );
});
