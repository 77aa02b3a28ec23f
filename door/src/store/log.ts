import {
  type Entry,
  type EntryRow,
  type Event,
  packEntry,
  signEntry,
  unpackEntry,
} from "@event-organizer/core";
import type { Sql, SqlValue } from "../ports";
import { runOverRows } from "./bulk";
import type { Transaction } from "./database";
import type { Delivery } from "./queue";
import { settleCodes } from "./states";
import { IN_JSON } from "./tickets";

const HEARSAY = "INDEXED BY entries_unlogged WHERE origin = 'heard' AND log_id IS NULL";

interface HeldEntry {
  key: number;
  id: string;
  data: string;
  delivery: Delivery;
}

/** Queues what this phone has just done. Without its author's key it is signed later. */
export async function addOwnEntry(
  tx: Transaction,
  eventId: string,
  entry: Entry,
  key: string | undefined
): Promise<void> {
  await tx.query(
    `INSERT INTO entries (event_id, code, data, is_refusal, signature, origin, delivery)
    VALUES (?, ?, ?, ?, ?, 'here', 'pending')`,
    [
      eventId,
      entry.code,
      JSON.stringify(packEntry(entry)),
      Number(entry.refusal !== null),
      key ? signEntry(key, entry) : null,
    ]
  );
}

export async function signUnsigned(
  tx: Transaction,
  eventId: string,
  userId: string,
  key: string
): Promise<void> {
  const unsigned = await tx.query<Pick<HeldEntry, "key" | "data">>(
    `SELECT key, data FROM entries INDEXED BY entries_unsigned
    WHERE event_id = ? AND origin <> 'heard' AND signature IS NULL AND data ->> 6 = ?`,
    [eventId, userId]
  );
  await runOverRows(
    tx,
    (rows) => `UPDATE entries SET signature = column2 FROM ${rows} WHERE key = column1`,
    [],
    unsigned,
    (held) => [held.key, signEntry(key, unpackEntry(JSON.parse(held.data)))]
  );
}

/** What the phone holds of these codes, by id, rejected entries too. */
export async function heldEntries(
  tx: Transaction,
  eventId: string,
  codes: string[]
): Promise<Map<string, HeldEntry>> {
  const held = await tx.query<HeldEntry>(
    `SELECT key, data ->> 0 AS id, data, delivery FROM entries INDEXED BY entries_by_code
    WHERE code ${IN_JSON} AND is_refusal = 0 AND event_id = ?`,
    [JSON.stringify(codes), eventId]
  );
  return new Map(held.map((entry) => [entry.id, entry]));
}

/**
 * Stores a page of the server's log, whose copy of an entry replaces the phone's. Returns whether
 * it gives the uploader work: an entry that still lacks its receipt, or the scan that an undo waits for.
 */
export async function storeLog(
  tx: Transaction,
  event: Event,
  logId: number,
  rows: EntryRow[]
): Promise<boolean> {
  if (rows.length === 0) return false;
  const held = await heldEntries(
    tx,
    event.id,
    rows.map(([, , code]) => code)
  );
  const added: { code: string; data: string }[] = [];
  const confirmed: { key: number; data: string }[] = [];
  const changedCodes: string[] = [];
  for (const row of rows) {
    const [id, , code] = row;
    const data = JSON.stringify(row);
    const own = held.get(id);
    if (own) confirmed.push({ key: own.key, data });
    else added.push({ code, data });
    if (own?.data !== data || own.delivery === "rejected") changedCodes.push(code);
  }
  await runOverRows(
    tx,
    (page) => `INSERT OR FAIL INTO entries (event_id, log_id, origin, delivery, code, data)
      SELECT ?, ?, 'heard', 'sent', * FROM ${page}`,
    [event.id, logId],
    added,
    ({ code, data }) => [code, data]
  );
  await runOverRows(
    tx,
    (page) => `UPDATE entries SET log_id = ?, data = column2, rejection = NULL,
      delivery = iif(delivery = 'sent', 'sent', 'logged') FROM ${page} WHERE key = column1`,
    [logId],
    confirmed,
    ({ key, data }) => [key, data]
  );
  await settleCodes(tx, event, changedCodes);
  return [...held.values()].some(
    ({ delivery }) => delivery === "waiting" || delivery === "rejected"
  );
}

async function dropEntries(
  tx: Transaction,
  event: Event,
  rows: string,
  value: SqlValue
): Promise<boolean> {
  const dropped = await tx.query<{ code: string }>(
    `DELETE FROM entries ${rows} AND event_id = ? RETURNING code`,
    [value, event.id]
  );
  await settleCodes(
    tx,
    event,
    dropped.map(({ code }) => code)
  );
  return dropped.length > 0;
}

/** Once the log has been read to its end: drops what only an earlier reading had, as after a restore. */
export async function dropUnlogged(tx: Transaction, event: Event, logId: number): Promise<void> {
  await dropEntries(tx, event, "WHERE origin = 'heard' AND log_id <> ?", logId);
}

/** The key of the latest entry that the phone has as confirmed only on another phone's word. */
export async function latestHearsay(sql: Sql, eventId: string): Promise<number | null> {
  const [found] = await sql.query<{ key: number | null }>(
    `SELECT max(key) AS key FROM entries ${HEARSAY} AND event_id = ?`,
    [eventId]
  );
  return found?.key ?? null;
}

/**
 * The server had these entries before the reading that has just ended began, and that reading did
 * not bring them. So a restore has taken them back. Returns whether there were any.
 */
export function dropHearsay(tx: Transaction, event: Event, upToKey: number): Promise<boolean> {
  return dropEntries(tx, event, `${HEARSAY} AND key <= ?`, upToKey);
}
