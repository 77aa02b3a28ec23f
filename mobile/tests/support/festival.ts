import { type Event, eventDays, type TicketType } from "@event-organizer/core";

export function ticketType(name: string, changes: Partial<TicketType> = {}): TicketType {
  const wave = {
    id: `${name}-wave`,
    ticketTypeId: name,
    order: 0,
    priceMinor: 2000,
    currency: "EUR",
    endsAt: null,
    quantityLimit: null,
  };
  const stock = {
    capacity: 100,
    sold: 0,
    issued: 0,
    waves: [wave],
    currentWave: { ...wave, left: null },
  };
  const rules = { validDates: [], admits: "once" as const, reentry: false, soldAtDoor: true };
  return { id: name, eventId: "festival", name, ...rules, ...stock, ...changes };
}

/** Friday 14:00 to Monday 02:00 in Berlin. */
export function festival(changes: Partial<Event> = {}): Event {
  const event = {
    id: "festival",
    ownerId: "owner",
    title: "Summer festival",
    venue: "The meadow",
    startsAt: "2027-07-09T12:00:00.000Z",
    endsAt: "2027-07-12T00:00:00.000Z",
    timezone: "Europe/Berlin",
    status: "published",
    posterUrl: null,
    posterThumbnailUrl: null,
    posterAspect: null,
    copiedFromId: null,
    createdAt: "2027-01-01T00:00:00.000Z",
    revision: 1,
    currency: "EUR",
    role: "owner",
    membershipId: "owner",
    abridged: false,
    sold: 0,
    arrived: 0,
    capacity: 200,
    ticketTypes: [ticketType("Friday", { validDates: ["2027-07-09"] }), ticketType("Pass")],
    ...changes,
  } as const;
  return { ...event, ticketTypes: [...event.ticketTypes], days: eventDays(event) };
}
