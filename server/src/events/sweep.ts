import { MINUTE } from "@event-organizer/core";
import type { Context } from "../context";
import { deleteSomeRows, listEventTables } from "../db/event-tables";
import { giveWay, SLICE_ROWS } from "../db/slices";
import type { Routes } from "../http/api";

export const SWEEP_TOPIC = "deleted-events";

async function sweepEvent({ db }: Context, eventId: string, signal: AbortSignal): Promise<void> {
  // The outbox goes first, since what is queued there is still being sent.
  for (const table of new Set(["deliveries", ...(await listEventTables(db))])) {
    do {
      await giveWay();
      if (signal.aborted) return;
    } while (await deleteSomeRows(db, table, eventId, SLICE_ROWS));
  }
  await db.deleteFrom("events").where("id", "=", eventId).execute();
}

async function sweepAll(context: Context, signal: AbortSignal): Promise<void> {
  const deleted = await context.db
    .selectFrom("events")
    .select("id")
    .where("deletedAt", "is not", null)
    .execute();
  for (const { id } of deleted) await sweepEvent(context, id, signal);
}

/** Removes the rows of deleted events in slices, and picks up what a stop or a failure left. */
export const eventSweeper: Routes = (_, context) => {
  const stopping = new AbortController();
  let sweeping = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;
  const sweep = (): void => {
    if (stopping.signal.aborted) return;
    sweeping = sweeping
      .then(() => sweepAll(context, stopping.signal))
      .catch((err: unknown) => context.log.warn({ err }, "A deleted event's rows remain for now"));
  };
  return {
    start() {
      context.wakeups.listen(SWEEP_TOPIC, sweep);
      timer = setInterval(sweep, MINUTE);
      sweep();
    },
    stop() {
      clearInterval(timer);
      stopping.abort();
      return sweeping;
    },
  };
};
