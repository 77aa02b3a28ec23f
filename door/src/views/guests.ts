import {
  codeRanges,
  type ConditionWriter,
  countedDay,
  FILTER_STATUS,
  guestCondition,
  MOST_CODE_MATCHES,
  type Ticket,
} from "@event-organizer/core";
import type { Engine } from "../engine";
import type { Sql, SqlValue } from "../ports";
import { ANSWERING_LIST } from "../store/lists";
import { BY_GUEST } from "../store/tickets";
import type { GuestSearch, LocalGuest, LocalGuestPage } from "../types";
import { ticketsBy } from "./answering";

const PAGE_SIZE = 100;
/** On a day of a several-day event, a pass counts as used only once it has come in that day. */
const STATUS = `ifnull((SELECT iif(status = 'used' AND is_daily AND NOT instr(visits, ?), 'valid', status)
  FROM states WHERE ticket = t.key), 'valid')`;

function byIssue(a: Ticket, b: Ticket): number {
  return Date.parse(a.issuedAt) - Date.parse(b.issuedAt) || (a.id < b.id ? -1 : 1);
}

export async function readGuests(
  engine: Engine,
  sql: Sql,
  eventId: string,
  guestIds: string[]
): Promise<LocalGuest[]> {
  const guests = new Map<string, LocalGuest>();
  const tickets = await ticketsBy(engine, sql, eventId, "guest_id", guestIds);
  for (const ticket of tickets.sort(byIssue)) {
    const { guestId: id, guestName: name, guestEmail: email, guestPhone: phone } = ticket;
    const guest = guests.get(id) ?? { id, name, email, phone, tickets: [] };
    guest.tickets.push(ticket);
    guests.set(id, guest);
  }
  return guestIds.flatMap((id) => guests.get(id) ?? []);
}

interface Condition {
  where: string;
  params: SqlValue[];
}

function joined(parts: Condition[], operator: string, ifNone: string): Condition {
  return {
    where: `(${parts.map(({ where }) => where).join(operator) || ifNone})`,
    params: parts.flatMap(({ params }) => params),
  };
}

const WRITER: ConditionWriter<Condition> = {
  textLike: (pattern) => ({ where: "search LIKE ? ESCAPE '!'", params: [pattern] }),
  phoneLike: (pattern) => ({ where: "digits LIKE ?", params: [pattern] }),
  all: (parts) => joined(parts, " AND ", "true"),
  any: (parts) => joined(parts, " OR ", "false"),
};

/** The guests who hold a code in one of the bound ranges. It names no outer row, so it runs once. */
const CODE_HOLDERS = `SELECT t.guest_id FROM json_each(?) AS range CROSS JOIN parts p
  CROSS JOIN tickets t INDEXED BY tickets_by_code ON t.list_id = p.list_id AND t.part = p.part
    AND t.code BETWEEN range.value ->> 0 AND range.value ->> 1
  WHERE p.list_id = ${ANSWERING_LIST} LIMIT ${MOST_CODE_MATCHES}`;

function meetsFilter({ filter }: GuestSearch, day: string | null): Condition[] {
  const status = FILTER_STATUS[filter];
  return status ? [{ where: `${STATUS} = ?`, params: [`["${day ?? ""}`, status] }] : [];
}

/**
 * Walks each part's name index until it has a page, adds those who hold the query as a code, and
 * takes the first of all those guests. It is one statement, as a second would have to wait for the
 * app's busy thread to send it.
 */
export async function searchGuests(
  engine: Engine,
  sql: Sql,
  eventId: string,
  search: GuestSearch
): Promise<LocalGuestPage> {
  const limit = search.limit ?? PAGE_SIZE;
  const after: string[] = search.after ? JSON.parse(search.after) : ["", ""];
  const event = engine.events.get(eventId);
  const named = guestCondition(search, WRITER);
  const wanted = WRITER.all([
    { where: "(search, guest_id) > (?, ?)", params: after },
    ...meetsFilter(search, event && countedDay(event, engine.phone.now())),
  ]);
  const found = await sql.query<{ search: string; guestId: string }>(
    `SELECT guest.value ->> 0 AS search, guest.value ->> 1 AS guestId
    FROM parts p, json_each((
      SELECT json_group_array(json_array(search, guest_id)) FROM (
        SELECT DISTINCT search, guest_id FROM tickets t INDEXED BY tickets_by_name
        WHERE t.list_id = p.list_id AND t.part = p.part AND ${named.where} AND ${wanted.where}
        ORDER BY search, guest_id LIMIT ? + 0
      )
    )) AS guest
    WHERE p.list_id = ${ANSWERING_LIST}
    UNION
    SELECT search, guest_id FROM lists l CROSS JOIN tickets t INDEXED BY tickets_by_guest
    WHERE l.id = ${ANSWERING_LIST} AND t.list_id = l.id
      AND ${BY_GUEST} IN (${CODE_HOLDERS}) AND ${wanted.where}
    ORDER BY 1, 2 LIMIT ? + 0`,
    [
      [...named.params, ...wanted.params, limit + 1, eventId],
      [eventId, JSON.stringify(codeRanges(search.query)), eventId, ...wanted.params, limit + 1],
    ].flat()
  );
  const guestIds = found.slice(0, limit).map(({ guestId }) => guestId);
  const last = found.length > limit ? found[limit - 1] : undefined;
  return {
    guests: await readGuests(engine, sql, eventId, guestIds),
    next: last ? JSON.stringify([last.search, last.guestId]) : null,
  };
}
