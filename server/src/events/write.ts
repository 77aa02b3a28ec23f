import { randomUUID } from "node:crypto";
import { toInstant } from "@event-organizer/core";
import type { Context } from "../context";
import type { Db, EventRow } from "../db/tables";
import { notFound } from "../errors";

export interface EventWrite {
  /** The transaction. */
  db: Db;
  /** The locked row, with this write's version. */
  event: EventRow;
  now: string;
  /** Set it when nothing that the feed shows has changed, so that no door is woken. */
  quiet: boolean;
  /** Further topics to wake after the commit. */
  wakes: Set<string>;
}

export function feedTopic(eventId: string): string {
  return `feed:${eventId}`;
}

export function newHistoryToken(): string {
  return randomUUID();
}

export async function recordHistory(
  db: Db,
  { id, version, token }: Pick<EventRow, "id" | "version" | "token">
): Promise<void> {
  await db.insertInto("history").values({ eventId: id, version, token }).execute();
}

/**
 * Every change to an event, its team or its tickets runs in here. Raising the version locks the
 * event, so writes commit in the order of their versions and the feed skips none. The random token
 * tells this version from one of the same number that a restore has undone.
 */
export async function writeEvent<T>(
  context: Context,
  eventId: string,
  work: (write: EventWrite) => Promise<T>
): Promise<T> {
  const transact = async (db: Db): Promise<{ write: EventWrite; result: T }> => {
    const event = await db
      .updateTable("events")
      .set((eb) => ({ version: eb("version", "+", 1), token: newHistoryToken() }))
      .where("id", "=", eventId)
      .returningAll()
      .executeTakeFirst();
    if (!event || event.deletedAt) throw notFound("event");
    await recordHistory(db, event);

    const now = toInstant(context.clock.now());
    const open: EventWrite = { db, event, now, quiet: false, wakes: new Set() };
    const outcome = await work(open);
    if (!open.quiet) {
      await db
        .updateTable("events")
        .set("shownVersion", event.version)
        .where("id", "=", eventId)
        .execute();
    }
    return { write: open, result: outcome };
  };
  const { write, result } = await context.turns.take(eventId, () =>
    context.db.transaction().execute(transact)
  );
  if (!write.quiet) context.wakeups.wake(feedTopic(eventId));
  for (const topic of write.wakes) context.wakeups.wake(topic);
  return result;
}
