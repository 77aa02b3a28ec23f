import { channelSchema } from "@event-organizer/core";
import type { Context } from "../context";
import type { Closing } from "../db/delivery-tables";
import type { Db } from "../db/tables";
import type { EventWrite } from "../events/write";
import { isPlatformAddress, spendMails } from "./mail-limit";
import { addressOf, type NewDelivery, queueDeliveries } from "./outbox";

/** After an exchange, the guest who paid may not be the one who holds the ticket. */
export function readParties(db: Db, ticketId: string | null) {
  return db
    .selectFrom("tickets")
    .leftJoin("tickets as sold", "sold.id", "tickets.soldTicketId")
    .select(["tickets.guestId as holderId", "sold.guestId as buyerId", "sold.orderId"])
    .where("tickets.id", "=", ticketId)
    .executeTakeFirstOrThrow();
}

/** Leaves out what the server cannot send, and mail past the daily limit. */
async function queueNotice(
  context: Context,
  write: EventWrite,
  notice: NewDelivery & { metered: 0 | 1 }
): Promise<boolean> {
  if (!context.outside[notice.channel]) return false;
  if (await spendMails(context, write, notice.metered)) return false;
  await queueDeliveries(write, [notice]);
  return true;
}

/**
 * Tells a closed ticket's holder, and of a refund its buyer too. After an exchange, call it once the
 * new ticket is stored: a guest who gets that one reads it there.
 */
export async function queueClosingNotice(
  context: Context,
  write: EventWrite,
  ticketId: string,
  notice: Closing
): Promise<void> {
  const { holderId, buyerId, orderId } = await readParties(write.db, ticketId);
  const successor = await write.db
    .selectFrom("tickets")
    .select("id")
    .where("guestId", "=", holderId)
    .where("replacesTicketId", "=", ticketId)
    .executeTakeFirst();
  if (successor) return;
  const guests = await write.db
    .selectFrom("guests")
    .select(["id", "name", "email", "telegramChatId", "uncorrected"])
    .where("id", "in", notice === "refunded" && buyerId ? [holderId, buyerId] : [holderId])
    .execute();
  for (const { id: person, ...guest } of guests) {
    const boughtOnline = person === buyerId && isPlatformAddress({ orderId }, guest);
    for (const channel of channelSchema.options) {
      const address = addressOf(guest, channel);
      if (address === null) continue;
      const metered = channel === "email" && !boughtOnline ? 1 : 0;
      const to = { person, channel, address, name: guest.name };
      await queueNotice(context, write, { ...to, notice, ticketId, metered });
    }
  }
}

/** Whether a mail is on its way. `link` is where the app is. */
export function queueInvitation(
  context: Context,
  write: EventWrite,
  { membershipId, email, link }: Record<"membershipId" | "email" | "link", string>
): Promise<boolean> {
  const to = { person: membershipId, channel: "email", address: email, name: "" } as const;
  return queueNotice(context, write, { ...to, notice: "invitation", link, metered: 1 });
}
