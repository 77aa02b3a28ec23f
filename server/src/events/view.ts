import {
  currentWave,
  type Event,
  type EventDay,
  type EventRules,
  isOver,
  type Role,
  type TicketType,
  type Wave,
} from "@event-organizer/core";
import { isAmong } from "../db/bulk";
import type { Db, EventRow, TicketTypeRow, WaveRow } from "../db/tables";
import { notFound } from "../errors";

export interface StockedType extends TicketTypeRow {
  waves: WaveRow[];
}

function withWaves(types: TicketTypeRow[], waves: WaveRow[]): StockedType[] {
  return types.map((type) => ({
    ...type,
    waves: waves.filter(({ ticketTypeId }) => ticketTypeId === type.id),
  }));
}

export function readTypes(db: Db, eventId: string): Promise<TicketTypeRow[]> {
  return db
    .selectFrom("ticketTypes")
    .selectAll()
    .where("eventId", "=", eventId)
    .orderBy("position")
    .execute();
}

/** The event's ticket types and their waves, in order, with their counters. */
export async function readStock(db: Db, eventId: string): Promise<StockedType[]> {
  const waves = db
    .selectFrom("waves")
    .selectAll()
    .where("eventId", "=", eventId)
    .orderBy("position");
  return withWaves(await readTypes(db, eventId), await waves.execute());
}

function admissionRulesOf(type: TicketTypeRow): EventRules["ticketTypes"][number] {
  const { id, validDates, admits, reentry } = type;
  return { id, validDates: JSON.parse(validDates) as string[], admits, reentry: reentry === 1 };
}

export async function readRules(db: Db, { id, timezone, days }: EventRow): Promise<EventRules> {
  const ticketTypes = (await readTypes(db, id)).map(admissionRulesOf);
  return { timezone, days: JSON.parse(days) as EventDay[], ticketTypes };
}

export async function readStocks(
  db: Db,
  eventIds: readonly string[]
): Promise<Map<string, StockedType[]>> {
  const ofEvents = isAmong("eventId", eventIds);
  const types = await db
    .selectFrom("ticketTypes")
    .selectAll()
    .where(ofEvents)
    .orderBy("position")
    .execute();
  const waves = await db
    .selectFrom("waves")
    .selectAll()
    .where(ofEvents)
    .orderBy("position")
    .execute();
  const byEvent = new Map(
    eventIds.map((id) => [id, { types: [] as TicketTypeRow[], waves: [] as WaveRow[] }])
  );
  for (const type of types) byEvent.get(type.eventId)?.types.push(type);
  for (const wave of waves) byEvent.get(wave.eventId)?.waves.push(wave);
  return new Map([...byEvent].map(([id, rows]) => [id, withWaves(rows.types, rows.waves)]));
}

export function sumOf(
  stock: readonly StockedType[],
  counter: "capacity" | "sold" | "arrived" | "total"
): number {
  return stock.reduce((sum, type) => sum + type[counter], 0);
}

function placesLeft(type: StockedType, wave: WaveRow): number | null {
  if (wave.quantityLimit === null) return null;
  return Math.max(0, Math.min(wave.quantityLimit - wave.sold, type.capacity - type.sold));
}

function toTicketType(type: StockedType, currency: string, now: number): TicketType {
  const toWave = (wave: WaveRow): Wave => ({
    id: wave.id,
    ticketTypeId: wave.ticketTypeId,
    order: wave.position,
    priceMinor: wave.priceMinor,
    currency,
    endsAt: wave.endsAt,
    quantityLimit: wave.quantityLimit,
  });
  const current = currentWave(type.waves, now);
  return {
    ...admissionRulesOf(type),
    eventId: type.eventId,
    name: type.name,
    capacity: type.capacity,
    soldAtDoor: type.soldAtDoor === 1,
    sold: type.sold,
    issued: type.total,
    waves: type.waves.map(toWave),
    currentWave: current && { ...toWave(current), left: placesLeft(type, current) },
  };
}

export function toEvent(row: EventRow, stock: StockedType[], role: Role, now: number): Event {
  return {
    id: row.id,
    ownerId: row.ownerId,
    title: row.title,
    venue: row.venue,
    startsAt: row.startsAt,
    endsAt: row.endsAt,
    timezone: row.timezone,
    status: row.status === "published" && isOver(row, now) ? "ended" : row.status,
    posterUrl: row.posterId && `/api/posters/${row.posterId}/image`,
    posterThumbnailUrl: row.posterId && `/api/posters/${row.posterId}/thumbnail`,
    posterAspect: row.posterAspect,
    copiedFromId: row.copiedFromId,
    createdAt: row.createdAt,
    revision: row.revision,
    currency: row.currency,
    hasSellerCodes: !!row.hasSellerCodes,
    role,
    membershipId: null,
    abridged: false,
    sold: sumOf(stock, "sold"),
    arrived: sumOf(stock, "arrived"),
    capacity: sumOf(stock, "capacity"),
    days: JSON.parse(row.days) as EventDay[],
    ticketTypes: stock.map((type) => toTicketType(type, row.currency, now)),
  };
}

export async function readEventRow(db: Db, eventId: string): Promise<EventRow> {
  const row = await db
    .selectFrom("events")
    .selectAll()
    .where("id", "=", eventId)
    .executeTakeFirst();
  if (!row || row.deletedAt) throw notFound("event");
  return row;
}

export async function readEvent(db: Db, eventId: string, role: Role, now: number): Promise<Event> {
  return toEvent(await readEventRow(db, eventId), await readStock(db, eventId), role, now);
}
