import type { Passage, Ticket } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Button, DoubleTapGuard } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { getDoor } from "@/stores/door";
import { showToast } from "@/stores/toast";

interface UndoButtonProps {
  ticket: Ticket;
  passage: Passage;
  /** Given where the ticket has several passages. */
  time: string | null;
}

const WORDS = {
  in: { name: "check-in", done: "Check-in undone" },
  out: { name: "exit", done: "Exit undone" },
};

export function UndoButton({ ticket, passage, time }: UndoButtonProps): ReactElement {
  const { name, done } = WORDS[passage.direction];
  const undo = useAction(async () => {
    await getDoor().undo(ticket, passage);
    showToast(done);
  });
  return (
    <DoubleTapGuard>
      <Button
        label={time ? `Undo the ${time} ${name}` : `Undo ${name}`}
        icon="arrow-undo-outline"
        weight="outlined"
        busy={undo.isBusy}
        onPress={undo.run}
      />
    </DoubleTapGuard>
  );
}
