import type { Admits } from "@event-organizer/core";
import type { DeliveryTables } from "./delivery-tables";

export interface OrderRow {
  eventId: string;
  id: string;
  guestId: string;
  orderedAt: string;
  /** Kept apart from the guest, so that nothing is sent there. */
  unusableEmail: string | null;
  unusablePhone: string | null;
}

/** A ticket's latest refund: pending while it has a `retryAt`, then paid or declined. */
export interface RefundRow {
  ticketId: string;
  eventId: string;
  /** Null when the web platform reported it. */
  askedBy: string | null;
  usedWhenAsked: 0 | 1;
  /** To the payment service. */
  calls: number;
  /** Set while a call is under way. */
  callEndsAt: string | null;
  retryAt: string | null;
}

/** What a ticket type needs to come back. */
export interface RemovedTypeRow {
  eventId: string;
  id: string;
  name: string;
  validDates: string;
  admits: Admits;
  reentry: 0 | 1;
}

export interface SalesTables extends DeliveryTables {
  removedTypes: RemovedTypeRow;
  orders: OrderRow;
  pageVisits: { eventId: string; date: string; visits: number };
  refunds: RefundRow;
  /** One row: the position of the newest notification. */
  notificationHead: { position: number };
  notifications: { position: number; eventId: string; ticketId: string; amountMinor: number };
}
