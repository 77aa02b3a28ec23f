import { asSeenBy, readCode, type Ticket } from "@event-organizer/core";
import type { Engine } from "../engine";
import type { Sql } from "../ports";
import { ANSWERING_LIST } from "../store/lists";
import {
  BY_CODE,
  BY_GUEST,
  findByCode,
  findTickets,
  IN_JSON,
  type StoredTicket,
} from "../store/tickets";

const COLUMNS = { code: BY_CODE, guest_id: BY_GUEST };

/** After a change of role the old list still answers for a while, with the old role's amounts. */
export function shownTicket({ events }: Engine, { ticket }: StoredTicket): Ticket {
  return asSeenBy(events.get(ticket.eventId)?.role ?? "door", ticket);
}

/** The answering list's tickets that have one of these codes or guests. */
export async function ticketsBy(
  engine: Engine,
  sql: Sql,
  eventId: string,
  column: keyof typeof COLUMNS,
  values: string[]
): Promise<Ticket[]> {
  const where = `l.id = ${ANSWERING_LIST} AND ${COLUMNS[column]} ${IN_JSON}`;
  const found = await findTickets(sql, eventId, where, [eventId, JSON.stringify(values)]);
  return found.map((stored) => shownTicket(engine, stored));
}

/** The ticket that a scan of this text would judge. */
export async function ticketByCode(
  engine: Engine,
  sql: Sql,
  eventId: string,
  input: string
): Promise<Ticket | null> {
  const [stored] = await findByCode(sql, eventId, readCode(input));
  return stored ? shownTicket(engine, stored) : null;
}
