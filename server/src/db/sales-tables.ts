import type { Audience, Channel, Delivery } from "@event-organizer/core";

export interface MessageRow {
  id: string;
  eventId: string;
  /** The event's version at Send, which orders its messages. */
  version: number;
  subject: string;
  body: string;
  /** JSON of `Channel[]`. */
  channels: string;
  audience: Audience;
  recipientCount: number;
  sentCount: number;
  failedCount: number;
  createdBy: string;
  createdAt: string;
}

/** The outbox: one ticket or one message, on its way to one address or chat. */
export interface DeliveryRow {
  id: string;
  eventId: string;
  ticketId: string | null;
  messageId: string | null;
  /** Groups a message's deliveries to one person. */
  person: string | null;
  channel: Channel;
  address: string;
  name: string;
  /** Counts toward the owner's daily mail limit. */
  metered: 0 | 1;
  /** Lower goes first. */
  priority: number;
  status: Delivery["status"];
  error: string | null;
  attempts: number;
  /** When it may be taken. A claim moves this ahead, so a dead process's work comes back. */
  dueAt: string;
  claim: string | null;
}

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

export interface SalesTables {
  orders: OrderRow;
  pageVisits: { eventId: string; date: string; visits: number };
  refunds: RefundRow;
  /** One row: the position of the newest notification. */
  notificationHead: { position: number };
  notifications: { position: number; eventId: string; ticketId: string; amountMinor: number };
  messages: MessageRow;
  deliveries: DeliveryRow;
  mailUsage: { ownerId: string; date: string; mails: number };
  leases: { name: string; holder: string; expiresAt: string };
}
