import { type GuestDetail, may, type Role, type Ticket } from "@event-organizer/core";
import type { Context } from "../context";
import { telegramLink } from "../delivery/telegram-link";

/** What Guest detail shows of refunds and deliveries. Not for use in a transaction. */
export async function guestExtras(
  context: Context,
  role: Role,
  guest: { id: string },
  tickets: readonly Ticket[]
): Promise<Pick<GuestDetail, "tickets" | "telegramLink">> {
  const rows = await context.db
    .selectFrom("tickets")
    .leftJoin("deliveries", "deliveries.ticketId", "tickets.id")
    .select(["tickets.id", "refundPending", "channel", "deliveries.status", "error"])
    .where("guestId", "=", guest.id)
    .orderBy("deliveries.id")
    .execute();
  return {
    tickets: tickets.map((ticket) => {
      const own = rows.filter(({ id }) => id === ticket.id);
      const latest = new Map(own.map((row) => [row.channel, row]));
      return {
        ...ticket,
        refundPending: own[0]?.refundPending === 1,
        deliveries: [...latest.values()].flatMap(({ channel, status, error }) =>
          channel && status ? [{ channel, status, error }] : []
        ),
      };
    }),
    // Whoever opens the link gets the guest's tickets, which makes it a way to resend them.
    telegramLink: may(role, "resend") ? await telegramLink(context, guest.id) : null,
  };
}
