import { sha256 } from "../ids";

const ORDER_TICKET_ID = /^order-[0-9a-f]{22}-\d{3}$/;

/**
 * The id of an order's guest, and the start of its tickets' ids. A ticket's id is also its refund's
 * idempotency key, so it must come out the same when the order is sent again after a restore: never
 * change this. Every door downloads each character that differs between orders, hence only 56 bits.
 */
export function orderGuestId(eventId: string, orderId: string): string {
  const order = sha256(JSON.stringify([eventId, orderId])).slice(0, 14);
  return `order-${sha256(eventId).slice(0, 8)}${order}`;
}

export function orderTicketId(guestId: string, place: number): string {
  return `${guestId}-${String(place).padStart(3, "0")}`;
}

/** No one else may take such an id, or its order could never be stored. */
export function isOrderTicketId(id: string): boolean {
  return ORDER_TICKET_ID.test(id);
}
