import {
  type Event,
  formatMoney,
  isClosed,
  type Ticket,
  type TicketSource,
  type TicketStatus,
} from "@event-organizer/core";
import type { Tone } from "@/theme";
import { typeName } from "./door-words";

interface Mark {
  label: string;
  tone: Tone;
}

export const STATUS_MARKS: Record<TicketStatus, Mark> = {
  valid: { label: "Not checked in", tone: "muted" },
  used: { label: "Checked in", tone: "success" },
  refunded: { label: "Refunded", tone: "danger" },
  void: { label: "Replaced", tone: "muted" },
};

export const SOURCE_NAMES: Record<TicketSource, string> = {
  online: "Bought online",
  invitation: "Invitation",
  exchange: "Exchange",
  cash: "Cash sale",
  import: "Imported",
};

/** The tickets that speak for a guest: the live ones, else the refunded, else the replaced. */
export function leadingTickets(tickets: readonly Ticket[]): readonly Ticket[] {
  const live = tickets.filter(({ status }) => !isClosed(status));
  const refunded = tickets.filter(({ status }) => status === "refunded");
  return [live, refunded].find((group) => group.length > 0) ?? tickets;
}

/** Door staff hold no amounts, and get a word. */
export function amountWords(tickets: readonly Ticket[]): string {
  const [first] = tickets;
  if (!first) return "";
  if (first.amountPaidMinor === null) {
    if (isClosed(first.status)) return STATUS_MARKS[first.status].label;
    return tickets.some(({ paid }) => paid) ? "Paid" : "Free";
  }
  const total = tickets.reduce((sum, ticket) => sum + (ticket.amountPaidMinor ?? 0), 0);
  return formatMoney(total, first.currency);
}

export function typeWords(event: Event, tickets: readonly Ticket[]): string {
  return [...new Set(tickets.map((ticket) => typeName(event, ticket)))].join(", ");
}

/** For a row, of `leadingTickets`. One ticket that is simply not used yet needs no mark. */
export function arrivalMark(tickets: readonly Ticket[]): Mark | null {
  const [first] = tickets;
  if (!first) return null;
  if (isClosed(first.status))
    return first.amountPaidMinor === null ? null : STATUS_MARKS[first.status];
  const arrived = tickets.filter(({ status }) => status === "used").length;
  const tone = arrived > 0 ? "success" : "muted";
  if (tickets.length > 1) return { label: `${arrived} of ${tickets.length} in`, tone };
  return arrived > 0 ? { label: "In", tone } : null;
}
