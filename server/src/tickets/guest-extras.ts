import { type GuestDetail, may, type Role, type Ticket } from "@event-organizer/core";
import type { Context } from "../context";
import { isAmongInEvent } from "../db/bulk";
import type { Db } from "../db/tables";
import { readDeliveries } from "../delivery/status";
import { telegramLink } from "../delivery/telegram-link";

type Unusable = Pick<GuestDetail, "unusableEmail" | "unusablePhone">;
type Holder = Pick<GuestDetail, "id" | "eventId" | "email" | "phone">;

function readSales(db: Db, guestId: string) {
  return db
    .selectFrom("tickets")
    .leftJoin("refunds", "refunds.ticketId", "tickets.id")
    .leftJoin("tickets as sold", "sold.id", "tickets.soldTicketId")
    .leftJoin("guests as buyer", (join) =>
      join.onRef("buyer.id", "=", "sold.guestId").on("buyer.id", "!=", guestId)
    )
    .select(["tickets.id", "tickets.orderId", "tickets.refundPending"])
    .select(["refunds.calls", "buyer.name as buyerName"])
    .where("tickets.guestId", "=", guestId)
    .execute();
}

async function unusableContacts(db: Db, guest: Holder, orderIds: string[]): Promise<Unusable> {
  const order = await db
    .selectFrom("orders")
    .select(["unusableEmail", "unusablePhone"])
    .where(isAmongInEvent(guest.eventId, "id", orderIds))
    .executeTakeFirst();
  return {
    unusableEmail: guest.email ? null : (order?.unusableEmail ?? null),
    unusablePhone: guest.phone ? null : (order?.unusablePhone ?? null),
  };
}

/** What Guest detail shows of sales, refunds and deliveries. Not for use in a transaction. */
export async function guestExtras(
  context: Context,
  role: Role,
  guest: Holder,
  tickets: readonly Ticket[]
): Promise<Unusable & Pick<GuestDetail, "tickets" | "telegramLink">> {
  const { db } = context;
  const sales = await readSales(db, guest.id);
  const saleOf = new Map(sales.map((sale) => [sale.id, sale]));
  const deliveries = await readDeliveries(db, guest.id);
  return {
    tickets: tickets.map((ticket) => {
      const sale = saleOf.get(ticket.id);
      const refundPending = sale?.refundPending === 1;
      return {
        ...ticket,
        refundPending,
        refundDeclined: !!sale?.calls && !refundPending && ticket.closedAt === null,
        buyerName: sale?.buyerName ?? null,
        deliveries: deliveries.get(ticket.id) ?? [],
      };
    }),
    ...(await unusableContacts(
      db,
      guest,
      sales.flatMap(({ orderId }) => orderId ?? [])
    )),
    // Whoever opens the link gets the guest's tickets, which makes it a way to resend them.
    telegramLink: may(role, "resend") ? await telegramLink(context, guest.id) : null,
  };
}
