import { isClosed, packTicket, type Ticket } from "@event-organizer/core";
import { copyOf, type Engine } from "../engine";
import { PRIORITY } from "../store/database";
import { listsOf } from "../store/lists";
import { storeRows } from "../store/pages";
import { selectTickets } from "../store/tickets";

/** A reply can be older than the copy, so of a known ticket it gives only the closing. */
function combine(known: Ticket | undefined, replied: Ticket): Ticket | null {
  if (!known) return replied;
  if (isClosed(known.status) || !isClosed(replied.status)) return null;
  return { ...replied, admissions: known.admissions };
}

export function rememberTicket(engine: Engine, ticket: Ticket): Promise<void> {
  const { eventId, replacesTicketId } = ticket;
  const copy = copyOf(engine, eventId);
  return engine.database.write(PRIORITY.screen, async (tx) => {
    const ahead = engine.ticketsAhead.get(eventId) ?? new Set<string>();
    engine.ticketsAhead.set(eventId, ahead);
    for (const list of await listsOf(tx, eventId)) {
      const find = async (id: string): Promise<Ticket | undefined> =>
        (await selectTickets(tx, copy, "l.id = ? AND t.id = ?", [list.id, id]))[0]?.known;
      const replaced = replacesTicketId ? await find(replacesTicketId) : undefined;
      const changed = [
        combine(await find(ticket.id), ticket),
        replaced &&
          combine(replaced, {
            ...replaced,
            status: "void",
            closedAt: ticket.issuedAt,
            refundable: false,
          }),
      ].flatMap((each) => each ?? []);
      if (!list.cursor) continue;
      await storeRows(tx, copy, list, changed.map(packTicket));
      tx.afterCommit(() => changed.forEach(({ id }) => ahead.add(id)));
    }
  });
}
