import { type ScanResult, settleAdmission, type Ticket } from "@event-organizer/core";
import type { Engine } from "../engine";
import type { Sql } from "../ports";
import type { HistoryEntry, RejectedUndo } from "../types";
import { ticketsBy } from "./answering";

const PAGE_SIZE = 100;

type ScanRow = Omit<HistoryEntry, "manual" | "result" | "undoneAt" | "ticket"> & {
  manual: 0 | 1;
  result: ScanResult | null;
};

async function withTickets<Row extends { code: string }>(
  engine: Engine,
  sql: Sql,
  eventId: string,
  rows: Row[]
): Promise<(Row & { ticket: Ticket | null })[]> {
  const codes = rows.map(({ code }) => code);
  const tickets = await ticketsBy(engine, sql, eventId, "code", codes);
  const byCode = new Map(tickets.map((ticket) => [ticket.code, ticket]));
  return rows.map((row) => ({ ...row, ticket: byCode.get(row.code) ?? null }));
}

export async function readHistory(
  engine: Engine,
  sql: Sql,
  eventId: string,
  { before = Number.MAX_SAFE_INTEGER, limit = PAGE_SIZE }: { before?: number; limit?: number }
): Promise<HistoryEntry[]> {
  const rows = await sql.query<ScanRow>(
    `SELECT id, position, code, scanned_at AS scannedAt, manual, shown, result, delivery, rejection
    FROM scans WHERE event_id = ? AND position < ? ORDER BY position DESC LIMIT ? + 0`,
    [eventId, before, limit]
  );
  return (await withTickets(engine, sql, eventId, rows)).map((row) => {
    // A receipt's result goes stale when an earlier admission turns up, so the copy decides.
    const admission = row.ticket?.admissions.find(({ id }) => id === row.id);
    return {
      ...row,
      manual: row.manual === 1,
      scannedAt: admission?.scannedAt ?? row.scannedAt,
      result: admission ? settleAdmission(row.ticket, admission) : (row.result ?? row.shown),
      undoneAt: admission?.undoneAt ?? null,
    };
  });
}

export async function readRejectedUndos(
  engine: Engine,
  sql: Sql,
  eventId: string
): Promise<RejectedUndo[]> {
  const rows = await sql.query<Omit<RejectedUndo, "ticket"> & { code: string }>(
    `SELECT scan_id AS scanId, undone_at AS undoneAt, rejection, code FROM undos
    WHERE event_id = ? AND delivery = 'rejected' ORDER BY undone_at DESC`,
    [eventId]
  );
  return withTickets(engine, sql, eventId, rows);
}
