import {
  type Issue,
  ISSUE_ACTIONS,
  type Issued,
  maySell,
  type Role,
  saleGuestId,
  walkUpSchema,
  whyNotOnSale,
} from "@event-organizer/core";
import type { Context } from "../context";
import { queueClosingNotice } from "../delivery/notices";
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
import { deliverTickets } from "./deliver";
import { findTicket, readGuest, readTicket } from "./read";
import { AGREE_TERMS } from "./terms";

const WALK_UP = walkUpSchema.parse(null);

async function create(
  context: Context,
  write: EventWrite,
  issue: Issue,
  role: Role,
  made: { id: string; issuedBy: string }
): Promise<void> {
  const closed = whyNotOnSale(write.event, write.now);
  if (closed) throw new ApiError("conflict", closed);
  const stock = await readStock(write.db, write.event.id);
  const type = stock.find(({ id }) => id === issue.ticketTypeId);
  if (!type) throw notFound("ticket type");
  if (!maySell(role, type)) throw new ApiError("forbidden", `${type.name} is not sold at the door`);
  const { guestId: keptId, ...terms } = await AGREE_TERMS[issue.mode](write, issue, type);
  const guestId = keptId ?? (issue.mode === "cash" ? saleGuestId(made.id) : newId());
  if (!keptId) await insertGuests(write, [{ ...(issue.guest ?? WALK_UP), id: guestId }]);
  const tickets = await insertTickets(write, [
    { ...terms, ...made, guestId, ticketTypeId: type.id, source: issue.mode },
  ]);
  await deliverTickets(context, write, tickets, [await readGuest(write.db, guestId)]);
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
      await create(context, write, issue, role, { id, issuedBy: userId });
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
