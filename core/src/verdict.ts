import { type EventDay, openDays } from "./days";
import type { ScanResult, TicketStatus } from "./schemas/tickets";
import { isClosed } from "./settle";

interface JudgedEvent {
  days: readonly EventDay[];
  ticketTypes: readonly { id: string; validDates: readonly string[] }[];
}

export function validDays(event: JudgedEvent, ticketTypeId: string): readonly EventDay[] {
  const dates = event.ticketTypes.find((type) => type.id === ticketTypeId)?.validDates;
  return dates?.length ? event.days.filter((day) => dates.includes(day.date)) : event.days;
}

export function verdictFor(
  ticket: { status: TicketStatus; ticketTypeId: string } | null,
  event: JudgedEvent,
  scannedAt: string
): ScanResult {
  if (!ticket) return "unknown";
  if (isClosed(ticket.status)) return "refunded";
  if (openDays(validDays(event, ticket.ticketTypeId), scannedAt).length === 0) return "wrongDay";
  return ticket.status === "used" ? "used" : "ok";
}
