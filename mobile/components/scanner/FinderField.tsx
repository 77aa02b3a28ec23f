import { memo, type ReactElement, useLayoutEffect, useRef } from "react";
import type { TextInput } from "react-native";
import { useStore } from "zustand";
import { Field, IconButton } from "@/components/common";
import { useHardwareScanner } from "@/hooks/use-hardware-scanner";
import type { Finder } from "@/services/finder";

/** Not controlled by React: a hardware scanner types faster than a render, and would lose keys. */
export const FinderField = memo(function FinderField({ finder }: { finder: Finder }): ReactElement {
  const field = useRef<TextInput>(null);
  const hardware = useHardwareScanner(field, finder);
  const hasText = useStore(finder.state, (state) => state.hasText);

  // A phone ignores `clear` until the field has rendered the last key that was typed.
  const clears = useStore(finder.state, (state) => state.clears);
  useLayoutEffect(() => field.current?.clear(), [clears]);

  return (
    <Field
      ref={field}
      label="Name, phone or ticket code"
      labelHidden
      icon="search-outline"
      placeholder="Name, phone or code"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="search"
      submitBehavior="submit"
      onChangeText={finder.changed}
      onSubmitEditing={finder.enter}
      trailing={
        hasText ? (
          <IconButton icon="close" label="Clear search" tone="muted" onPress={finder.clear} />
        ) : null
      }
      {...hardware}
    />
  );
});
