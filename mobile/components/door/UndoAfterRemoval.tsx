import { may } from "@event-organizer/core";
import type { TicketConflicts } from "@event-organizer/door";
import type { ReactElement } from "react";
import { Button, Card, Text } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { useEvent } from "@/hooks/use-event";
import { confirm } from "@/stores/confirm";
import { getDoor } from "@/stores/door";
import { showToast } from "@/stores/toast";
import { countOf } from "@/utils/words";

export function UndoAfterRemoval({ items }: { items: TicketConflicts[] }): ReactElement | null {
  const { role } = useEvent();
  const late = items.flatMap(({ ticket, conflicts }) =>
    conflicts
      .filter(({ kind }) => kind === "sentAfterRemoval")
      .map(({ admission }) => ({ ticket, admission }))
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
    for (const { ticket, admission } of late) await getDoor().undo(ticket, admission);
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
