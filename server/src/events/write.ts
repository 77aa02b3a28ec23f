import { randomUUID } from "node:crypto";
import { toInstant } from "@event-organizer/core";
import type { Context } from "../context";
import { prepared } from "../db/prepared";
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
  /** For the doors that this write wakes. */
  note?: unknown;
  /** Further topics to wake after the commit. */
  wakes: Set<string>;
}

export function feedTopic(eventId: string): string {
  return `feed:${eventId}`;
}

export function newHistoryToken(): string {
  return randomUUID();
}

type Step = Pick<EventRow, "id" | "version" | "token">;

const raiseVersion = prepared((db, { id, token }: Omit<Step, "version">) =>
  db
    .updateTable("events")
    .set((eb) => ({ version: eb("version", "+", 1), token }))
    .where("id", "=", id)
    .returningAll()
);

export const recordHistory = prepared((db, { id, version, token }: Step) =>
  db.insertInto("history").values({ eventId: id, version, token })
);

const markShown = prepared((db, { id, version }: Step) =>
  db.updateTable("events").set("shownVersion", version).where("id", "=", id)
);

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
    const [event] = await raiseVersion(db, { id: eventId, token: newHistoryToken() });
    if (!event || event.deletedAt) throw notFound("event");
    await recordHistory(db, event);

    const now = toInstant(context.clock.now());
    const open: EventWrite = { db, event, now, quiet: false, wakes: new Set() };
    const outcome = await work(open);
    if (!open.quiet) await markShown(db, event);
    return { write: open, result: outcome };
  };
  const { write, result } = await context.turns.take(eventId, () =>
    context.db.transaction().execute(transact)
  );
  if (!write.quiet) context.wakeups.wake(feedTopic(eventId), write.note);
  for (const topic of write.wakes) context.wakeups.wake(topic);
  return result;
}
