import { may } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Button, Card, Text } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { useEvent } from "@/hooks/use-event";
import { useLocal } from "@/hooks/use-local";
import { confirm } from "@/stores/confirm";
import { getDoor } from "@/stores/door";
import { showToast } from "@/stores/toast";
import { countOf } from "@/utils/words";

export function UndoAfterRemoval(): ReactElement | null {
  const { id, role } = useEvent();
  const { data: items = [] } = useLocal(["sent-after-removal", id], (door) =>
    door.conflicts(id, { kind: "sentAfterRemoval" })
  );
  const late = items.flatMap(({ ticket, conflicts }) =>
    conflicts
      .filter(({ kind }) => kind === "sentAfterRemoval")
      .map(({ passage }) => ({ ticket, passage }))
  );
  const checkIns = countOf(late.length, "check-in");
  const undoAll = useAction(async () => {
    const confirmed = await confirm({
      title: `Undo ${checkIns}?`,
      message: "Those tickets can then be used again, unless another door also admitted them.",
      confirmLabel: `Undo ${checkIns}`,
      destructive: true,
    });
    if (!confirmed) return;
    for (const { ticket, passage } of late) await getDoor().undo(ticket, passage);
    showToast(`${checkIns} undone`);
  });

  if (late.length === 0 || !may(role, "undo")) return null;
  return (
    <Card>
      <Text>{checkIns} reached the server from someone who had left the team.</Text>
      <Button
        label="Undo them all"
        weight="outlined"
        tone="danger"
        busy={undoAll.isBusy}
        onPress={undoAll.run}
      />
    </Card>
  );
}
