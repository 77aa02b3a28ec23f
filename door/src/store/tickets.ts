import {
  type Admission,
  conflictsOf,
  mergeAdmissions,
  phoneDigits,
  searchText,
  settleTicket,
  type Ticket,
  type TicketRow,
  type Undo,
  unpackTicket,
} from "@event-organizer/core";
import type { Sql, SqlValue } from "../ports";
import type { Transaction } from "./database";

/** Whose copy is being read: the event, and the phone whose own scans go into it. */
export interface Copy {
  eventId: string;
  deviceId: string;
}

export interface StoredTicket {
  rowid: number;
  /** As the server last sent it. */
  known: Ticket;
  /** With this phone's admissions and undos, sent or not, less those that were rejected. */
  ticket: Ticket;
  /** The two columns that are derived from `ticket`, as they are stored now. */
  status: string;
  conflict: string | null;
}

interface Selected extends Pick<StoredTicket, "rowid" | "status" | "conflict"> {
  data: string;
  ownScans: string;
  ownUndos: string;
}
type OwnScan = [id: string, scannedAt: string, userId: string, manual: 0 | 1];

export function withAdmissions(ticket: Ticket, added: Admission[], undos: Undo[]): Ticket {
  if (added.length === 0 && undos.length === 0) return ticket;
  const admissions = mergeAdmissions(ticket.admissions, added, undos);
  return { ...ticket, admissions, ...settleTicket({ status: ticket.status, admissions }) };
}

export function ownAdmission(copy: Copy, [id, scannedAt, userId, manual]: OwnScan): Admission {
  return {
    id,
    scannedAt,
    deviceId: copy.deviceId,
    userId,
    manual: manual === 1,
    undoneAt: null,
    afterRemoval: false,
  };
}

/** `where` is SQL over `t` (tickets) and `l` (the event's lists), and may end in an ORDER BY. */
export async function selectTickets(
  sql: Sql,
  copy: Copy,
  where: string,
  params: SqlValue[]
): Promise<StoredTicket[]> {
  const rows = await sql.query<Selected>(
    `SELECT t.rowid, t.status, t.conflict, t.data,
      (SELECT json_group_array(json_array(s.id, s.scanned_at, s.user_id, s.manual)) FROM scans s
        WHERE s.event_id = l.event_id AND s.code = t.code AND s.shown = 'ok'
          AND s.delivery <> 'rejected') AS ownScans,
      (SELECT json_group_array(json_object('scanId', u.scan_id, 'undoneAt', u.undone_at))
        FROM undos u
        WHERE u.event_id = l.event_id AND u.code = t.code AND u.delivery <> 'rejected') AS ownUndos
    FROM lists l CROSS JOIN tickets t ON t.list_id = l.id
    WHERE l.event_id = ? AND l.state <> 'dropped' AND ${where}`,
    [copy.eventId, ...params]
  );
  return rows.map(({ rowid, status, conflict, data, ownScans, ownUndos }) => {
    const known = unpackTicket(JSON.parse(data), copy.eventId);
    const own = (JSON.parse(ownScans) as OwnScan[]).map((scan) => ownAdmission(copy, scan));
    const ticket = withAdmissions(known, own, JSON.parse(ownUndos));
    return { rowid, status, conflict, known, ticket };
  });
}

/** The ticket in each of the event's lists, the answering one first. */
export function findByCode(sql: Sql, copy: Copy, code: string): Promise<StoredTicket[]> {
  return selectTickets(sql, copy, "t.code = ? ORDER BY l.id", [code]);
}

/** Changes whenever the ticket's conflicts do, so that a changed one counts as new. */
function conflictKey(ticket: Ticket): string | null {
  if (ticket.admissions.length === 0) return null;
  const keys = conflictsOf(ticket).map(({ kind, admission }) => `${kind}:${admission.id}`);
  return keys.sort().join() || null;
}

/** Brings the derived columns into line with each `ticket`. */
export async function storeStates(tx: Transaction, tickets: StoredTicket[]): Promise<void> {
  const changes = tickets.flatMap(({ rowid, ticket, status, conflict }) => {
    const key = conflictKey(ticket);
    return ticket.status === status && key === conflict ? [] : [[rowid, ticket.status, key]];
  });
  if (changes.length === 0) return;
  await tx.query(
    `UPDATE tickets SET status = change.value ->> 1, conflict = change.value ->> 2
    FROM json_each(?) AS change WHERE tickets.rowid = change.value ->> 0`,
    [JSON.stringify(changes)]
  );
}

/** After the server's row, or this phone's own work on it, has changed. */
export async function restate(tx: Transaction, copy: Copy, codes: string[]): Promise<void> {
  if (codes.length === 0) return;
  const where = "t.code IN (SELECT value FROM json_each(?))";
  await storeStates(tx, await selectTickets(tx, copy, where, [JSON.stringify(codes)]));
}

/** One statement for the whole page, then this phone's own work is laid over it again. */
export async function storeRows(
  tx: Transaction,
  copy: Copy,
  listId: number,
  rows: TicketRow[]
): Promise<void> {
  if (rows.length === 0) return;
  const codes: string[] = [];
  const values = rows.map((row) => {
    const ticket = unpackTicket(row, copy.eventId);
    codes.push(ticket.code);
    return [
      ticket.id,
      ticket.code,
      ticket.guestId,
      searchText(ticket.guestName, ticket.guestEmail),
      phoneDigits(ticket.guestPhone),
      ticket.status,
      conflictKey(ticket),
      row,
    ];
  });
  await tx.query(
    `INSERT INTO tickets (list_id, id, code, guest_id, search, digits, status, conflict, data)
    SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
      value ->> 6, value ->> 7
    FROM json_each(?) WHERE true
    ON CONFLICT (list_id, id) DO UPDATE SET search = excluded.search, digits = excluded.digits,
      status = excluded.status, conflict = excluded.conflict, data = excluded.data`,
    [listId, JSON.stringify(values)]
  );
  const touched = await tx.query<{ code: string }>(
    `SELECT value AS code FROM json_each(?)
    WHERE EXISTS (SELECT 1 FROM scans WHERE event_id = ? AND code = value AND shown = 'ok')
      OR EXISTS (SELECT 1 FROM undos WHERE event_id = ? AND code = value)`,
    [JSON.stringify(codes), copy.eventId, copy.eventId]
  );
  const ownCodes = touched.map(({ code }) => code);
  await restate(tx, copy, ownCodes);
}
