import type { Ticket } from "@event-organizer/core";
import { copyOf, type Engine } from "../engine";
import type { Sql } from "../ports";
import { ANSWERING_LIST } from "../store/lists";
import { selectTickets } from "../store/tickets";
import { forRole } from "./for-role";

/** The answering list's tickets that have one of these codes or guests. */
export async function ticketsBy(
  engine: Engine,
  sql: Sql,
  eventId: string,
  column: "code" | "guest_id",
  values: string[]
): Promise<Ticket[]> {
  const stored = await selectTickets(
    sql,
    copyOf(engine, eventId),
    `l.id = ${ANSWERING_LIST} AND t.${column} IN (SELECT value FROM json_each(?))`,
    [eventId, JSON.stringify(values)]
  );
  return stored.map(({ ticket }) => forRole(engine, ticket));
}
