import {
  type Entry,
  passageResults,
  passagesOf,
  type Rejection,
  type ScanResult,
  type Ticket,
  unpackEntry,
} from "@event-organizer/core";
import type { Engine } from "../engine";
import type { Sql, SqlValue } from "../ports";
import type { Transaction } from "../store/database";
import { type Delivery, QUEUED } from "../store/queue";
import type { HistoryEntry, RejectedUndo } from "../types";
import { ticketsBy } from "./answering";

const PAGE_SIZE = 100;
const REJECTED_UNDOS = `event_id = ? AND ${QUEUED} = 'rejected' AND origin = 'here'
  AND data ->> 1 = 'undo'`;

interface OwnRow {
  key: number;
  data: string;
  delivery: Delivery;
  /** The receipt's. */
  result: ScanResult | null;
  rejection: Rejection | null;
}

async function readWithTickets(
  engine: Engine,
  sql: Sql,
  eventId: string,
  where: string,
  params: SqlValue[] = []
): Promise<(OwnRow & { entry: Entry; ticket: Ticket | null })[]> {
  const found = await sql.query<OwnRow>(
    `SELECT key, data, delivery, result, rejection FROM entries WHERE ${where}`,
    [eventId, ...params]
  );
  const rows = found.map((row) => ({ ...row, entry: unpackEntry(JSON.parse(row.data)) }));
  const codes = rows.map(({ entry }) => entry.code);
  const tickets = await ticketsBy(engine, sql, eventId, "code", codes);
  const byCode = new Map(tickets.map((ticket) => [ticket.code, ticket]));
  return rows.map((row) => ({ ...row, ticket: byCode.get(row.entry.code) ?? null }));
}

export async function readHistory(
  engine: Engine,
  sql: Sql,
  eventId: string,
  { before = Number.MAX_SAFE_INTEGER, limit = PAGE_SIZE }: { before?: number; limit?: number }
): Promise<HistoryEntry[]> {
  const event = engine.events.get(eventId);
  const rows = await readWithTickets(
    engine,
    sql,
    eventId,
    `event_id = ? AND origin <> 'heard' AND origin = 'here' AND data ->> 1 <> 'undo' AND key < ?
    ORDER BY key DESC LIMIT ? + 0`,
    [before, limit]
  );
  // A receipt's result goes stale when an earlier admission turns up, so the ticket decides.
  const tickets = [...new Set(rows.flatMap(({ ticket }) => ticket ?? []))];
  const results = new Map(
    tickets.flatMap((ticket) => (event ? [...passageResults(ticket, event)] : []))
  );
  const passages = new Map(tickets.flatMap(passagesOf).map((passage) => [passage.id, passage]));
  return rows.map(({ key, entry, ticket, delivery, result, rejection }) => {
    const shown = entry.refusal ?? "ok";
    return {
      id: entry.id,
      position: key,
      code: entry.code,
      scannedAt: entry.countsAt,
      direction: entry.kind === "out" ? "out" : "in",
      manual: entry.manual,
      shown,
      result: results.get(entry.id) ?? result ?? shown,
      delivery: delivery === "pending" || delivery === "rejected" ? delivery : "sent",
      rejection,
      undoneAt: passages.get(entry.id)?.undoneAt ?? null,
      ticket,
    };
  });
}

export async function readRejectedUndos(
  engine: Engine,
  sql: Sql,
  eventId: string
): Promise<RejectedUndo[]> {
  const rows = await readWithTickets(engine, sql, eventId, `${REJECTED_UNDOS} ORDER BY key DESC`);
  return rows.map(({ entry, rejection, ticket }) => ({
    scanId: entry.undoes ?? "",
    undoneAt: entry.madeAt,
    rejection: rejection ?? "invalid",
    ticket,
  }));
}

// A refused undo is news until it has been seen, just as a conflict is, and shares that table.

export async function countNewRejectedUndos(sql: Sql, eventId: string): Promise<number> {
  const [row] = await sql.query<{ count: number }>(
    `SELECT count(*) AS count FROM entries e WHERE ${REJECTED_UNDOS} AND NOT EXISTS (
      SELECT 1 FROM seen_conflicts WHERE event_id = e.event_id AND conflict = e.data ->> 0)`,
    [eventId]
  );
  return row?.count ?? 0;
}

export async function markRejectedUndosSeen(tx: Transaction, eventId: string): Promise<void> {
  await tx.query(
    `INSERT OR IGNORE INTO seen_conflicts SELECT event_id, data ->> 0 FROM entries
    WHERE ${REJECTED_UNDOS}`,
    [eventId]
  );
}
