import {
  type Event,
  fold,
  formatMoney,
  isClosed,
  type Ticket,
  type TicketSource,
  type TicketStatus,
} from "@event-organizer/core";
import type { LocalGuest } from "@event-organizer/door";
import type { Tone } from "@/theme";
import { typeName } from "./door-words";
import { type Moment, presenceOf } from "./presence";
import { joinParts } from "./words";

const CODE_ENDING = 6;

interface Mark {
  label: string;
  tone: Tone;
}

const STATUS_MARKS: Record<TicketStatus, Mark> = {
  valid: { label: "Not checked in", tone: "muted" },
  used: { label: "Checked in", tone: "success" },
  refunded: { label: "Refunded", tone: "danger" },
  void: { label: "Replaced", tone: "muted" },
};

const OUT: Mark = { label: "Out", tone: "accent" };

function statusMark({ status, cancelled }: Ticket): Mark {
  return cancelled ? { label: "Cancelled", tone: "danger" } : STATUS_MARKS[status];
}

/** For a ticket's card, where a pass starts each day anew. */
export function cardMark(ticket: Ticket, moment: Moment): Mark {
  const presence = presenceOf(ticket, moment);
  if (presence === "out") return { ...OUT, label: "Checked out" };
  const isDue = ticket.status === "used" && presence === null;
  return isDue ? { label: "Not checked in today", tone: "muted" } : statusMark(ticket);
}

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
    if (isClosed(first.status)) return statusMark(first).label;
    return tickets.some(({ paid }) => paid) ? "Paid" : "Free";
  }
  const total = tickets.reduce((sum, ticket) => sum + (ticket.amountPaidMinor ?? 0), 0);
  return formatMoney(total, first.currency);
}

export function typeWords(event: Event, tickets: readonly Ticket[]): string {
  return [...new Set(tickets.map((ticket) => typeName(event, ticket)))].join(", ");
}

/** The end of the code, which is printed on the guest's own ticket too. */
export function codeEnding({ code }: Pick<Ticket, "code">): string {
  return `Code …${Array.from(code).slice(-CODE_ENDING).join("")}`;
}

/** Tells one of a guest's tickets from the others. */
export function ticketLabel(ticket: Ticket, tickets: readonly Ticket[]): string {
  const place = tickets.findIndex(({ id }) => id === ticket.id) + 1;
  return joinParts(tickets.length > 1 && `${place} of ${tickets.length}`, codeEnding(ticket));
}

/** The ids of the guests who share their name with another of them. */
export function namesakes(guests: readonly LocalGuest[]): Set<string> {
  const byName = new Map<string, string[]>();
  for (const { id, name } of guests) {
    const folded = fold(name);
    const ids = byName.get(folded);
    if (ids) ids.push(id);
    else byName.set(folded, [id]);
  }
  return new Set([...byName.values()].filter((ids) => ids.length > 1).flat());
}

/** Tells a guest from a namesake. The code comes first, since one person may have ordered twice. */
export function distinction({ email, phone, tickets }: LocalGuest): string {
  const [ticket] = leadingTickets(tickets);
  return joinParts(ticket && codeEnding(ticket), email ?? phone);
}

/** For a row, of `leadingTickets`. One ticket that is simply not used yet needs no mark. */
export function arrivalMark(tickets: readonly Ticket[], moment: Moment): Mark | null {
  const [first] = tickets;
  if (!first) return null;
  if (isClosed(first.status)) return first.amountPaidMinor === null ? null : statusMark(first);
  const presences = tickets.map((ticket) => presenceOf(ticket, moment));
  const arrived = presences.filter((presence) => presence === "in").length;
  const tone = arrived > 0 ? "success" : "muted";
  if (tickets.length > 1) return { label: `${arrived} of ${tickets.length} in`, tone };
  if (presences[0] === "out") return OUT;
  return arrived > 0 ? { label: "In", tone } : null;
}
