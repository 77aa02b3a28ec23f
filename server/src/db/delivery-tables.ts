import type { Audience, Channel, Delivery } from "@event-organizer/core";

export type Closing = "refunded" | "replaced" | "cancelled";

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
  stoppedAt: string | null;
  /** While a long list enters the outbox: the last person in it so far, and how many that makes. */
  listedTo: string | null;
  listedCount: number | null;
}

/** The outbox: one ticket, message or notice, on its way to one address or chat. */
export interface DeliveryRow {
  id: string;
  eventId: string;
  ticketId: string | null;
  messageId: string | null;
  /** Word of what became of the ticket, or an invitation to the team. */
  notice: Closing | "invitation" | null;
  /** Groups a message's deliveries to one person. For a notice, the guest or the membership. */
  person: string | null;
  channel: Channel;
  address: string;
  name: string;
  /** The app's address, for an invitation. */
  link: string | null;
  /** Counts toward the owner's daily mail limit. */
  metered: 0 | 1;
  /** Lower goes first. */
  priority: number;
  status: Delivery["status"];
  error: string | null;
  /** The failed tries that are held against this delivery rather than its channel. */
  attempts: number;
  /** When it may be taken. A claim moves this ahead, so a dead process's work comes back. */
  dueAt: string;
  claim: string | null;
}

export interface ChannelPauseRow {
  channel: Channel;
  reason: string;
  tries: number;
  resumeAt: string;
}

/** A user's own Telegram chat, for news of sales. */
export interface SaleAlertRow {
  userId: string;
  linkToken: string | null;
  chatId: string | null;
  /** The last notification that the chat has been told of. */
  position: number;
}

export interface DeliveryTables {
  messages: MessageRow;
  deliveries: DeliveryRow;
  channelPauses: ChannelPauseRow;
  saleAlerts: SaleAlertRow;
  mailUsage: { ownerId: string; date: string; mails: number };
  leases: { name: string; holder: string; expiresAt: string };
}
