import { type EventDay, openDays, venueClock } from "./days";
import type { Event, TicketType } from "./schemas/events";
import type { Passage, ScanResult, Ticket } from "./schemas/tickets";
import { isStanding, passagesOf } from "./settle";
import { DATE_FORMAT } from "./zone";

/** As much of an event as decides whom it admits. */
export interface EventRules extends Pick<Event, "timezone"> {
  days: readonly EventDay[];
  ticketTypes: readonly Pick<TicketType, "id" | "validDates" | "admits" | "reentry">[];
}

export interface TypeRules extends Pick<TicketType, "admits" | "reentry"> {
  days: readonly EventDay[];
}

export type VisitedTicket = Pick<Ticket, "ticketTypeId" | "admissions" | "exits">;

/** A ticket's use of one day. */
export interface Visit {
  day: string;
  /** Those that stand, oldest first. */
  admissions: Passage[];
  /** The latest passage, which is an exit while the guest is outside. */
  last: Passage;
}

export interface JudgedPassage {
  passage: Passage;
  day: string;
  /** An admission that the ticket did not allow, given the passages before it. */
  isRepeat: boolean;
}

const rulesByEvent = new WeakMap<EventRules, Map<string, TypeRules>>();

export function rulesOf(event: EventRules, ticketTypeId: string): TypeRules {
  const byType = rulesByEvent.get(event) ?? new Map<string, TypeRules>();
  const known = byType.get(ticketTypeId);
  if (known) return known;
  const type = event.ticketTypes.find(({ id }) => id === ticketTypeId);
  const dates = new Set(type?.validDates);
  const days = dates.size > 0 ? event.days.filter(({ date }) => dates.has(date)) : event.days;
  const rules = { admits: type?.admits ?? "once", reentry: type?.reentry ?? false, days };
  rulesByEvent.set(event, byType.set(ticketTypeId, rules));
  return rules;
}

export function validDays(event: EventRules, ticketTypeId: string): readonly EventDay[] {
  return rulesOf(event, ticketTypeId).days;
}

/** The earliest of the ticket's days that is open, so that a night belongs to its evening. */
export function dayOfAdmission(event: EventRules, ticketTypeId: string, at: string): string {
  const [open] = openDays(validDays(event, ticketTypeId), at);
  return open?.date ?? venueClock(event, at).format(DATE_FORMAT);
}

/** Whether the ticket allows one more admission on that day, after these visits. */
export function allowsAdmission(
  { admits, reentry }: TypeRules,
  visits: ReadonlyMap<string, Visit>,
  day: string
): boolean {
  const [firstDay = day] = visits.keys();
  if (admits !== "daily" && day !== firstDay) return false;
  const visit = visits.get(day);
  return !visit || (reentry && visit.last.direction === "out");
}

/**
 * Walks a ticket's passages in the log's order, and judges each admission as a door would have that
 * knew all before it. An admission opens or continues the visit of its day, also when it was not
 * allowed, since that guest went in all the same. An exit ends the visit of the admission before it.
 * What was undone is judged too, but leaves no trace for those after it.
 */
export function judgePassages(
  ticket: VisitedTicket,
  event: EventRules
): { passages: JudgedPassage[]; visits: Map<string, Visit> } {
  const rules = rulesOf(event, ticket.ticketTypeId);
  const visits = new Map<string, Visit>();
  let latest: Visit | undefined;

  const passages = passagesOf(ticket).map((passage): JudgedPassage => {
    if (passage.direction === "out" && latest) {
      if (isStanding(passage)) latest.last = passage;
      return { passage, day: latest.day, isRepeat: false };
    }
    const day = dayOfAdmission(event, ticket.ticketTypeId, passage.scannedAt);
    if (passage.direction === "out") return { passage, day, isRepeat: false };
    const isRepeat = !allowsAdmission(rules, visits, day);
    if (isStanding(passage)) {
      latest = visits.get(day) ?? { day, admissions: [], last: passage };
      latest.admissions.push(passage);
      latest.last = passage;
      visits.set(day, latest);
    }
    return { passage, day, isRepeat };
  });
  return { passages, visits };
}

/**
 * The admission that had used the ticket up when it was shown at that time: the one by which the
 * guest last came in that day, or for a single admission the first of all. With `scanId`, only
 * what came before that scan is looked at.
 */
export function admissionBefore(
  ticket: VisitedTicket,
  event: EventRules,
  at: string,
  scanId?: string
): Passage | null {
  const { passages } = judgePassages(ticket, event);
  const end = passages.findIndex(({ passage }) => passage.id === scanId);
  const allowed = (end < 0 ? passages : passages.slice(0, end)).filter(
    ({ passage, isRepeat }) => passage.direction === "in" && isStanding(passage) && !isRepeat
  );
  const day = dayOfAdmission(event, ticket.ticketTypeId, at);
  return (allowed.findLast((judged) => judged.day === day) ?? allowed[0])?.passage ?? null;
}

/** What each of a ticket's passages has come to, by id. Day and door are not judged again. */
export function passageResults(
  ticket: VisitedTicket & Pick<Ticket, "closedAt">,
  event: EventRules
): Map<string, ScanResult> {
  const { closedAt } = ticket;
  return new Map(
    judgePassages(ticket, event).passages.map(({ passage, isRepeat }) => {
      const wasClosed = closedAt !== null && closedAt <= passage.scannedAt;
      return [passage.id, wasClosed ? "refunded" : isRepeat ? "used" : "ok"];
    })
  );
}

/** The day that the door's figures are for. Null at a one-day event, and outside an event's days. */
export function countedDay(event: Pick<EventRules, "days">, now: string): string | null {
  return event.days.length > 1 ? (openDays(event.days, now)[0]?.date ?? null) : null;
}
