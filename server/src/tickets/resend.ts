import { type Channel, isClosed } from "@event-organizer/core";
import type { Context } from "../context";
import { findPause } from "../delivery/channel-pause";
import { isPlatformAddress, spendMails } from "../delivery/mail-limit";
import { addressOf, OUTBOX_TOPIC, queueTickets, requireChannel } from "../delivery/outbox";
import { ApiError } from "../errors";
import { writeEvent } from "../events/write";
import { requireAccess } from "../team/access";
import { readGuest, readTicket } from "./read";
import { STATUS_PHRASES } from "./status-words";

const NO_CONTACT: Record<Channel, string> = {
  email: "This guest has no email address",
  telegram: "Telegram not linked: the guest has to open their link first",
};

export async function resendTicket(
  context: Context,
  userId: string,
  id: string,
  channel: Channel
): Promise<void> {
  const { eventId } = await readTicket(context.db, id);
  await requireAccess(context.db, eventId, userId, "resend");
  await writeEvent(context, eventId, async (write) => {
    const ticket = await readTicket(write.db, id);
    if (isClosed(ticket.status)) {
      throw new ApiError(
        "conflict",
        `That ticket ${STATUS_PHRASES[ticket.status]}, so it cannot be sent`
      );
    }
    if (write.event.status === "cancelled") {
      throw new ApiError("conflict", "The event is cancelled, so its tickets cannot be sent");
    }
    requireChannel(context, channel);
    const guest = await readGuest(write.db, ticket.guestId);
    const address = addressOf(guest, channel);
    if (address === null) throw new ApiError("no_contact", NO_CONTACT[channel]);

    write.quiet = true;
    write.wakes.add(OUTBOX_TOPIC);
    // One that is waiting for its next try, or for its channel, is not joined by a second.
    const isPaused = (await findPause(write.db, channel)) !== undefined;
    const hastened = await write.db
      .updateTable("deliveries")
      .set({ dueAt: write.now, address })
      .where("ticketId", "=", id)
      .where("channel", "=", channel)
      .where("status", "=", "queued")
      .where("claim", "is", null)
      .$if(!isPaused, (query) => query.where("error", "is not", null))
      .returning("id")
      .executeTakeFirst();
    if (hastened) return;
    const isMetered = channel === "email" && !isPlatformAddress(ticket, guest);
    const overLimit = await spendMails(context, write, Number(isMetered));
    if (overLimit) throw overLimit;
    await queueTickets(context, write, [{ ticket, guest, channel, isMetered }]);
  });
}
