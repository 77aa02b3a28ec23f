import { may, MINUTE, UNDO_WINDOW_MS, undoableAdmissions } from "@event-organizer/core";
import { copyOf, type Engine } from "../engine";
import { PRIORITY } from "../store/database";
import { queueUndo } from "../store/queue";
import { findByCode, restate } from "../store/tickets";

export function undo(engine: Engine, eventId: string, code: string, scanId: string): Promise<void> {
  const copy = copyOf(engine, eventId);
  return engine.database.write(PRIORITY.screen, async (tx) => {
    const event = engine.events.get(eventId);
    const { userId } = engine.phone.record;
    if (!event || !userId || !may(event.role, "undo")) {
      throw new Error("Only the owner or an editor can undo a check-in");
    }
    const [stored] = await findByCode(tx, copy, code);
    const admissions = stored?.ticket.admissions ?? [];
    if (admissions.some(({ id, undoneAt }) => id === scanId && undoneAt !== null)) return;

    const undoneAt = engine.phone.now();
    if (!undoableAdmissions(admissions, undoneAt).some(({ id }) => id === scanId)) {
      const minutes = UNDO_WINDOW_MS / MINUTE;
      throw new Error(`Only a ticket's first check-in can be undone, within ${minutes} minutes`);
    }
    await queueUndo(tx, eventId, userId, { code, scanId, undoneAt });
    await restate(tx, copy, [code]);
  });
}
