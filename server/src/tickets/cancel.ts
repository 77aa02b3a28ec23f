import { isCancellable, isClosed, type Ticket } from "@event-organizer/core";
import type { Context } from "../context";
import type { Db } from "../db/tables";
import { queueClosingNotice } from "../delivery/notices";
import { ApiError } from "../errors";
import { writeEvent } from "../events/write";
import { toTicket } from "../store/ticket-view";
import { closeTickets } from "../store/tickets";
import { requireAccess } from "../team/access";
import { readTicket } from "./read";

async function wasSent(db: Db, ticketId: string): Promise<boolean> {
  const deliveries = db.selectFrom("deliveries").select("id").where("ticketId", "=", ticketId);
  return (await deliveries.limit(1).executeTakeFirst()) !== undefined;
}

/** A repeat changes nothing. The guest is told only if the ticket was sent from here. */
export async function cancelTicket(context: Context, userId: string, id: string): Promise<Ticket> {
  const { eventId } = await readTicket(context.db, id);
  const role = await requireAccess(context.db, eventId, userId, "cancelTicket");
  return writeEvent(context, eventId, async (write) => {
    const record = await readTicket(write.db, id);
    const ticket = toTicket(record, role);
    write.quiet = ticket.cancelled;
    if (ticket.cancelled) return ticket;
    if (isClosed(ticket.status)) {
      const fate = ticket.status === "void" ? "replaced by a newer one" : "refunded";
      throw new ApiError("conflict", `That ticket was ${fate}`);
    }
    if (!isCancellable(ticket)) {
      throw new ApiError("conflict", "That ticket was sold here. Refund it instead");
    }
    await closeTickets(write, [record], "cancelled");
    if (await wasSent(write.db, id)) await queueClosingNotice(context, write, id, "cancelled");
    return toTicket(await readTicket(write.db, id), role);
  });
}
