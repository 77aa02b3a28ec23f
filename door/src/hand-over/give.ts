import { type EntryRow, unpackFacts, withSignature } from "@event-organizer/core";
import type { Engine } from "../engine";
import type { Sql } from "../ports";
import { PRIORITY } from "../store/database";
import { QUEUED } from "../store/queue";
import { findSales } from "../store/sales";
import { ROOM_BYTES, sealFrame, shortName } from "./frame";
import { type Item, packParcels } from "./parcel";
import type { HandOver } from "./types";

const MOST_CONFIRMED = 500;

/** All that the phone has yet to get a receipt for. Refusals change no ticket, so they come last. */
async function readUnsent(sql: Sql, eventId: string): Promise<[string | null, EntryRow][]> {
  const [found] = await sql.query<{ entries: string }>(
    `SELECT json_group_array(json_array(signature, json(data))) AS entries FROM (
      SELECT * FROM entries INDEXED BY entries_queued
      WHERE event_id = ? AND ${QUEUED} IN ('pending', 'logged', 'waiting') ORDER BY is_refusal, key
    )`,
    [eventId]
  );
  return JSON.parse(found?.entries ?? "[]");
}

async function readLatestConfirmed(sql: Sql, eventId: string): Promise<EntryRow[]> {
  const rows = await sql.query<{ data: string }>(
    `SELECT data FROM entries WHERE event_id = ? AND delivery = 'sent' AND is_refusal = 0
    ORDER BY key DESC LIMIT ${MOST_CONFIRMED}`,
    [eventId]
  );
  return rows.map(({ data }) => JSON.parse(data));
}

export async function makeHandOver(
  { database, events, phone }: Engine,
  eventId: string
): Promise<HandOver> {
  const teamKey = events.keysOf(eventId)?.team;
  if (!teamKey) throw new Error("This phone has to reach the server once before it can hand over");
  const { sales, queued, confirmed } = await database.alone(PRIORITY.screen, async (sql) => ({
    sales: await findSales(sql, eventId, "delivery IN ('pending', 'logged') ORDER BY key"),
    queued: await readUnsent(sql, eventId),
    confirmed: await readLatestConfirmed(sql, eventId),
  }));
  // The server would take an unsigned undo as that of whoever delivers it.
  const scans = queued.filter(([signature, [, kind]]) => signature !== null || kind !== "undo");

  const { deviceId, deviceName: doorName } = phone.record;
  const pack = (items: Item[]): Uint8Array[] =>
    packParcels({ deviceId, doorName }, items, ROOM_BYTES);
  const unsentParcels = pack([
    ...sales.map(({ sale }): Item => ["sale", sale]),
    ...scans.map(([signature, row]): Item => [
      "unsent",
      withSignature(unpackFacts(row), signature),
    ]),
  ]);
  const parcels = [...unsentParcels, ...pack(confirmed.map((row): Item => ["confirmed", row]))];
  const whole = {
    handOverId: shortName(deviceId, phone.now()),
    frames: parcels.length,
    unsentFrames: unsentParcels.length,
  };
  return {
    holds: { scans: scans.length, sales: sales.length, confirmed: confirmed.length },
    withheld: queued.length - scans.length,
    frames: parcels.map((parcel, index) =>
      sealFrame({ eventId, teamKey }, { ...whole, index }, parcel)
    ),
    unsentFrames: whole.unsentFrames,
  };
}
