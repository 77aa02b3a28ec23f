import type { ReactElement } from "react";
import { Button, EmptyState } from "@/components/common";
import { confirm } from "@/stores/confirm";

export const UNANSWERED_WARNING = {
  title: "Give up on this ticket?",
  message: "It may have been issued all the same. Look for it under Guests before making another.",
};

interface UnansweredProps {
  isRetrying: boolean;
  onRetry: () => void;
  onGiveUp: () => void;
}

/** Takes the form's place, since a retry with other details would bring back the first ticket. */
export function Unanswered({ isRetrying, onRetry, onGiveUp }: UnansweredProps): ReactElement {
  async function giveUp(): Promise<void> {
    if (await confirm({ ...UNANSWERED_WARNING, confirmLabel: "Give up", destructive: true })) {
      onGiveUp();
    }
  }

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="The ticket is not confirmed"
      message="It may have been issued. Trying again finds out, and never issues it twice."
    >
      <Button label="Try again" icon="refresh-outline" busy={isRetrying} onPress={onRetry} />
      <Button label="Give up" weight="plain" disabled={isRetrying} onPress={giveUp} />
    </EmptyState>
  );
}
