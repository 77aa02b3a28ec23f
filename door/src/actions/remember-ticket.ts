import { isClosed, packTicket, type Ticket } from "@event-organizer/core";
import type { Engine } from "../engine";
import { PRIORITY } from "../store/database";
import { listsOf } from "../store/lists";
import { findInList, storeProvisional } from "../store/ticket-list";

/** A call's reply can be older than the list, so of a known ticket it gives only the closing. */
export function rememberTicket({ database, events }: Engine, ticket: Ticket): Promise<void> {
  return database.write(PRIORITY.screen, async (tx) => {
    const event = events.get(ticket.eventId);
    if (!event) return;
    const rows = [packTicket(ticket)];
    for (const list of await listsOf(tx, event.id)) {
      const [known] = await findInList(tx, event.id, list, rows);
      if (known && (isClosed(known.ticket.status) || !isClosed(ticket.status))) continue;
      await storeProvisional(tx, event, list, rows);
    }
  });
}
