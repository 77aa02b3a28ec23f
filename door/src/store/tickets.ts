import {
  type Entry,
  type EntryRow,
  type Ticket,
  type TicketRow,
  unpackEntry,
  unpackTicket,
} from "@event-organizer/core";
import type { Sql, SqlValue } from "../ports";
import type { State } from "./states";

/** A ticket in one of an event's lists. */
export interface StoredTicket {
  key: number;
  listId: number;
  row: TicketRow;
  entries: Entry[];
  /** What `row` and `entries` come to. */
  ticket: Ticket;
  /** As it was last derived and counted. Null for a ticket that is only now being stored. */
  state: State | null;
}

interface Selected extends Omit<State, "ticketTypeId"> {
  key: number;
  listId: number;
  id: string;
  code: string;
  guestId: string;
  data: string;
  entries: string | null;
}

const IN_ANY_PART = "t.part IN (SELECT part FROM parts WHERE list_id = l.id)";
/** These stand for a column in a condition, so that each part of the list is looked up by its index. */
export const BY_CODE = `${IN_ANY_PART} AND t.code`;
export const BY_GUEST = `${IN_ANY_PART} AND t.guest_id`;
export const IN_JSON = "IN (SELECT value FROM json_each(?))";
/** For entries `e`: those that bear on a ticket, sent or not. */
export const COUNTS = "e.is_refusal = 0 AND e.delivery <> 'rejected'";

/** Reads what `group_concat(data)` gives. */
export function parseEntries(joined: string | null | undefined): Entry[] {
  return joined ? (JSON.parse(`[${joined}]`) as EntryRow[]).map(unpackEntry) : [];
}

/** `where` is SQL over `t` (tickets) and `l` (the event's lists), and may end in an ORDER BY. */
export async function findTickets(
  sql: Sql,
  eventId: string,
  where: string,
  params: SqlValue[]
): Promise<StoredTicket[]> {
  const found = await sql.query<Selected>(
    `SELECT t.key, l.id AS listId, t.id, t.code, t.guest_id AS guestId, t.data,
      ifnull(s.status, 'valid') AS status, s.conflict, s.conflict_at AS conflictAt,
      ifnull(s.visits, '[]') AS visits, ifnull(s.is_daily, 0) AS isDaily,
      (SELECT group_concat(data) FROM entries e INDEXED BY entries_by_code
        WHERE e.code = t.code AND e.event_id = l.event_id AND ${COUNTS}) AS entries
    FROM lists l CROSS JOIN tickets t ON t.list_id = l.id
    LEFT JOIN states s ON s.ticket = t.key
    WHERE l.event_id = ? AND l.state <> 'dropped' AND ${where}`,
    [eventId, ...params]
  );
  return found.map(({ key, listId, status, conflict, conflictAt, visits, isDaily, ...stored }) => {
    const row = [stored.id, stored.code, stored.guestId, ...JSON.parse(stored.data)] as TicketRow;
    const entries = parseEntries(stored.entries);
    const ticket = unpackTicket(row, eventId, entries);
    const { ticketTypeId } = ticket;
    const state = { ticketTypeId, status, conflict, conflictAt, visits, isDaily };
    return { key, listId, row, entries, ticket, state };
  });
}

/** The ticket in each of the event's lists. The newest comes first, and is the one that answers. */
export function findByCode(sql: Sql, eventId: string, code: string): Promise<StoredTicket[]> {
  return findTickets(sql, eventId, `${BY_CODE} = ? ORDER BY l.id DESC`, [code]);
}
