import { isStanding, may, type Ticket, undoableAdmissions } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Button, DoubleTapGuard } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { getDoor } from "@/stores/door";
import { showToast } from "@/stores/toast";
import { exactMoment, type Scene } from "@/utils/door-words";

/** Shown while the role and the time allow an undo. */
export function UndoButton({
  scene,
  ticket,
}: {
  scene: Scene;
  ticket: Ticket;
}): ReactElement | null {
  const [admission] = undoableAdmissions(ticket.admissions, scene.now);
  const undo = useAction(async (id: string) => {
    await getDoor().undo(ticket, { id });
    showToast("Check-in undone");
  });
  if (!admission || !may(scene.event.role, "undo")) return null;
  const isOneOfSeveral = ticket.admissions.filter(isStanding).length > 1;
  return (
    <DoubleTapGuard key={admission.id}>
      <Button
        label={
          isOneOfSeveral
            ? `Undo the ${exactMoment(scene, admission.scannedAt)} check-in`
            : "Undo check-in"
        }
        icon="arrow-undo-outline"
        weight="outlined"
        busy={undo.isBusy}
        onPress={() => undo.run(admission.id)}
      />
    </DoubleTapGuard>
  );
}
