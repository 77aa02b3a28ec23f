import {
  isInUndoWindow,
  isStanding,
  may,
  MINUTE,
  passagesOf,
  UNDO_WINDOW_MS,
} from "@event-organizer/core";
import type { Engine } from "../engine";
import { PRIORITY } from "../store/database";
import { findByCode } from "../store/tickets";
import { record } from "./record";

export function undo(engine: Engine, eventId: string, code: string, scanId: string): Promise<void> {
  return engine.database.write(PRIORITY.screen, async (tx) => {
    const event = engine.events.get(eventId);
    const { userId } = engine.phone.record;
    if (!event || !userId || !may(event.role, "undo")) {
      throw new Error("Only the owner or an editor can undo a check-in");
    }
    const found = await findByCode(tx, eventId, code);
    const passage = found[0] && passagesOf(found[0].ticket).find(({ id }) => id === scanId);
    if (!passage) throw new Error("This phone no longer has that check-in");
    if (!isStanding(passage)) return;

    const madeAt = engine.phone.now();
    if (!isInUndoWindow(passage, madeAt)) {
      throw new Error(`A check-in can only be undone within ${UNDO_WINDOW_MS / MINUTE} minutes`);
    }
    const deed = { code, madeAt, userId, manual: false, refusal: null, undoes: scanId };
    await record(engine, tx, event, found, { ...deed, kind: "undo" });
  });
}
