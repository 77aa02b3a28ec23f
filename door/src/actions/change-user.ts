import type { Engine } from "../engine";
import { PRIORITY } from "../store/database";

/** Wipes what the last user could see, keys included, and keeps every entry that this phone has to send. */
export async function changeUser(engine: Engine, userId: string | null): Promise<void> {
  const { database, events, phone } = engine;
  const wiped = await database.write(PRIORITY.screen, async (tx) => {
    if (phone.record.userId === userId) return false;
    for (const event of events.all()) await events.drop(tx, event.id);
    await tx.exec(`
      DELETE FROM states;
      DELETE FROM tickets;
      DELETE FROM parts;
      DELETE FROM lists;
      DELETE FROM counters;
      DELETE FROM provisional_tickets;
      DELETE FROM entries WHERE origin = 'heard';
      DELETE FROM queues WHERE event_id NOT IN (
        SELECT event_id FROM entries UNION SELECT event_id FROM sales
      );
      UPDATE queues SET title = '', parked = NULL;
    `);
    await phone.save(tx, { userId, eventsLoaded: 0 });
    return phone.record.userId !== null;
  });
  if (!wiped) return;
  // Deleted rows stay in the file and its log until they are overwritten. A full disk can refuse
  // the rewrite, which must not keep the next user out.
  await database
    .alone(PRIORITY.screen, (sql) => sql.exec("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);"))
    .catch(() => {});
}
