import type { Context } from "../context";
import type { DeliveryRow } from "../db/sales-tables";
import { SendFailure } from "../outside/send-failure";
import { type Letter, messageLetter, ticketLetter } from "./letters";
import { telegramLink } from "./telegram-link";

async function composeTicket(context: Context, delivery: DeliveryRow): Promise<Letter> {
  const ticket = await context.db
    .selectFrom("tickets")
    .innerJoin("events", "events.id", "tickets.eventId")
    .innerJoin("ticketTypes", (join) =>
      join
        .onRef("ticketTypes.eventId", "=", "events.id")
        .onRef("ticketTypes.id", "=", "ticketTypeId")
    )
    .select(["code", "guestId", "title", "venue", "startsAt", "timezone"])
    .select(["name as typeName", "validDates"])
    .where("tickets.id", "=", delivery.ticketId)
    .where("closedAt", "is", null)
    .executeTakeFirst();
  if (!ticket) throw new SendFailure("The ticket was refunded or replaced first", true);
  const validDates = JSON.parse(ticket.validDates) as string[];
  const link = delivery.channel === "email" ? await telegramLink(context, ticket.guestId) : null;
  return ticketLetter({ ...ticket, validDates, guestName: delivery.name }, link);
}

async function composeMessage({ db }: Context, { messageId }: DeliveryRow): Promise<Letter> {
  const message = await db
    .selectFrom("messages")
    .innerJoin("events", "events.id", "messages.eventId")
    .select(["title", "subject", "body"])
    .where("messages.id", "=", messageId)
    .executeTakeFirstOrThrow();
  return messageLetter(message);
}

/** Written when it is sent, so a ticket that waited shows the event's present time and place. */
export function compose(context: Context, delivery: DeliveryRow): Promise<Letter> {
  return (delivery.ticketId === null ? composeMessage : composeTicket)(context, delivery);
}
