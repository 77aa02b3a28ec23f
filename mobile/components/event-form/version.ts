import { type Admits, type Event, type EventInput, hasPrice } from "@event-organizer/core";

// An event as an editor saves it. It has one spelling, so that two versions compare as JSON.

export interface WaveVersion {
  id: string;
  priceMinor: number;
  currency: string;
  endsAt: string | null;
  quantityLimit: number | null;
}

export interface TypeVersion {
  id: string;
  name: string;
  capacity: number;
  validDates: string[];
  admits: Admits;
  reentry: boolean;
  soldAtDoor: boolean;
  waves: WaveVersion[];
}

export interface Version extends Pick<
  EventInput,
  "title" | "venue" | "startsAt" | "endsAt" | "timezone" | "status"
> {
  currency: string;
  ticketTypes: TypeVersion[];
  /** A saved poster's path, or a picked one's id. */
  posterId: string | null;
}

export function isSame(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

/** The status that a form saves unless "Publish" is pressed. */
export function keptStatus(original: Event | null): EventInput["status"] {
  return original?.status === "ended" ? "published" : (original?.status ?? "draft");
}

export function toVersion(input: EventInput, posterId: string | null): Version {
  const { title, venue, startsAt, endsAt, timezone, status } = input;
  const ticketTypes = input.ticketTypes.map((type) => ({
    id: type.id ?? "",
    name: type.name,
    capacity: type.capacity,
    validDates: [...(type.validDates ?? [])].sort(),
    admits: type.admits ?? "once",
    reentry: type.reentry ?? false,
    soldAtDoor: type.soldAtDoor ?? hasPrice(type),
    waves: type.waves.map((wave) => ({
      id: wave.id ?? "",
      priceMinor: wave.priceMinor,
      currency: wave.currency,
      endsAt: wave.endsAt ?? null,
      quantityLimit: wave.quantityLimit ?? null,
    })),
  }));
  const currency = ticketTypes[0]?.waves[0]?.currency ?? "";
  return { title, venue, startsAt, endsAt, timezone, status, currency, ticketTypes, posterId };
}

export function versionOf(event: Event): Version {
  return toVersion({ ...event, status: keptStatus(event) }, event.posterUrl);
}
