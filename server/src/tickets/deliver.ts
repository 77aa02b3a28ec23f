import type { Context } from "../context";
import type { GuestRow, TicketRecord } from "../db/tables";
import { isPlatformAddress, spendMails } from "../delivery/mail-limit";
import { queueTickets, type TicketPost } from "../delivery/outbox";
import type { EventWrite } from "../events/write";

/** Queues tickets that the team has issued, each for its guest among `guests`. */
export async function deliverTickets(
  context: Context,
  write: EventWrite,
  tickets: readonly TicketRecord[],
  guests: readonly GuestRow[]
): Promise<void> {
  const byId = new Map(guests.map((guest) => [guest.id, guest]));
  const posts: TicketPost[] = [];
  for (const ticket of tickets) {
    const guest = byId.get(ticket.guestId);
    if (!guest) continue;
    const isMetered = !!context.outside.email && !!guest.email && !isPlatformAddress(ticket, guest);
    const overLimit = await spendMails(context, write, isMetered ? 1 : 0);
    // Cash has changed hands, so the sale stands without its mail.
    if (overLimit && ticket.source !== "cash") throw overLimit;
    const metering = { isMetered: isMetered && !overLimit, refusal: overLimit?.message };
    posts.push(
      { ticket, guest, channel: "email", ...metering },
      { ticket, guest, channel: "telegram" }
    );
  }
  await queueTickets(context, write, posts);
}
