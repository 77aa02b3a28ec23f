import { SECOND, type Ticket } from "@event-organizer/core";
import { WALK_UP_TYPE } from "../occasions";
import { anyType } from "../venue";
import { type Happening, present } from "./at-the-door";

/** One to three places, at the prices that the phone shows, and the first guest goes in. */
export const sellForCash: Happening = (venue, phone) => {
  const { chance, event, sales, tickets } = venue;
  const { door, user } = phone;
  const ticketTypeId = chance.happens(0.7) ? WALK_UP_TYPE : anyType(venue);
  const count = chance.between(1, 3);
  const sell = async (): Promise<void> => {
    const offer = (await door?.offers(event.id))?.find(({ type }) => type.id === ticketTypeId);
    if (!door || !offer) return;
    const { sold } = await door.sell(event.id, {
      ticketTypeId,
      prices: offer.prices.slice(0, count),
    });
    for (const { ticket, priceMinor } of sold) {
      sales.push({ id: ticket.id, code: ticket.code, priceMinor, userId: user.user.id });
      tickets.push(ticket);
      venue.custody.add(ticket.id, phone);
    }
    if (sold[0] && phone.door === door) present(venue, phone, sold[0].ticket.code);
  };
  sell().catch(() => {});
};

/** Online. The reply reaches the phone's list at once, or after the feed has gone on meanwhile. */
export const exchange: Happening = async (venue, phone) => {
  const { chance, event, tickets, time } = venue;
  const { door, user } = phone;
  const { status, body } = await user.post("/tickets", {
    id: chance.hex(16),
    eventId: event.id,
    ticketTypeId: anyType(venue),
    mode: "exchange",
    replacesTicketId: chance.pick(tickets).id,
  });
  if (status !== 201) return;
  const issued: Ticket[] = [body.replaced, body.ticket];
  tickets.push(body.ticket);
  time.after(chance.pick([0, 0, 5 * SECOND]), () => {
    if (phone.user !== user) return;
    for (const ticket of issued) door?.rememberTicket(ticket).catch(() => {});
  });
};
