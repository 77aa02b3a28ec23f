import type { Event, Receipt, ScanResult, Undo, UploadedScan } from "@event-organizer/core";
import type { Sql } from "../ports";
import type { Queue } from "../types";
import { overRows } from "./bulk";
import type { Transaction } from "./database";
import { BY_CODE } from "./tickets";

export interface StoredQueue extends Queue {
  mark: string | null;
  /** Of the latest scan or undo. */
  lastUsedAt: string;
}

export interface Batch {
  scans: { position: number; scan: UploadedScan }[];
  undos: (Undo & { code: string; delivery: "pending" | "waiting" })[];
}

type QueuedScan = [number, string, string, string, ScanResult, 0 | 1];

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

/** Undos count only for their author, who alone can send them. */
export function readQueues(
  sql: Sql,
  userId: string | null,
  onlyEventId: string | null = null
): Promise<StoredQueue[]> {
  return sql.query<StoredQueue>(
    `SELECT event_id AS eventId, title, mark, parked,
      (SELECT count(*) FROM scans s WHERE s.event_id = q.event_id AND s.delivery = 'pending') +
      (SELECT count(*) FROM undos u
        WHERE u.event_id = q.event_id AND u.delivery = 'pending' AND u.user_id = ?) AS pending,
      max(
        ifnull((SELECT scanned_at FROM scans s WHERE s.event_id = q.event_id
          ORDER BY position DESC LIMIT 1), ''),
        ifnull((SELECT max(undone_at) FROM undos u WHERE u.event_id = q.event_id), '')
      ) AS lastUsedAt
    FROM queues q WHERE event_id = ifnull(?, event_id) ORDER BY event_id`,
    [userId, onlyEventId]
  );
}

export async function queueScan(
  tx: Transaction,
  eventId: string,
  userId: string,
  scan: UploadedScan
): Promise<void> {
  await tx.query(
    `INSERT INTO scans (id, event_id, code, scanned_at, shown, manual, user_id)
    VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [scan.id, eventId, scan.ticketCode, scan.scannedAt, scan.result, Number(scan.manual), userId]
  );
}

/** Replaces only an undo that the server rejected: any other would still be in force. */
export async function queueUndo(
  tx: Transaction,
  eventId: string,
  userId: string,
  undo: Undo & { code: string }
): Promise<void> {
  await tx.query(
    `INSERT OR REPLACE INTO undos (event_id, code, scan_id, undone_at, user_id)
    VALUES (?, ?, ?, ?, ?)`,
    [eventId, undo.code, undo.scanId, undo.undoneAt, userId]
  );
}

/**
 * Oldest first. Undos go only with the last scans, so that none overtakes the one it cancels.
 * A former member sends only their own scans: the server would mark or refuse the others' too.
 */
export async function nextBatch(
  sql: Sql,
  eventId: string,
  { userId, isMember }: { userId: string; isMember: boolean },
  size: number
): Promise<Batch> {
  // As one value they cross from SQLite in half the time. For `+ 0`, see `Sql.query`.
  const [found] = await sql.query<{ scans: string }>(
    `SELECT json_group_array(json_array(position, id, code, scanned_at, shown, manual)) AS scans
    FROM (
      SELECT * FROM scans WHERE event_id = ? AND delivery = 'pending' AND (? OR user_id = ?)
      ORDER BY scanned_at, position LIMIT ? + 0
    )`,
    [eventId, Number(isMember), userId, size]
  );
  const scans = (JSON.parse(found?.scans ?? "[]") as QueuedScan[]).map(
    ([position, id, ticketCode, scannedAt, result, manual]) => ({
      position,
      scan: { id, ticketCode, scannedAt, result, manual: manual === 1 },
    })
  );
  if (scans.length === size) return { scans, undos: [] };
  const undos = await sql.query<Batch["undos"][number]>(
    `SELECT scan_id AS scanId, undone_at AS undoneAt, code, delivery FROM undos
    WHERE event_id = ? AND user_id = ? AND delivery IN ('pending', 'waiting')
    ORDER BY delivery, undone_at LIMIT ? + 0`,
    [eventId, userId, size]
  );
  return { scans, undos };
}

/** The server was restored from a backup, and may have lost anything that it acknowledged. */
async function requeueSent(tx: Transaction, eventId: string): Promise<void> {
  for (const table of ["scans", "undos"]) {
    await tx.query(
      `UPDATE ${table} SET delivery = 'pending' WHERE event_id = ? AND delivery = 'sent'`,
      [eventId]
    );
  }
}

/** Gives undos that met `unknown_scan` another try once the feed has brought their scan. */
export async function requeueWaitingUndos(
  tx: Transaction,
  eventId: string,
  listId: number
): Promise<boolean> {
  const requeued = await tx.query(
    `UPDATE undos SET delivery = 'pending'
    WHERE event_id = ? AND delivery = 'waiting' AND EXISTS (
      SELECT 1 FROM lists l CROSS JOIN tickets t ON t.list_id = l.id
      CROSS JOIN states state ON state.ticket = t.key, json_each(state.admissions) AS admission
      WHERE l.id = ? AND ${BY_CODE} = undos.code
        AND admission.value ->> 'id' = undos.scan_id
    ) RETURNING 1`,
    [eventId, listId]
  );
  return requeued.length > 0;
}

/**
 * An item leaves the queue only when the receipt names it. Returns how many of the batch it does
 * not name, and the codes of the tickets on which something was rejected.
 */
export async function storeReceipt(
  tx: Transaction,
  eventId: string,
  batch: Batch,
  receipt: Receipt
): Promise<{ unanswered: number; rejectedCodes: string[] }> {
  if (receipt.forgotten) await requeueSent(tx, eventId);
  const rejectedCodes: string[] = [];

  const scanAnswers = new Map(receipt.scans.map((answer) => [answer.id, answer]));
  const scans = batch.scans.flatMap(({ position, scan }) => {
    const answer = scanAnswers.get(scan.id);
    if (answer?.rejected) rejectedCodes.push(scan.ticketCode);
    return answer ? { position, answer } : [];
  });
  await overRows(
    tx,
    (answers) => `UPDATE scans SET result = column2, rejection = column3,
        delivery = iif(column3 IS NULL, 'sent', 'rejected')
      FROM ${answers} WHERE position = column1`,
    [],
    scans,
    ({ position, answer }) => [position, answer.result, answer.rejected]
  );

  const undoAnswers = new Map(receipt.undos.map(({ scanId, rejected }) => [scanId, rejected]));
  const undos = batch.undos.flatMap(({ scanId, code }) => {
    const rejected = undoAnswers.get(scanId);
    if (rejected === undefined) return [];
    if (rejected === null) return [[code, scanId, "sent", null]];
    if (rejected === "unknown_scan") return [[code, scanId, "waiting", null]];
    rejectedCodes.push(code);
    return [[code, scanId, "rejected", rejected]];
  });
  if (undos.length > 0) {
    await tx.query(
      `UPDATE undos SET delivery = answer.value ->> 2, rejection = answer.value ->> 3
      FROM json_each(?) AS answer WHERE undos.rowid = (
        SELECT rowid FROM undos
        WHERE event_id = ? AND code = answer.value ->> 0 AND scan_id = answer.value ->> 1
      )`,
      [JSON.stringify(undos), eventId]
    );
  }

  await tx.query("UPDATE queues SET mark = ?, parked = NULL WHERE event_id = ?", [
    receipt.mark,
    eventId,
  ]);
  const unanswered = batch.scans.length + batch.undos.length - scans.length - undos.length;
  return { unanswered, rejectedCodes };
}
