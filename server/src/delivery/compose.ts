import { formatMoney } from "@event-organizer/core";
import type { Context } from "../context";
import type { Closing, DeliveryRow } from "../db/delivery-tables";
import type { Db } from "../db/tables";
import { qrContentId } from "../outside/mail";
import { SendFailure } from "../outside/send-failure";
import {
  closingLetter,
  invitationLetter,
  type Letter,
  type Letterhead,
  messageLetter,
} from "./letters";
import { readParties } from "./notices";
import { telegramLink } from "./telegram-link";
import { type TicketFacts, ticketLetter } from "./ticket-letter";

export const STOPPED = "The sending was stopped";

/** Apple passes on mail to these from registered senders only, and a guest is none. */
const HIDDEN_ADDRESS = /@(?:privaterelay\.appleid|private\.icloud)\.com$/;

function withdraw(reason: string): never {
  throw new SendFailure(reason, "recipient");
}

async function readLetterhead(db: Db, eventId: string): Promise<Letterhead> {
  const found = await db
    .selectFrom("events")
    .innerJoin("users", "users.id", "events.ownerId")
    .select(["title", "displayName", "email", "emailVerified"])
    .where("events.id", "=", eventId)
    .where("events.deletedAt", "is", null)
    .executeTakeFirst();
  const { title, displayName, email, emailVerified } = found ?? withdraw("The event was deleted");
  const takesReplies = emailVerified && email && !HIDDEN_ADDRESS.test(email);
  return { title, organizer: displayName, replyAddress: takesReplies ? email : null };
}

async function readTicket(db: Db, id: string | null) {
  const ticket = await db
    .selectFrom("tickets")
    .innerJoin("events", "events.id", "tickets.eventId")
    .innerJoin("guests", "guests.id", "tickets.guestId")
    .leftJoin("ticketTypes", (join) =>
      join
        .onRef("ticketTypes.eventId", "=", "events.id")
        .onRef("ticketTypes.id", "=", "tickets.ticketTypeId")
    )
    .leftJoin("tickets as replaced", "replaced.id", "tickets.replacesTicketId")
    .select(["tickets.id", "tickets.code", "tickets.guestId", "tickets.closedAt"])
    .select(["tickets.amountPaidMinor", "tickets.currency", "tickets.paymentRef"])
    .select(["venue", "startsAt", "timezone", "days", "events.status as eventStatus"])
    .select(["ticketTypes.name as typeName", "validDates", "admits", "reentry"])
    .select(["guests.name as guestName", "replaced.code as replacedCode"])
    .where("tickets.id", "=", id)
    .executeTakeFirst();
  // A type can be removed once its tickets are closed.
  return ticket ? { ...ticket, typeName: ticket.typeName ?? "Ticket" } : withdraw("No such ticket");
}

/** Closed tickets keep their place, so that a resend bears the number of the first mail. */
async function readPlace(db: Db, guestId: string, id: string): Promise<TicketFacts["place"]> {
  const together = await db
    .selectFrom("tickets")
    .select("id")
    .where("guestId", "=", guestId)
    .where("replacesTicketId", "is", null)
    .orderBy("id")
    .execute();
  const number = together.findIndex((ticket) => ticket.id === id) + 1;
  return number > 0 ? { number, of: together.length } : { number: 1, of: 1 };
}

type Composer = (context: Context, delivery: DeliveryRow, head: Letterhead) => Promise<Letter>;

const composeTicket: Composer = async (context, { id, ticketId, channel }, head) => {
  const ticket = await readTicket(context.db, ticketId);
  if (ticket.closedAt) withdraw("The ticket was refunded or replaced first");
  if (ticket.eventStatus === "cancelled") withdraw("The event was cancelled first");
  const facts: TicketFacts = {
    ...ticket,
    admits: ticket.admits ?? "once",
    reentry: ticket.reentry === 1,
    validDates: (JSON.parse(ticket.validDates ?? "[]") as string[]).sort(),
    eventDayCount: (JSON.parse(ticket.days) as unknown[]).length,
    place: await readPlace(context.db, ticket.guestId, ticket.id),
  };
  const telegram = channel === "email" ? await telegramLink(context, ticket.guestId) : null;
  return ticketLetter(head, facts, { qrContentId: qrContentId(id), telegram });
};

function composeClosing(closing: Closing): Composer {
  return async ({ db }, { ticketId, person }, head) => {
    const ticket = await readTicket(db, ticketId);
    if (closing !== "refunded" || ticket.amountPaidMinor === 0) {
      return closingLetter(head, closing, ticket, null);
    }
    const amount = formatMoney(ticket.amountPaidMinor, ticket.currency);
    const way = ticket.paymentRef === null ? "in cash" : "the way it was paid";
    const isBuyer = (await readParties(db, ticketId)).buyerId === person;
    const money = isBuyer ? `${amount} is paid back ${way}.` : "The money goes back to its buyer.";
    return closingLetter(head, closing, ticket, money);
  };
}

const composeInvitation: Composer = async ({ db }, { person, address, link }, head) => {
  const membership = await db
    .selectFrom("memberships")
    .select("role")
    .where("id", "=", person)
    .where("status", "!=", "removed")
    .executeTakeFirst();
  if (!membership || !link) withdraw("The invitation was withdrawn first");
  return invitationLetter(head, { role: membership.role, address, link });
};

const composeMessage: Composer = async ({ db }, { messageId }, head) => {
  const message = await db
    .selectFrom("messages")
    .select(["subject", "body", "stoppedAt"])
    .where("id", "=", messageId)
    .executeTakeFirst();
  return message && !message.stoppedAt ? messageLetter(head, message) : withdraw(STOPPED);
};

function composerOf({ notice, ticketId }: DeliveryRow): Composer {
  if (notice === "invitation") return composeInvitation;
  if (notice) return composeClosing(notice);
  return ticketId === null ? composeMessage : composeTicket;
}

/** Written when it is sent, so a ticket that waited shows the event's present time and place. */
export async function compose(
  context: Context,
  delivery: DeliveryRow
): Promise<Letter & Letterhead> {
  const head = await readLetterhead(context.db, delivery.eventId);
  return { ...head, ...(await composerOf(delivery)(context, delivery, head)) };
}
