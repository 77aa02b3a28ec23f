import {
  addDays,
  type Admits,
  calendar,
  type Event,
  priceText,
  venueClock,
  wallClock,
} from "@event-organizer/core";
import { randomUUID } from "expo-crypto";
import type { PickedPoster } from "@/services/poster";
import { dateOf, WALL_FORMAT } from "@/components/date-time/wall-time";

// The form holds what was typed. Its times are the wall clock in `timezone`, or "" for none.

export interface WaveValues {
  id: string;
  price: string;
  endsAt: string;
  quantityLimit: string;
}

export interface TicketTypeValues {
  id: string;
  name: string;
  capacity: string;
  validDates: string[];
  /** Null until it is chosen, like `soldAtDoor`. */
  admits: Admits | null;
  reentry: boolean;
  soldAtDoor: boolean | null;
  waves: WaveValues[];
}

export interface EventValues {
  title: string;
  venue: string;
  startsAt: string;
  endsAt: string;
  timezone: string;
  currency: string;
  ticketTypes: TicketTypeValues[];
  /** The event's first date when the ticket types' days were last chosen. */
  daysChosenFor: string;
  poster: PickedPoster | null;
  copiedFromId: string | null;
}

const USUAL_START_HOUR = 19;
const USUAL_HOURS = 4;

export function blankWave(): WaveValues {
  return { id: randomUUID(), price: "", endsAt: "", quantityLimit: "" };
}

export function blankTicketType(): TicketTypeValues {
  return {
    id: randomUUID(),
    name: "",
    capacity: "",
    validDates: [],
    admits: null,
    reentry: false,
    soldAtDoor: null,
    waves: [blankWave()],
  };
}

/** This evening, or this hour once the evening has begun. */
export function usualStart(now: string, timezone: string): string {
  const clock = wallClock(now, timezone).startOf("hour");
  return clock.hour(Math.max(clock.hour(), USUAL_START_HOUR)).format(WALL_FORMAT);
}

export function usualEnd(start: string): string {
  return calendar(start).add(USUAL_HOURS, "hour").format(WALL_FORMAT);
}

export function blankValues(now: string, timezone: string, currency: string): EventValues {
  const startsAt = usualStart(now, timezone);
  return {
    title: "",
    venue: "",
    startsAt,
    endsAt: usualEnd(startsAt),
    timezone,
    currency,
    ticketTypes: [blankTicketType()],
    daysChosenFor: "",
    poster: null,
    copiedFromId: null,
  };
}

export function valuesOf(event: Event): EventValues {
  const wall = (instant: string): string => venueClock(event, instant).format(WALL_FORMAT);
  return {
    title: event.title,
    venue: event.venue,
    startsAt: wall(event.startsAt),
    endsAt: wall(event.endsAt),
    timezone: event.timezone,
    currency: event.currency,
    ticketTypes: event.ticketTypes.map((type) => ({
      id: type.id,
      name: type.name,
      capacity: String(type.capacity),
      validDates: type.validDates,
      admits: type.admits,
      reentry: type.reentry,
      soldAtDoor: type.soldAtDoor,
      waves: type.waves.map((wave) => ({
        id: wave.id,
        price: priceText(wave.priceMinor, wave.currency),
        endsAt: wave.endsAt ? wall(wave.endsAt) : "",
        quantityLimit: String(wave.quantityLimit ?? ""),
      })),
    })),
    daysChosenFor: dateOf(wall(event.startsAt)),
    poster: null,
    copiedFromId: null,
  };
}

/** Everything but the source's ids and dates, which include ticket days and wave deadlines. */
export function copyOf(event: Event): EventValues {
  const values = valuesOf(event);
  return {
    ...values,
    startsAt: "",
    endsAt: "",
    daysChosenFor: "",
    copiedFromId: event.id,
    ticketTypes: values.ticketTypes.map((type) => ({
      ...type,
      id: randomUUID(),
      validDates: [],
      waves: type.waves.map((wave) => ({ ...wave, id: randomUUID(), endsAt: "" })),
    })),
  };
}

function daysBetween(from: string, to: string): number {
  return calendar(dateOf(to)).diff(calendar(dateOf(from)), "day");
}

/** As in a calendar app, moving the start to another day takes the end along. */
export function endAfterMove(values: EventValues, newStart: string): string {
  if (!values.startsAt || !values.endsAt) return values.endsAt;
  const days = daysBetween(values.startsAt, newStart);
  return calendar(values.endsAt).add(days, "day").format(WALL_FORMAT);
}

/** How many days the event has moved since its ticket days were chosen. */
export function daysMoved({
  startsAt,
  daysChosenFor,
  ticketTypes,
}: Pick<EventValues, "startsAt" | "daysChosenFor" | "ticketTypes">): number {
  const hasDays = ticketTypes.some((type) => type.validDates.length > 0);
  return hasDays && startsAt ? daysBetween(daysChosenFor, startsAt) : 0;
}

export function shiftDates(dates: readonly string[], days: number): string[] {
  return dates.map((date) => addDays(date, days));
}
