import { isOver, type Issue, ISSUE_ACTIONS, type Issued } from "@event-organizer/core";
import type { Context } from "../context";
import type { GuestRow, TicketRecord } from "../db/tables";
import { isPlatformAddress, spendMails } from "../delivery/mail-limit";
import { queueClosingNotice } from "../delivery/notices";
import { queueTickets } from "../delivery/outbox";
import { telegramLink } from "../delivery/telegram-link";
import { ApiError, notFound } from "../errors";
import { readStock } from "../events/view";
import { type EventWrite, writeEvent } from "../events/write";
import { newId } from "../ids";
import { isOrderTicketId } from "../platform/ticket-ids";
import { announceSales } from "../sales/notifications";
import { insertGuests, toGuest } from "../store/guests";
import { toTicket } from "../store/ticket-view";
import { insertTickets } from "../store/tickets";
import { requireAccess, requireRole } from "../team/access";
import { findTicket, readGuest, readTicket } from "./read";
import { AGREE_TERMS } from "./terms";

function requireOnSale({ event, now }: EventWrite): void {
  if (event.status !== "published") {
    throw new ApiError("conflict", `A ${event.status} event issues no tickets`);
  }
  if (isOver(event, Date.parse(now))) throw new ApiError("conflict", "The event is over");
}

async function deliver(
  context: Context,
  write: EventWrite,
  ticket: TicketRecord,
  guest: GuestRow
): Promise<void> {
  const isMetered = !!context.outside.email && !!guest.email && !isPlatformAddress(ticket, guest);
  const overLimit = await spendMails(context, write, isMetered ? 1 : 0);
  // Cash has changed hands, so the sale stands without its mail.
  if (overLimit && ticket.source !== "cash") throw overLimit;
  await queueTickets(context, write, [
    {
      ticket,
      guest,
      channel: "email",
      isMetered: isMetered && !overLimit,
      refusal: overLimit?.message,
    },
    { ticket, guest, channel: "telegram" },
  ]);
}

async function create(
  context: Context,
  write: EventWrite,
  issue: Issue,
  made: { id: string; issuedBy: string }
): Promise<void> {
  requireOnSale(write);
  const stock = await readStock(write.db, write.event.id);
  const type = stock.find(({ id }) => id === issue.ticketTypeId);
  if (!type) throw notFound("ticket type");
  const { guestId = newId(), ...terms } = await AGREE_TERMS[issue.mode](write, issue, type);
  if (issue.guest) await insertGuests(write, [{ ...issue.guest, id: guestId }]);
  const tickets = await insertTickets(write, [
    { ...terms, ...made, guestId, ticketTypeId: type.id, source: issue.mode },
  ]);
  const guest = await readGuest(write.db, guestId);
  for (const ticket of tickets) await deliver(context, write, ticket, guest);
  if (terms.replacesTicketId) {
    await queueClosingNotice(context, write, terms.replacesTicketId, "replaced");
  }
  if (issue.mode === "cash") await announceSales(write, tickets);
}

export async function issueTicket(
  context: Context,
  userId: string,
  issue: Issue
): Promise<{ issued: Issued; isNew: boolean }> {
  const role = await requireAccess(context.db, issue.eventId, userId, ISSUE_ACTIONS[issue.mode]);
  if (issue.overCapacity) requireRole(role, "exceedCapacity");
  const id = issue.id ?? newId();

  const isNew = await writeEvent(context, issue.eventId, async (write) => {
    const earlier = await findTicket(write.db, id);
    if (!earlier && !isOrderTicketId(id)) {
      await create(context, write, issue, { id, issuedBy: userId });
      return true;
    }
    if (earlier?.issuedBy !== userId || earlier.eventId !== issue.eventId) {
      throw new ApiError("conflict", "Another ticket has that id");
    }
    write.quiet = true;
    return false;
  });

  const ticket = await readTicket(context.db, id);
  const { cashReceivedMinor, amountPaidMinor, guestId, replacesTicketId } = ticket;
  const issued = {
    ticket: toTicket(ticket, role),
    replaced: replacesTicketId
      ? toTicket(await readTicket(context.db, replacesTicketId), role)
      : null,
    guest: toGuest(await readGuest(context.db, guestId)),
    changeMinor: cashReceivedMinor === null ? null : cashReceivedMinor - amountPaidMinor,
    telegramLink: await telegramLink(context, guestId),
  };
  return { issued, isNew };
}
