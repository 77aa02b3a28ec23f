import { may, type Ticket, undoableAdmissions } from "@event-organizer/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Button } from "@/components/common";
import { getDoor } from "@/stores/door";
import { showError, showToast } from "@/stores/toast";
import type { Scene } from "@/utils/door-words";

/** Shown while the role and the time allow an undo. */
export function UndoButton({
  scene,
  ticket,
}: {
  scene: Scene;
  ticket: Ticket;
}): ReactElement | null {
  const [admission] = undoableAdmissions(ticket.admissions, scene.now);
  const undo = useMutation({
    mutationFn: (id: string) => getDoor().undo(ticket, { id }),
    onSuccess: () => showToast("Check-in undone"),
    onError: showError,
  });
  if (!admission || !may(scene.event.role, "undo")) return null;
  return (
    <Button
      label="Undo check-in"
      icon="arrow-undo-outline"
      weight="outlined"
      busy={undo.isPending}
      onPress={() => undo.mutate(admission.id)}
    />
  );
}
