import {
  currentWave,
  type DoorSale,
  maySell,
  type SaleConflict,
  saleGuestId,
  whyNotOnSale,
} from "@event-organizer/core";
import type { Context } from "../context";
import { isAmong, isAmongInEvent } from "../db/bulk";
import type { Author } from "../door/authors";
import { returnTypes } from "../events/removed-types";
import { readStock, type StockedType } from "../events/view";
import type { EventWrite } from "../events/write";
import { isOrderTicketId } from "../platform/ticket-ids";
import { announceSales } from "../sales/notifications";
import { insertGuests } from "../store/guests";
import { insertTickets, type NewTicket } from "../store/tickets";
import { deliverTickets } from "./deliver";

export interface SentSale {
  sale: DoorSale;
  seller: Author;
}

/** The sale as it was made, with what was wrong with it. It is counted in `type` for the next. */
function toTicket(
  { event, now }: EventWrite,
  { sale, seller }: SentSale,
  type: StockedType
): NewTicket {
  const soldAt = sale.soldAt < now ? sale.soldAt : now;
  const wave = currentWave(type.waves, Date.parse(soldAt));
  const isAllowed = seller.role && maySell(seller.role, type) && !whyNotOnSale(event, soldAt);
  const kinds: SaleConflict["kinds"] = [];
  if (type.sold >= type.capacity) kinds.push("soldPastCapacity");
  if (wave?.priceMinor !== sale.priceMinor) kinds.push("soldAtAnotherPrice");
  if (!isAllowed) kinds.push("soldWithoutPermission");
  if (seller.isUnverified) kinds.push("sellerUnverified");
  type.sold++;
  if (wave) wave.sold++;
  const conflict: SaleConflict = { sellerId: seller.userId, kinds };
  return {
    id: sale.id,
    code: sale.code,
    ticketTypeId: type.id,
    guestId: saleGuestId(sale.id),
    source: "cash",
    amountPaidMinor: sale.priceMinor,
    issuedBy: seller.userId,
    issuedAt: soldAt,
    soldAt,
    waveId: wave?.id,
    saleConflict: kinds.length > 0 ? JSON.stringify(conflict) : null,
  };
}

/** Parts the sales into those whose tickets exist and the new ones. Any other takes another's id or code. */
async function sortOut(
  { db, event }: EventWrite,
  sent: readonly SentSale[]
): Promise<{ known: string[]; fresh: SentSale[] }> {
  const byId = await db
    .selectFrom("tickets")
    .select(["id", "eventId", "source"])
    .where(
      isAmong(
        "id",
        sent.map(({ sale }) => sale.id)
      )
    )
    .execute();
  const byCode = await db
    .selectFrom("tickets")
    .select("code")
    .where(
      isAmongInEvent(
        event.id,
        "code",
        sent.map(({ sale }) => sale.code)
      )
    )
    .execute();
  const ids = new Set(byId.map(({ id }) => id));
  const codes = new Set(byCode.map(({ code }) => code));
  const fresh: SentSale[] = [];
  for (const item of sent) {
    const { id, code } = item.sale;
    if (ids.has(id) || codes.has(code) || isOrderTicketId(id)) continue;
    ids.add(id);
    codes.add(code);
    fresh.push(item);
  }
  const known = byId.filter(({ eventId, source }) => eventId === event.id && source === "cash");
  return { known: known.map(({ id }) => id), fresh };
}

/**
 * Records cash that doors have taken. Nothing that `POST /tickets` would refuse refuses it here: it
 * becomes a conflict. Returns the ids that now have their tickets, and whether any of those is new.
 */
export async function receiveSales(
  context: Context,
  write: EventWrite,
  sent: readonly SentSale[]
): Promise<{ stored: Set<string>; isAnyNew: boolean }> {
  const { db, event, now } = write;
  const { known, fresh } = sent.length > 0 ? await sortOut(write, sent) : { known: [], fresh: [] };
  if (fresh.length === 0) return { stored: new Set(known), isAnyNew: false };

  let stock = await readStock(db, event.id);
  if (
    await returnTypes(
      write,
      stock,
      fresh.map(({ sale }) => sale)
    )
  ) {
    stock = await readStock(db, event.id);
  }
  const taken = fresh.flatMap((item) => {
    const type = stock.find(({ id }) => id === item.sale.ticketTypeId);
    return type ? { guest: item.sale.guest, ticket: toTicket(write, item, type) } : [];
  });
  const guests = await insertGuests(
    write,
    taken.map(({ guest, ticket }) => ({ ...guest, id: ticket.guestId }))
  );
  const tickets = await insertTickets(
    write,
    taken.map(({ ticket }) => ticket)
  );
  if (!whyNotOnSale(event, now)) await deliverTickets(context, write, tickets, guests);
  await announceSales(write, tickets);
  return {
    stored: new Set([...known, ...tickets.map(({ id }) => id)]),
    isAnyNew: tickets.length > 0,
  };
}
