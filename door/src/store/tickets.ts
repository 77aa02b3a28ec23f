import {
  type Admission,
  conflictsOf,
  mergeAdmissions,
  settleTicket,
  type Ticket,
  type TicketRow,
  type Undo,
  unpackTicket,
} from "@event-organizer/core";
import type { Sql, SqlValue } from "../ports";
import { overRows } from "./bulk";
import type { Transaction } from "./database";

/** Whose copy is being read: the event, and the phone whose own scans go into it. */
export interface Copy {
  eventId: string;
  deviceId: string;
}

export interface StoredTicket {
  key: number;
  listId: number;
  /** As the server last sent it. */
  known: Ticket;
  /** With this phone's admissions and undos, sent or not, less those that were rejected. */
  ticket: Ticket;
  /** The two columns that are derived from `ticket`, as they are stored now. */
  status: string;
  conflict: string | null;
}

interface Selected extends Pick<StoredTicket, "key" | "listId" | "status" | "conflict"> {
  id: string;
  code: string;
  guestId: string;
  data: string;
  admissions: string;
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

/** Stands for `t.code` in a condition, so that each part of the list is looked up by its index. */
export const BY_CODE = "t.part IN (SELECT part FROM parts WHERE list_id = l.id) AND t.code";

/** `where` is SQL over `t` (tickets) and `l` (the event's lists), and may end in an ORDER BY. */
export async function selectTickets(
  sql: Sql,
  copy: Copy,
  where: string,
  params: SqlValue[]
): Promise<StoredTicket[]> {
  const rows = await sql.query<Selected>(
    `SELECT t.key, l.id AS listId, t.id, t.code, t.guest_id AS guestId, t.data,
      ifnull(state.status, 'valid') AS status, state.conflict,
      ifnull(state.admissions, '[]') AS admissions,
      (SELECT json_group_array(json_array(s.id, s.scanned_at, s.user_id, s.manual)) FROM scans s
        WHERE s.event_id = l.event_id AND s.code = t.code AND s.shown = 'ok'
          AND s.delivery <> 'rejected') AS ownScans,
      (SELECT json_group_array(json_object('scanId', u.scan_id, 'undoneAt', u.undone_at))
        FROM undos u
        WHERE u.event_id = l.event_id AND u.code = t.code AND u.delivery <> 'rejected') AS ownUndos
    FROM lists l CROSS JOIN tickets t ON t.list_id = l.id
    LEFT JOIN states state ON state.ticket = t.key
    WHERE l.event_id = ? AND l.state <> 'dropped' AND ${where}`,
    [copy.eventId, ...params]
  );
  return rows.map(({ key, listId, status, conflict, ...row }) => {
    const packed = [
      row.id,
      row.code,
      row.guestId,
      ...JSON.parse(row.data),
      JSON.parse(row.admissions),
    ];
    const known = unpackTicket(packed as TicketRow, copy.eventId);
    const own = (JSON.parse(row.ownScans) as OwnScan[]).map((scan) => ownAdmission(copy, scan));
    const ticket = withAdmissions(known, own, JSON.parse(row.ownUndos));
    return { key, listId, status, conflict, known, ticket };
  });
}

/** The ticket in each of the event's lists, the answering one first. */
export function findByCode(sql: Sql, copy: Copy, code: string): Promise<StoredTicket[]> {
  return selectTickets(sql, copy, `${BY_CODE} = ? ORDER BY l.id`, [code]);
}

/** Changes whenever the ticket's conflicts do, so that a changed one counts as new. */
export function conflictKey(ticket: Parameters<typeof conflictsOf>[0]): string | null {
  if (ticket.admissions.length === 0) return null;
  const keys = conflictsOf(ticket).map(({ kind, admission }) => `${kind}:${admission.id}`);
  return keys.sort().join() || null;
}

/** Brings the derived columns into line with each `ticket`. */
export function storeStates(tx: Transaction, tickets: StoredTicket[]): Promise<void> {
  const changed = tickets.filter(
    ({ ticket, status, conflict }) => ticket.status !== status || conflictKey(ticket) !== conflict
  );
  return overRows(
    tx,
    (table) => `INSERT INTO states (ticket, list_id, status, conflict)
      SELECT * FROM ${table} WHERE true
      ON CONFLICT DO UPDATE SET status = excluded.status, conflict = excluded.conflict`,
    [],
    changed,
    ({ key, listId, ticket }) => [key, listId, ticket.status, conflictKey(ticket)]
  );
}

/** After the server's row, or this phone's own work on it, has changed. */
export async function restate(tx: Transaction, copy: Copy, codes: string[]): Promise<void> {
  if (codes.length === 0) return;
  const where = `${BY_CODE} IN (SELECT value FROM json_each(?))`;
  await storeStates(tx, await selectTickets(tx, copy, where, [JSON.stringify(codes)]));
}
