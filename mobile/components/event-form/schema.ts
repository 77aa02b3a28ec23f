import {
  currencyField,
  type Event,
  eventDates,
  eventDetailsSchema,
  type EventInput,
  eventInputSchema,
  instantAt,
  isTimeZone,
  parsePrice,
  wallClock,
} from "@event-organizer/core";
import { z } from "zod";
import { WALL_FORMAT } from "@/components/date-time/wall-time";
import { coversSeveralDays } from "@/components/event-summary/schedule";
import type { EventValues, TicketTypeValues } from "./values";

type Path = PropertyKey[];

/** What the parts of one validation share. */
interface Reading {
  timezone: string;
  currency: string;
  dates: string[];
  original: Event | null;
  refuse(path: Path, message: string): void;
}

const THOUSANDS = /^\d{1,3}(?:[ ,.'’]\d{3})+$/;

function wholeNumber(typed: string): number {
  const text = typed.normalize("NFKC").trim();
  if (THOUSANDS.test(text)) return Number(text.replace(/\D/g, ""));
  return /^-?\d+$/.test(text) ? Number(text) : NaN;
}

/** An untouched time keeps its instant, which may have seconds or be in an hour that repeats. */
function readTime(wall: string, before: string | null | undefined, path: Path, reading: Reading) {
  if (!wall || !isTimeZone(reading.timezone)) return "";
  const shown = (instant: string): string =>
    wallClock(instant, reading.timezone).format(WALL_FORMAT);
  if (before && shown(before) === wall) return before;
  const instant = instantAt(wall, reading.timezone);
  if (shown(instant) !== wall) reading.refuse(path, "The clocks skip this time. Choose another");
  return instant;
}

function readTicketType(type: TicketTypeValues, path: Path, reading: Reading) {
  const before = reading.original?.ticketTypes.find(({ id }) => id === type.id);
  const capacity = wholeNumber(type.capacity);
  // Invitations can leave a type above its capacity, which must not block other changes.
  if (before && capacity < before.capacity && capacity < before.sold) {
    reading.refuse([...path, "capacity"], `${before.sold} are already sold`);
  }
  // Nor must a wave that the API was given with no end, though others follow it.
  const endless = before?.waves.slice(0, -1).filter((wave) => !wave.endsAt && !wave.quantityLimit);
  const waves = type.waves.map((wave, index) => {
    const at = (field: string): Path => [...path, "waves", index, field];
    const { minor = 0, error } = parsePrice(wave.price, reading.currency);
    if (error) reading.refuse(at("price"), error);
    const quantityLimit = wave.quantityLimit.trim() ? wholeNumber(wave.quantityLimit) : null;
    const isEndless = index < type.waves.length - 1 && !wave.endsAt && quantityLimit === null;
    if (isEndless && !endless?.some(({ id }) => id === wave.id)) {
      reading.refuse(at("endsAt"), "Set an end or a limit, or the next wave never starts");
    }
    const deadline = before?.waves.find(({ id }) => id === wave.id)?.endsAt;
    const endsAt = readTime(wave.endsAt, deadline, at("endsAt"), reading) || null;
    return { id: wave.id, priceMinor: minor, currency: reading.currency, endsAt, quantityLimit };
  });
  if (type.admits === null && coversSeveralDays(type, reading.dates)) {
    reading.refuse([...path, "admits"], "Choose how often this ticket admits");
  }
  return { ...type, capacity, waves };
}

/** Reads what was typed and puts it through the server's own schema, as a draft. */
export function eventFormSchema(original: Event | null): z.ZodType<EventInput, EventValues> {
  return z.custom<EventValues>().transform((values, context) => {
    const refuse = (path: Path, message: string): void =>
      context.addIssue({ code: "custom", path, message });
    const currency = currencyField.safeParse(values.currency);
    currency.error?.issues.forEach(({ message }) => refuse(["currency"], message));

    const reading = {
      timezone: values.timezone,
      currency: currency.data ?? "EUR",
      dates: datesOf(values),
      original,
      refuse,
    };
    const typed = {
      ...values,
      status: "draft",
      startsAt: readTime(values.startsAt, original?.startsAt, ["startsAt"], reading),
      endsAt: readTime(values.endsAt, original?.endsAt, ["endsAt"], reading),
      ticketTypes: values.ticketTypes.map((type, index) =>
        readTicketType(type, ["ticketTypes", index], reading)
      ),
    };
    // The details are also checked alone, because an unfinished second step stops the whole check.
    const event = eventInputSchema.safeParse(typed);
    for (const { error } of [eventDetailsSchema.safeParse(typed), event]) {
      error?.issues.forEach(({ path, message }) => refuse(path, message));
    }
    return event.data ?? z.NEVER;
  });
}

/** The event's days, or none while the first step is incomplete. */
export function datesOf(values: Pick<EventValues, "startsAt" | "endsAt" | "timezone">): string[] {
  const { startsAt, endsAt, timezone } = values;
  if (!startsAt || !endsAt || !isTimeZone(timezone)) return [];
  return eventDates({
    startsAt: instantAt(startsAt, timezone),
    endsAt: instantAt(endsAt, timezone),
    timezone,
  });
}
