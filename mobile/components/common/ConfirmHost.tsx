import type { ReactElement } from "react";
import { useConfirmStore } from "@/stores/confirm";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export function ConfirmHost(): ReactElement | null {
  const question = useConfirmStore((state) => state.question);
  if (!question) return null;
  const decline = (): void => question.answer(false);
  return (
    <Sheet key={question.title} open title={question.title} onClose={decline}>
      <Text tone="muted">{question.message}</Text>
      <Button
        label={question.confirmLabel}
        tone={question.destructive ? "danger" : "accent"}
        onPress={() => question.answer(true)}
      />
      <Button
        label={question.cancelLabel ?? "Cancel"}
        weight="outlined"
        tone="text"
        onPress={decline}
      />
    </Sheet>
  );
}
