import type { ReactElement } from "react";
import { useConfirmStore } from "@/stores/confirm";
import { Button } from "./Button";
import { TapShield } from "./DoubleTapGuard";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export function ConfirmHost(): ReactElement {
  const question = useConfirmStore((state) => state.question);
  // The second half of a double tap on an answer must not reach the screen behind.
  if (!question) return <TapShield />;
  const decline = (): void => question.answer(false);
  const { other } = question;
  return (
    <Sheet key={question.title} open title={question.title} onClose={decline}>
      <Text tone="muted">{question.message}</Text>
      <Button
        label={question.confirmLabel}
        tone={question.destructive ? "danger" : "accent"}
        onPress={() => question.answer(true)}
      />
      {other ? (
        <Button
          label={other.label}
          weight="outlined"
          onPress={() => {
            decline();
            other.onPress();
          }}
        />
      ) : null}
      <Button
        label={question.cancelLabel ?? "Cancel"}
        weight="outlined"
        tone="text"
        onPress={decline}
      />
    </Sheet>
  );
}
