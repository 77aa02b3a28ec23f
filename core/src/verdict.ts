import { openDays } from "./days";
import type { Event } from "./schemas/events";
import type { Direction, ScanResult, Ticket } from "./schemas/tickets";
import { isClosed } from "./settle";
import {
  allowsAdmission,
  dayOfAdmission,
  type EventRules,
  judgePassages,
  rulesOf,
  type VisitedTicket,
} from "./visits";

export interface Gate {
  direction?: Direction;
  /** The ticket types that this door takes, if not all. */
  entrance?: readonly string[] | null;
}

/** What a door shows. It takes the new scan as the ticket's last, whatever the others' times. */
export function verdictFor(
  ticket: (VisitedTicket & Pick<Ticket, "status">) | null,
  event: EventRules & Pick<Event, "status">,
  at: string,
  { direction = "in", entrance }: Gate = {}
): ScanResult {
  if (!ticket) return "unknown";
  if (event.status === "cancelled") return "cancelled";
  if (isClosed(ticket.status)) return "refunded";
  // The door that let this guest in may be offline.
  if (direction === "out") return "ok";

  const { ticketTypeId } = ticket;
  const rules = rulesOf(event, ticketTypeId);
  if (openDays(rules.days, at).length === 0) return "wrongDay";
  if (entrance && !entrance.includes(ticketTypeId)) return "wrongDoor";
  const { visits } = judgePassages(ticket, event);
  return allowsAdmission(rules, visits, dayOfAdmission(event, ticketTypeId, at)) ? "ok" : "used";
}
