import {
  type CheckIn,
  phoneDigits,
  searchText,
  settleTicket,
  type Ticket,
  type TicketRow,
  unpackTicket,
} from "@event-organizer/core";
import type { SqlValue } from "../ports";
import { overRows } from "./bulk";
import type { Transaction } from "./database";
import type { List } from "./lists";
import { conflictKey, type Copy, restate } from "./tickets";

const PART_TICKETS = 8192;

async function lastKey(tx: Transaction): Promise<number> {
  const [row] = await tx.query<{ key: number | null }>("SELECT max(key) AS key FROM tickets");
  return row?.key ?? 0;
}

function toColumns(row: TicketRow, { eventId }: Copy): SqlValue[] {
  const { id, code, guestId, guestName, guestEmail, guestPhone } = unpackTicket(row, eventId);
  const search = searchText(guestName, guestEmail);
  return [id, code, guestId, search, phoneDigits(guestPhone), JSON.stringify(row.slice(3, -1))];
}

/** Returns how many of them are new, and leaves the others as they were. */
async function addTickets(
  tx: Transaction,
  copy: Copy,
  list: List,
  rows: TicketRow[]
): Promise<number> {
  const part = Math.floor(list.total / PART_TICKETS);
  const before = await lastKey(tx);
  // A failure takes back the whole transaction anyway. Without OR FAIL, and with a DO UPDATE,
  // SQLite would keep a copy of each changed page to take back this statement alone.
  await overRows(
    tx,
    (page) => `INSERT OR FAIL INTO tickets (list_id, part, id, code, guest_id, search, digits, data)
      SELECT ?, ?, * FROM ${page} WHERE true ON CONFLICT DO NOTHING`,
    [list.id, part],
    rows,
    (row) => toColumns(row, copy)
  );
  const added = (await lastKey(tx)) - before;
  if (added > 0) {
    await tx.query("INSERT OR IGNORE INTO parts VALUES (?, ?)", [list.id, part]);
    await tx.query("UPDATE lists SET total = total + ?, sold = sold + ? WHERE id = ?", [
      added,
      added,
      list.id,
    ]);
  }
  return added;
}

function updateTickets(tx: Transaction, copy: Copy, list: List, rows: TicketRow[]): Promise<void> {
  return overRows(
    tx,
    (page) => `UPDATE tickets SET search = column4, digits = column5, data = column6
      FROM (SELECT ? AS id) AS list, ${page}
      WHERE key = (SELECT key FROM tickets t WHERE t.list_id = list.id AND t.id = column1)
        AND data <> column6`,
    [list.id],
    rows,
    (row) => toColumns(row, copy)
  );
}

type ServerState = Pick<Ticket, "id" | "status" | "admissions" | "closedAt" | "closedAfterUse">;

function saveServerStates(tx: Transaction, list: List, tickets: ServerState[]): Promise<void> {
  return overRows(
    tx,
    (page) => `INSERT INTO states (ticket, list_id, status, conflict, admissions)
      SELECT t.key, t.list_id, column2, column3, column4
      FROM (SELECT ? AS id) AS list, ${page} CROSS JOIN tickets t
      WHERE t.list_id = list.id AND t.id = column1
      ON CONFLICT DO UPDATE
      SET status = excluded.status, conflict = excluded.conflict, admissions = excluded.admissions`,
    [list.id],
    tickets,
    (ticket) => [ticket.id, ticket.status, conflictKey(ticket), JSON.stringify(ticket.admissions)]
  );
}

/** Whether this phone has admitted or undone the code. It takes the event's id twice. */
function isOwn(code: string): string {
  return `(EXISTS (SELECT 1 FROM scans s WHERE event_id = ? AND s.code = ${code} AND shown = 'ok')
    OR EXISTS (SELECT 1 FROM undos u WHERE event_id = ? AND u.code = ${code}))`;
}

async function ownCodes(tx: Transaction, { eventId }: Copy, rows: TicketRow[]): Promise<string[]> {
  const hasOwn = await tx.query("SELECT 1 FROM scans UNION ALL SELECT 1 FROM undos LIMIT 1");
  if (hasOwn.length === 0) return [];
  const own = await tx.query<{ code: string }>(
    `SELECT value AS code FROM json_each(?) WHERE ${isOwn("value")}`,
    [JSON.stringify(rows.map(([, code]) => code)), eventId, eventId]
  );
  return own.map(({ code }) => code);
}

function isUntouched({ status, admissions }: Ticket): boolean {
  return status === "valid" && admissions.length === 0;
}

/** Stores the server's rows, then lays this phone's own work over them again. */
export async function storeRows(
  tx: Transaction,
  copy: Copy,
  list: List,
  rows: TicketRow[]
): Promise<void> {
  if (rows.length === 0) return;
  const areAllNew = (await addTickets(tx, copy, list, rows)) === rows.length;
  if (!areAllNew) await updateTickets(tx, copy, list, rows);
  const unpack = (row: TicketRow): Ticket => unpackTicket(row, copy.eventId);
  const withState = areAllNew ? rows.filter((row) => !isUntouched(unpack(row))) : rows;
  await saveServerStates(tx, list, withState.map(unpack));
  await restate(tx, copy, await ownCodes(tx, copy, rows));
}

/** All are stored as if open and new to this phone. The few that are not are then read and mended. */
export async function storeCheckIns(
  tx: Transaction,
  copy: Copy,
  list: List,
  checkIns: CheckIn[]
): Promise<void> {
  if (checkIns.length === 0) return;
  const closedOrOwn = await tx.query<{ code: string }>(
    `SELECT t.code FROM json_each(?) CROSS JOIN tickets t ON t.list_id = ? AND t.id = value
    WHERE (SELECT status FROM states WHERE ticket = t.key) IN ('refunded', 'void')
      OR ${isOwn("t.code")}`,
    [JSON.stringify(checkIns.map(([id]) => id)), list.id, copy.eventId, copy.eventId]
  );
  const asOpen = checkIns.map(([id, admissions]) => {
    const { status } = settleTicket({ status: "valid", admissions });
    return { id, status, admissions, closedAt: null, closedAfterUse: false };
  });
  await saveServerStates(tx, list, asOpen);
  await restate(
    tx,
    copy,
    closedOrOwn.map(({ code }) => code)
  );
}
