import type { Ticket } from "@event-organizer/core";
import { copyOf, type Engine } from "../engine";
import type { Sql } from "../ports";
import { ANSWERING_LIST } from "../store/lists";
import { BY_CODE, selectTickets } from "../store/tickets";
import { forRole } from "./for-role";

const COLUMNS = { code: BY_CODE, guest_id: "t.guest_id" };

/** The answering list's tickets that have one of these codes or guests. */
export async function ticketsBy(
  engine: Engine,
  sql: Sql,
  eventId: string,
  column: keyof typeof COLUMNS,
  values: string[]
): Promise<Ticket[]> {
  const stored = await selectTickets(
    sql,
    copyOf(engine, eventId),
    `l.id = ${ANSWERING_LIST} AND ${COLUMNS[column]} IN (SELECT value FROM json_each(?))`,
    [eventId, JSON.stringify(values)]
  );
  return stored.map(({ ticket }) => forRole(engine, ticket));
}
