import { may, type Ticket, withoutAmounts } from "@event-organizer/core";
import type { Engine } from "../engine";

/** After a change of role the old list still answers for a while, with the old role's amounts. */
export function forRole({ events }: Engine, ticket: Ticket): Ticket {
  const role = events.get(ticket.eventId)?.role;
  return role && may(role, "seeFigures") ? ticket : withoutAmounts(ticket);
}
