import { z } from "zod";
import { eventDates } from "../days";
import { DAY, LIMITS } from "../limits";
import { ROLES } from "../roles";
import { isTimeZone } from "../zone";
import {
  amountField,
  currencyField,
  dateField,
  idField,
  instantField,
  quantityField,
  requiredText,
  text,
} from "./fields";

export const roleSchema = z.enum(ROLES);

/** Once in all, or once on each of the ticket's days. */
export const admitsSchema = z.enum(["once", "daily"], "Choose how often this ticket admits");
export type Admits = z.infer<typeof admitsSchema>;

export const waveInputSchema = z.object({
  id: idField.nullish(),
  priceMinor: amountField,
  currency: currencyField,
  endsAt: instantField.nullish(),
  quantityLimit: quantityField.nullish(),
});

export const ticketTypeInputSchema = z.object({
  id: idField.nullish(),
  name: requiredText(120, "Name this ticket type"),
  capacity: quantityField,
  validDates: z
    .array(dateField)
    .max(LIMITS.eventDays + 1)
    .nullish(),
  // Left out of an edit, each of these three keeps its value.
  admits: admitsSchema.nullish(),
  reentry: z.boolean().nullish(),
  soldAtDoor: z.boolean().nullish(),
  waves: z
    .array(waveInputSchema)
    .min(1, "Add a price")
    .max(LIMITS.waves, `A ticket type has at most ${LIMITS.waves} price waves`),
});

const detailFields = z.object({
  title: requiredText(120, "Enter a title"),
  venue: text(200),
  startsAt: instantField,
  endsAt: instantField,
  timezone: text(64).refine(isTimeZone, "Choose a time zone, such as Europe/Berlin"),
});

const eventFields = detailFields.extend({
  id: idField.nullish(),
  copiedFromId: idField.nullish(),
  /** Goes without the poster that the event has, or that a copy would take. */
  removePoster: z.boolean().nullish(),
  status: z.enum(["draft", "published", "cancelled"]),
  ticketTypes: z
    .array(ticketTypeInputSchema)
    .min(1, "Add a ticket type")
    .max(LIMITS.ticketTypes, `An event has at most ${LIMITS.ticketTypes} ticket types`),
});

type Details = z.output<typeof detailFields>;

function lengthProblem({ startsAt, endsAt }: Details): string | null {
  const length = Date.parse(endsAt) - Date.parse(startsAt);
  if (!(length > 0)) return "The end must be after the start";
  return length > LIMITS.eventDays * DAY ? `An event lasts at most ${LIMITS.eventDays} days` : null;
}

function checkLength(details: Details, context: z.RefinementCtx): void {
  const message = lengthProblem(details);
  if (message) context.addIssue({ code: "custom", path: ["endsAt"], message });
}

function checkTicketTypes(event: z.output<typeof eventFields>, context: z.RefinementCtx): void {
  const refuse = (path: (string | number)[], message: string): void =>
    context.addIssue({ code: "custom", path: ["ticketTypes", ...path], message });
  const dates = isTimeZone(event.timezone) && !lengthProblem(event) ? eventDates(event) : null;
  const currency = event.ticketTypes[0]?.waves[0]?.currency;
  const ids = new Set<string>();
  const checkId = (
    kind: string,
    id: string | null | undefined,
    path: (string | number)[]
  ): void => {
    if (id && ids.has(kind + id)) refuse([...path, "id"], `The ${kind} id ${id} appears twice`);
    if (id) ids.add(kind + id);
  };

  event.ticketTypes.forEach((type, typeIndex) => {
    checkId("ticket type", type.id, [typeIndex]);
    const stray = dates && type.validDates?.find((date) => !dates.includes(date));
    if (stray)
      refuse([typeIndex, "validDates"], `${type.name}: ${stray} is not a day of the event`);
    type.waves.forEach((wave, waveIndex) => {
      const path = [typeIndex, "waves", waveIndex];
      checkId("wave", wave.id, path);
      if (wave.currency !== currency) refuse([...path, "currency"], "An event has one currency");
    });
  });
}

/** The first step of the form. */
export const eventDetailsSchema = detailFields.superRefine(checkLength);

export const eventInputSchema = eventFields.superRefine(checkLength).superRefine(checkTicketTypes);
export type EventInput = z.output<typeof eventInputSchema>;

/** The patched event as a whole must then pass `eventInputSchema`. */
export const eventPatchSchema = eventFields.partial().extend({
  /** The revision that the edit was made to. It is refused if the event has another by now. */
  revision: z.int().nullish(),
});
export type EventPatch = z.output<typeof eventPatchSchema>;

export const waveSchema = z.object({
  id: z.string(),
  ticketTypeId: z.string(),
  order: z.number(),
  priceMinor: z.number(),
  currency: z.string(),
  endsAt: z.string().nullable(),
  quantityLimit: z.number().nullable(),
});
export type Wave = z.infer<typeof waveSchema>;

export const ticketTypeSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  name: z.string(),
  capacity: z.number(),
  validDates: z.array(z.string()),
  admits: admitsSchema,
  reentry: z.boolean(),
  soldAtDoor: z.boolean(),
  sold: z.number(),
  /** Refunded and replaced tickets too. A type that has any cannot be removed. */
  issued: z.number(),
  waves: z.array(waveSchema),
  /** `left`: the places left at this price, or null where the wave has no limit. */
  currentWave: waveSchema.extend({ left: z.number().nullable() }).nullable(),
});
export type TicketType = z.infer<typeof ticketTypeSchema>;

export const eventSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  venue: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  timezone: z.string(),
  status: z.enum(["draft", "published", "ended", "cancelled"]),
  /** Both addresses are paths on the server that sent the event. */
  posterUrl: z.string().nullable(),
  posterThumbnailUrl: z.string().nullable(),
  /** Width over height. */
  posterAspect: z.number().nullable(),
  copiedFromId: z.string().nullable(),
  createdAt: z.string(),
  /** Raised by each edit, and by nothing else. */
  revision: z.number(),
  currency: z.string(),
  /** Some tickets carry another seller's code, which need not be printed as a QR code. */
  hasSellerCodes: z.boolean(),
  role: roleSchema,
  /** The caller's own, to leave the team by. Null for the platform. */
  membershipId: z.string().nullable(),
  /** In the list, a huge event comes without its `days` and `ticketTypes`. */
  abridged: z.boolean(),
  sold: z.number(),
  arrived: z.number(),
  capacity: z.number(),
  days: z.array(z.object({ date: z.string(), startsAt: z.string(), endsAt: z.string() })),
  ticketTypes: z.array(ticketTypeSchema),
});
export type Event = z.infer<typeof eventSchema>;

export const deletionSchema = z.object({ allowed: z.boolean() });

export const eventListSchema = z.object({ events: z.array(eventSchema) });

/** Why the user may not create events, in words to show, or null if they may. */
export const creationSchema = z.object({ refusal: z.string().nullable() });
