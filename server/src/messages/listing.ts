import { type Channel, MINUTE } from "@event-organizer/core";
import type { Context } from "../context";
import type { MessageRow } from "../db/delivery-tables";
import { giveWay } from "../db/slices";
import { PRIORITY, queueDeliveries } from "../delivery/outbox";
import { pause } from "../delivery/pause";
import { type EventWrite, writeEvent } from "../events/write";
import type { Worker } from "../http/api";
import { type ListSlice, readList, total, unpack } from "./audience";
import { lockMessage } from "./progress";
import { failWaiting } from "./steering";

/** Puts the first slice of `list`, which is all that remains of it, into the outbox. */
export async function listSlice(
  write: EventWrite,
  { id, listedCount }: MessageRow,
  list: readonly ListSlice[]
): Promise<MessageRow> {
  const [slice, next] = list;
  const listed = listedCount ?? 0;
  const deliveries = (slice ? unpack(slice) : []).map((addressee) => ({
    ...addressee,
    messageId: id,
    priority: PRIORITY.message,
  }));
  await queueDeliveries(write, deliveries);
  return write.db
    .updateTable("messages")
    .set({
      recipientCount: listed + total(list, "people"),
      listedCount: slice && next ? listed + slice.people : null,
      listedTo: slice && next ? slice.lastPerson : null,
    })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export interface Lister extends Worker {
  /** Goes on, after the reply, with what remains of a new message's list. */
  finish(message: MessageRow, rest: ListSlice[]): void;
}

/**
 * Puts long lists into the outbox a slice at a time, so that no door waits for them. The message
 * records how far its list has come. If a process stops midway, it or another reads the rest anew;
 * if two go on at once, the one that finds the record moved gives up.
 */
export function createLister(context: Context): Lister {
  const stopping = new AbortController();
  const underWay = new Map<string, Promise<void>>();
  const warn = (err: unknown): void => context.log.warn({ err }, "A message's list has to wait");
  let sweeping: Promise<void> | undefined;

  async function list(start: MessageRow, known?: ListSlice[]): Promise<void> {
    const selection = { ...start, channels: JSON.parse(start.channels) as Channel[] };
    const rest = known ?? (await readList(context.reader, selection, start.listedTo ?? ""));
    let message: MessageRow | undefined = start;
    while (message?.listedTo && !stopping.signal.aborted) {
      const { listedTo }: MessageRow = message;
      await giveWay();
      message = await writeEvent(context, start.eventId, async (write) => {
        write.quiet = true;
        const locked = await lockMessage(write.db, start.id);
        return locked?.listedTo === listedTo ? listSlice(write, locked, rest) : undefined;
      });
      rest.shift();
      if (message?.stoppedAt) await failWaiting(context, message);
    }
  }

  function finish(message: MessageRow, rest?: ListSlice[]): void {
    if (message.listedTo === null || underWay.has(message.id)) return;
    const listing = list(message, rest).catch(warn);
    underWay.set(
      message.id,
      listing.then(() => void underWay.delete(message.id))
    );
  }

  async function sweep(): Promise<void> {
    const unfinished = context.db
      .selectFrom("messages")
      .selectAll()
      .where("listedTo", "is not", null);
    while (!stopping.signal.aborted) {
      for (const message of (await unfinished.execute().catch(warn)) ?? []) finish(message);
      await pause(MINUTE, stopping.signal);
    }
  }

  return {
    finish,
    start: () => void (sweeping = sweep()),
    async stop() {
      stopping.abort();
      await sweeping;
      await Promise.all(underWay.values());
    },
  };
}
