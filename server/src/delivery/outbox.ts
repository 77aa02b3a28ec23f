import type { Channel } from "@event-organizer/core";
import type { Context } from "../context";
import { insertMany } from "../db/bulk";
import type { DeliveryRow } from "../db/delivery-tables";
import type { GuestRow, TicketRecord } from "../db/tables";
import { ApiError } from "../errors";
import type { EventWrite } from "../events/write";
import { newId } from "../ids";
import { NOT_SET_UP } from "../outside";

export const OUTBOX_TOPIC = "outbox";
/** The order within one event. What may itself have paused its channel is set aside. */
export const PRIORITY = { ticket: 0, message: 1, setAside: 2 } as const;

export interface TicketPost {
  ticket: Pick<TicketRecord, "id">;
  guest: Pick<GuestRow, "name" | "email" | "telegramChatId">;
  channel: Channel;
  /** It has been counted toward the daily limit, which gets it back if it fails. */
  isMetered?: boolean;
  /** Why it will not be tried. It is then recorded as failed, for Guest detail to show. */
  refusal?: string;
}

export type NewDelivery = Pick<DeliveryRow, "channel" | "address" | "name"> & Partial<DeliveryRow>;

export function addressOf(guest: TicketPost["guest"], channel: Channel): string | null {
  return channel === "email" ? guest.email : guest.telegramChatId;
}

export function requireChannel({ outside }: Context, channel: Channel): void {
  if (!outside[channel]) throw new ApiError("not_configured", NOT_SET_UP[channel]);
}

/** Call it in the transaction that gives cause for them, so that no crash comes in between. */
export async function queueDeliveries(
  { db, event, now, wakes }: EventWrite,
  deliveries: readonly NewDelivery[]
): Promise<void> {
  const rows = deliveries.map((delivery): DeliveryRow => ({
    id: newId(),
    eventId: event.id,
    ticketId: null,
    messageId: null,
    notice: null,
    person: null,
    link: null,
    metered: 0,
    priority: PRIORITY.ticket,
    status: delivery.error ? "failed" : "queued",
    error: null,
    attempts: 0,
    dueAt: now,
    claim: null,
    ...delivery,
  }));
  await insertMany(db, "deliveries", rows);
  if (rows.length > 0) wakes.add(OUTBOX_TOPIC);
}

export function queueTickets(
  { outside }: Context,
  write: EventWrite,
  posts: readonly TicketPost[]
): Promise<void> {
  const deliveries = posts.flatMap(({ ticket, guest, channel, isMetered, refusal }) => {
    const address = addressOf(guest, channel);
    if (address === null) return [];
    const error = outside[channel] ? (refusal ?? null) : NOT_SET_UP[channel];
    const metered = isMetered ? (1 as const) : (0 as const);
    return { ticketId: ticket.id, channel, address, name: guest.name, metered, error };
  });
  return queueDeliveries(write, deliveries);
}
