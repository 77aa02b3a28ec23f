import {
  type Admits,
  calendar,
  type Event,
  hasPrice,
  priceText,
  venueClock,
  wallClock,
} from "@event-organizer/core";
import { randomUUID } from "expo-crypto";
import type { PickedPoster } from "@/services/poster";
import { WALL_FORMAT } from "@/components/date-time/wall-time";
import { coversSeveralDays } from "@/components/event-summary/schedule";
import { type Version, versionOf } from "./version";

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

export interface Span {
  startsAt: string;
  endsAt: string;
}

export interface SavedPoster {
  /** Its path on the server. */
  id: string;
  aspect: number | null;
}

export interface EventValues extends Span {
  title: string;
  venue: string;
  timezone: string;
  currency: string;
  ticketTypes: TicketTypeValues[];
  /** The event's dates that the ticket days and wave ends were set for. */
  plannedFor: Span;
  poster: PickedPoster | SavedPoster | null;
  copiedFromId: string | null;
}

const NO_SPAN: Span = { startsAt: "", endsAt: "" };
const USUAL_START_HOUR = 19;
const USUAL_HOURS = 4;

export function pickedPoster({ poster }: Pick<EventValues, "poster">): PickedPoster | null {
  return poster && "uri" in poster ? poster : null;
}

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
    plannedFor: NO_SPAN,
    poster: null,
    copiedFromId: null,
  };
}

function posterOf({ posterUrl, posterAspect }: Event): SavedPoster | null {
  return posterUrl ? { id: posterUrl, aspect: posterAspect } : null;
}

/** `version` may differ from the event, which lends it the poster and the venue's clock. */
export function valuesOf(event: Event, version: Version = versionOf(event)): EventValues {
  const venue = { timezone: version.timezone, days: event.days };
  const wall = (instant: string): string => venueClock(venue, instant).format(WALL_FORMAT);
  const span = { startsAt: wall(version.startsAt), endsAt: wall(version.endsAt) };
  const dates = event.days.map(({ date }) => date);
  return {
    title: version.title,
    venue: version.venue,
    ...span,
    timezone: version.timezone,
    currency: version.currency,
    ticketTypes: version.ticketTypes.map((type) => ({
      ...type,
      capacity: String(type.capacity),
      // A default is not a choice: it is asked for, or follows the prices, when the type changes.
      admits: type.admits === "once" && !coversSeveralDays(type, dates) ? null : type.admits,
      soldAtDoor: type.soldAtDoor === hasPrice(type) ? null : type.soldAtDoor,
      waves: type.waves.map((wave) => ({
        id: wave.id,
        price: priceText(wave.priceMinor, wave.currency),
        endsAt: wave.endsAt ? wall(wave.endsAt) : "",
        quantityLimit: String(wave.quantityLimit ?? ""),
      })),
    })),
    plannedFor: span,
    poster: version.posterId === null ? null : posterOf(event),
    copiedFromId: null,
  };
}

/** Everything but the source's ids and dates, which include ticket days and wave deadlines. */
export function copyOf(event: Event): EventValues {
  const values = valuesOf(event);
  return {
    ...values,
    ...NO_SPAN,
    plannedFor: NO_SPAN,
    copiedFromId: event.id,
    ticketTypes: values.ticketTypes.map((type) => ({
      ...type,
      id: randomUUID(),
      validDates: [],
      // A ticket for one day of several stays a ticket for one visit.
      admits: type.admits ?? (event.days.length > 1 ? "once" : null),
      waves: type.waves.map((wave) => ({ ...wave, id: randomUUID(), endsAt: "" })),
    })),
  };
}
