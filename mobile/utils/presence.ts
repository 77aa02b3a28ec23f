import {
  countedDay,
  dayOfAdmission,
  type Event,
  judgePassages,
  rulesOf,
  type Ticket,
  type Visit,
} from "@event-organizer/core";
import type { Scene } from "./door-words";

export type Moment = Pick<Scene, "event" | "now">;

export function hasReentry({ ticketTypes }: Pick<Event, "ticketTypes">): boolean {
  return ticketTypes.some(({ reentry }) => reentry);
}

/** The visit that an admission now would continue. */
export function visitToday(ticket: Ticket, { event, now }: Moment): Visit | undefined {
  return judgePassages(ticket, event).visits.get(dayOfAdmission(event, ticket.ticketTypeId, now));
}

/**
 * Whether a ticket's guest has come in or gone out again; null if they have not come. On a day of a
 * several-day event a pass counts for that day alone, as in the Checked in filters.
 */
export function presenceOf(ticket: Ticket, moment: Moment): "in" | "out" | null {
  if (ticket.status !== "used") return null;
  const { event, now } = moment;
  if (rulesOf(event, ticket.ticketTypeId).admits === "daily" && countedDay(event, now)) {
    return visitToday(ticket, moment)?.last.direction ?? null;
  }
  return [...judgePassages(ticket, event).visits.values()].at(-1)?.last.direction ?? "in";
}
