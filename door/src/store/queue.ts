import {
  type Event,
  type EntryRow,
  type Receipt,
  type SignedEntry,
  unpackFacts,
  withSignature,
} from "@event-organizer/core";
import type { Sql } from "../ports";
import type { Queue } from "../types";
import { runOverRows } from "./bulk";
import type { Transaction } from "./database";

/**
 * `logged`: the server's log names it, but only a receipt's mark would reveal its loss in a restore,
 * so it is still sent. `waiting`: an undo whose scan the server lacks; it goes with every upload.
 */
export type Delivery = "pending" | "logged" | "waiting" | "sent" | "rejected";

export interface StoredQueue extends Queue {
  mark: string | null;
  /** Entries and sales that a round would send. */
  due: number;
  /** Of the latest entry or sale. */
  lastUsedAt: string;
}

export interface QueuedEntry {
  key: number;
  delivery: Delivery;
  signed: SignedEntry;
}

/** For `entries`, with the term that their partial index needs. */
export const QUEUED = "delivery <> 'sent' AND delivery";

/** Called with each page of the feed, which also proves that the user may send to the event. */
export async function openQueue(tx: Transaction, event: Event): Promise<void> {
  await tx.query(
    `INSERT INTO queues (event_id, title) VALUES (?, ?)
    ON CONFLICT DO UPDATE SET title = excluded.title, parked = NULL
    WHERE title <> excluded.title OR parked IS NOT NULL`,
    [event.id, event.title]
  );
}

export async function parkQueue(
  tx: Transaction,
  eventId: string,
  reason: Queue["parked"]
): Promise<void> {
  await tx.query("UPDATE queues SET parked = ? WHERE event_id = ?", [reason, eventId]);
}

/** Only where the server has said that the event is gone. */
export async function discardQueue(tx: Transaction, eventId: string): Promise<void> {
  const gone = await tx.query(
    "DELETE FROM queues WHERE event_id = ? AND parked = 'not_found' RETURNING 1",
    [eventId]
  );
  if (gone.length === 0) throw new Error("Only the scans of a deleted event can be discarded");
  await tx.query("DELETE FROM entries WHERE event_id = ? AND origin <> 'heard'", [eventId]);
  await tx.query("DELETE FROM sales WHERE event_id = ?", [eventId]);
}

export async function readQueues(
  sql: Sql,
  userId: string | null,
  onlyEventId: string | null = null
): Promise<StoredQueue[]> {
  const count = (delivery: Delivery): string =>
    `(SELECT count(*) FROM entries WHERE event_id = q.event_id AND ${QUEUED} = '${delivery}')`;
  const sales = (delivery: Delivery): string =>
    `(SELECT count(*) FROM sales WHERE event_id = q.event_id AND delivery = '${delivery}')`;
  const queues = await sql.query<Omit<StoredQueue, "due"> & { logged: number }>(
    `SELECT event_id AS eventId, nullif(title, '') AS title, mark, parked,
      ${count("pending")} + ${sales("pending")} AS pending, ${sales("pending")} AS pendingSales,
      ${count("logged")} + ${sales("logged")} AS logged,
      (SELECT count(*) FROM entries INDEXED BY entries_unsigned
        WHERE event_id = q.event_id AND origin <> 'heard' AND signature IS NULL
          AND delivery = 'pending' AND data ->> 1 = 'undo' AND data ->> 6 IS NOT ?) AS awaitingAuthor,
      max(ifnull((SELECT data ->> 3 FROM entries INDEXED BY entries_held
        WHERE event_id = q.event_id AND origin <> 'heard' ORDER BY key DESC LIMIT 1), ''),
        ifnull((SELECT data ->> 'soldAt' FROM sales
          WHERE key = (SELECT max(key) FROM sales WHERE event_id = q.event_id)), '')) AS lastUsedAt
    FROM queues q WHERE event_id = ifnull(?, event_id) ORDER BY event_id`,
    [userId, onlyEventId]
  );
  return queues.map(({ logged, ...queue }) => ({
    ...queue,
    due: queue.pending + logged - queue.awaitingAuthor,
  }));
}

/**
 * Oldest first, so that no undo overtakes its scan. The server takes an unsigned entry as its
 * sender's. So another's unsigned undo waits for its author, and another's unsigned scan for a member.
 */
export async function nextBatch(
  sql: Sql,
  eventId: string,
  { userId, isMember }: { userId: string; isMember: boolean },
  size: number
): Promise<QueuedEntry[]> {
  // As one value they cross from SQLite in half the time. For `+ 0`, see `Sql.query`.
  const [found] = await sql.query<{ entries: string }>(
    `SELECT json_group_array(json_array(key, delivery, signature, json(data))) AS entries FROM (
      SELECT * FROM entries INDEXED BY entries_queued
      WHERE event_id = ? AND ${QUEUED} IN ('pending', 'logged', 'waiting')
        AND (signature NOT NULL OR data ->> 6 = ? OR (? AND data ->> 1 <> 'undo'))
      ORDER BY delivery = 'waiting', key LIMIT ? + 0
    )`,
    [eventId, userId, Number(isMember), size]
  );
  const rows = JSON.parse(found?.entries ?? "[]") as [number, Delivery, string | null, EntryRow][];
  return rows.map(([key, delivery, signature, row]) => ({
    key,
    delivery,
    signed: withSignature(unpackFacts(row), signature),
  }));
}

function deliveryAfter({ rejected }: Receipt["entries"][number]): Delivery {
  if (rejected === null) return "sent";
  return rejected === "unknown_scan" ? "waiting" : "rejected";
}

/**
 * An entry leaves the queue only when the receipt names it. Returns how many of the batch it does
 * not name, and the codes on which something was rejected.
 */
export async function storeReceipt(
  tx: Transaction,
  eventId: string,
  batch: QueuedEntry[],
  receipt: Receipt
): Promise<{ unanswered: number; rejectedCodes: string[] }> {
  if (receipt.forgotten) {
    // The server was restored from a backup, and may have lost anything that it acknowledged.
    await tx.query(
      `UPDATE entries SET delivery = 'pending'
      WHERE event_id = ? AND origin <> 'heard' AND delivery = 'sent'`,
      [eventId]
    );
  }
  const answers = new Map(receipt.entries.map((answer) => [answer.id, answer]));
  const answered = batch.flatMap(({ key, delivery, signed: [id, , code] }) => {
    const answer = answers.get(id);
    return answer ? { key, code, answer, before: delivery, after: deliveryAfter(answer) } : [];
  });
  // If the log has named an entry since the batch left, a rejection is out of date.
  await runOverRows(
    tx,
    (rows) => `UPDATE entries SET delivery = column3, result = column4,
        rejection = iif(column3 = 'rejected', column5, NULL)
      FROM ${rows} WHERE key = column1 AND (column3 = 'sent' OR delivery = column2)`,
    [],
    answered,
    ({ key, before, after, answer }) => [key, before, after, answer.result, answer.rejected]
  );
  await tx.query("UPDATE queues SET mark = ?, parked = NULL WHERE event_id = ?", [
    receipt.mark,
    eventId,
  ]);
  return {
    unanswered: batch.length - answered.length,
    rejectedCodes: answered.filter(({ after }) => after === "rejected").map(({ code }) => code),
  };
}
