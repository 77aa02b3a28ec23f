import { passagesOf } from "@event-organizer/core";
import { useEffect } from "react";
import { useEvent } from "@/hooks/use-event";
import { useLocal } from "@/hooks/use-local";
import type { Scanner } from "@/hooks/use-scanner";
import { afterUndo } from "@/utils/banner";

interface UndoWatchProps extends Pick<Scanner, "last"> {
  guestId: string;
  scanId: string;
}

/** Takes back the banner of a scan that is undone, here or at another door. */
export function UndoWatch({ last, guestId, scanId }: UndoWatchProps): null {
  const { id } = useEvent();
  const { data: guest } = useLocal(["guest", id, guestId], (door) => door.guest(id, guestId));
  const passage = guest?.tickets.flatMap(passagesOf).find((each) => each.id === scanId);
  const isUndone = !!passage?.undoneAt;
  useEffect(() => {
    const scan = last.getState();
    if (!isUndone || scan?.scanId !== scanId) return;
    const undone = { ...scan, banner: afterUndo(scan.banner) };
    last.setState(undone, true);
    // The server may refuse the undo.
    return () => {
      if (last.getState() === undone) last.setState(scan, true);
    };
  }, [isUndone, last, scanId]);
  return null;
}
