import {
  type Entry,
  type Event,
  type FeedPage,
  isClosed,
  phoneDigits,
  searchText,
  type TicketRow,
  unpackTicket,
} from "@event-organizer/core";
import type { Sql } from "../ports";
import { type Cell, runOverRows } from "./bulk";
import type { Transaction } from "./database";
import type { List } from "./lists";
import { saveStates, StateChanges } from "./states";
import { BY_CODE, COUNTS, findTickets, IN_JSON, parseEntries, type StoredTicket } from "./tickets";

const PART_TICKETS = 8192;

function searchAndData({ row, ticket }: Pick<StoredTicket, "row" | "ticket">): Cell[] {
  const search = searchText(ticket.guestName, ticket.guestEmail);
  return [search, phoneDigits(ticket.guestPhone), row.slice(3)];
}

async function entriesByCode(
  sql: Sql,
  eventId: string,
  rows: TicketRow[]
): Promise<Map<string, Entry[]>> {
  const [found] = await sql.query<{ entries: string | null }>(
    `SELECT group_concat(e.data) AS entries
    FROM json_each(?) CROSS JOIN entries e INDEXED BY entries_by_code
    WHERE e.code = value AND e.event_id = ? AND ${COUNTS}`,
    [JSON.stringify(rows.map(([, code]) => code)), eventId]
  );
  const byCode = new Map<string, Entry[]>();
  for (const entry of parseEntries(found?.entries)) {
    const entries = byCode.get(entry.code);
    if (entries) entries.push(entry);
    else byCode.set(entry.code, [entry]);
  }
  return byCode;
}

async function addTickets(
  tx: Transaction,
  event: Event,
  list: List,
  rows: TicketRow[]
): Promise<void> {
  if (rows.length === 0) return;
  const [held] = await tx.query<{ key: number | null; hasEntries: number }>(
    "SELECT max(key) AS key, EXISTS (SELECT 1 FROM entries) AS hasEntries FROM tickets"
  );
  const log = held?.hasEntries ? await entriesByCode(tx, event.id, rows) : null;
  const part = Math.floor(list.total / PART_TICKETS);
  await tx.query("INSERT OR IGNORE INTO parts VALUES (?, ?)", [list.id, part]);

  const states = new StateChanges(event);
  let key = held?.key ?? 0;
  // Each is settled as its turn comes, which is while SQLite's thread stores those before it.
  function settleNext(row: TicketRow): Cell[] {
    const ticket = unpackTicket(row, event.id, log?.get(row[1]) ?? []);
    states.add({ key: ++key, listId: list.id, ticket, state: null });
    return [key, ticket.id, ticket.code, ticket.guestId, ...searchAndData({ row, ticket })];
  }
  // A failure takes back the whole transaction anyway. Without OR FAIL, SQLite would keep a copy
  // of each changed page to take back this statement alone.
  await runOverRows(
    tx,
    (page) => `INSERT OR FAIL INTO tickets
      (list_id, part, key, id, code, guest_id, search, digits, data) SELECT ?, ?, * FROM ${page}`,
    [list.id, part],
    rows,
    settleNext
  );
  await states.save(tx);
}

/** A closed ticket never opens again, so a row that says so is older than the one that is held. */
async function updateTickets(
  tx: Transaction,
  known: StoredTicket[],
  rows: Map<string, TicketRow>
): Promise<StoredTicket[]> {
  const updated = known.flatMap((stored) => {
    const row = rows.get(stored.ticket.id) ?? stored.row;
    const ticket = unpackTicket(row, stored.ticket.eventId, stored.entries);
    return isClosed(stored.ticket.status) && !isClosed(ticket.status)
      ? []
      : { ...stored, row, ticket };
  });
  await runOverRows(
    tx,
    (page) => `UPDATE tickets
      SET guest_id = column2, search = column3, digits = column4, data = column5
      FROM ${page} WHERE key = column1`,
    [],
    updated,
    (stored) => [stored.key, stored.ticket.guestId, ...searchAndData(stored)]
  );
  return updated;
}

/** What the list holds of these rows. A ticket keeps its code, so ids need no index of their own. */
export async function findInList(
  sql: Sql,
  eventId: string,
  list: List,
  rows: TicketRow[]
): Promise<StoredTicket[]> {
  if (rows.length === 0) return [];
  const ids = new Set(rows.map(([id]) => id));
  const found = await findTickets(sql, eventId, `l.id = ? AND ${BY_CODE} ${IN_JSON}`, [
    list.id,
    JSON.stringify(rows.map(([, code]) => code)),
  ]);
  return found.filter(({ ticket }) => ids.has(ticket.id));
}

/**
 * Stores rows of the ticket list, and settles them with the entries that the phone holds. Only
 * those in `mayBeKnown` are looked for in the list; the rest must be new to it.
 */
async function storeTickets(
  tx: Transaction,
  event: Event,
  list: List,
  rows: TicketRow[],
  mayBeKnown = rows
): Promise<void> {
  if (rows.length === 0) return;
  const known = await findInList(tx, event.id, list, mayBeKnown);
  const updated = await updateTickets(tx, known, new Map(mayBeKnown.map((row) => [row[0], row])));
  const knownIds = new Set(known.map(({ ticket }) => ticket.id));
  const unknown = known.length > 0 ? rows.filter(([id]) => !knownIds.has(id)) : rows;
  await addTickets(tx, event, list, unknown);
  if (updated.length === 0) return;
  await saveStates(tx, event, updated);
  await tx.query(`DELETE FROM provisional_tickets WHERE list_id = ? AND id ${IN_JSON}`, [
    list.id,
    JSON.stringify(updated.map(({ ticket }) => ticket.id)),
  ]);
}

/** Look-ups are dear, and of a page that repeats nothing only provisional tickets can be held. */
export async function storeFromFeed(
  tx: Transaction,
  event: Event,
  list: List,
  { tickets, mayRepeat }: FeedPage
): Promise<void> {
  if (mayRepeat) return storeTickets(tx, event, list, tickets);
  const provisional = new Set(await provisionalTickets(tx, list.id));
  const mayBeKnown = tickets.filter(([id]) => provisional.has(id));
  return storeTickets(tx, event, list, tickets, mayBeKnown);
}

/** Stores rows that the feed has yet to bring. */
export async function storeProvisional(
  tx: Transaction,
  event: Event,
  list: List,
  rows: TicketRow[]
): Promise<void> {
  await storeTickets(tx, event, list, rows);
  await tx.query("INSERT OR IGNORE INTO provisional_tickets SELECT ?, value FROM json_each(?)", [
    list.id,
    JSON.stringify(rows.map(([id]) => id)),
  ]);
}

export async function provisionalTickets(sql: Sql, listId: number): Promise<string[]> {
  const rows = await sql.query<{ id: string }>(
    "SELECT id FROM provisional_tickets WHERE list_id = ?",
    [listId]
  );
  return rows.map(({ id }) => id);
}
