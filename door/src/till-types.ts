import type { GuestInput, Ticket, TicketType } from "@event-organizer/core";

export interface Offer {
  type: TicketType;
  left: number;
  /** Of the next tickets, one after another. Empty when every wave has closed. */
  prices: number[];
}

export interface CashOrder {
  ticketTypeId: string;
  /** One for each ticket, as the screen showed them. */
  prices: number[];
  guest?: Partial<Record<keyof GuestInput, string | null>> | null;
}

export interface SoldTicket {
  ticket: Ticket;
  priceMinor: number;
  /** The server has not confirmed it. It is committed on the phone, and works there. */
  isQueued: boolean;
  telegramLink: string | null;
}

export interface SaleOutcome {
  sold: SoldTicket[];
  /** Why the rest were not sold, in words fit to show. */
  refusal: string | null;
}

interface Sum {
  tickets: number;
  soldMinor: number;
}

/** The signed-in member's sales on this phone. The last two are parts of the first. */
export interface PhoneCash {
  all: Sum;
  pending: Sum;
  rejected: Sum;
}
