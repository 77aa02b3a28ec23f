import { type DoorStatus, type FeedQuery, SECOND, toInstant } from "@event-organizer/core";
import { sql } from "kysely";
import type { Context } from "../context";
import { insertMany } from "../db/bulk";
import type { DoorRow } from "../db/door-tables";
import type { Db } from "../db/tables";
import type { PageRequest } from "./pages";
import type { Snapshot } from "./snapshot";

const KEPT_DOORS = 200;
/** A phone that follows the feed calls far more often than its last contact is worth a write. */
const NOTE_CONTACT_AFTER_MS = 10 * SECOND;

const KEEP_WHAT_IS_NOT_SAID = `on conflict ("eventId", "deviceId") do update set
  "lastSeenAt" = excluded."lastSeenAt",
  "userId" = excluded."userId",
  name = coalesce(excluded.name, doors.name),
  pending = coalesce(excluded.pending, doors.pending)`;

/** Takes one event's contacts, oldest first, and returns those doors' names by device. */
export async function noteContacts(
  db: Db,
  contacts: readonly DoorRow[]
): Promise<Map<string, string | null>> {
  const latest = new Map<string, DoorRow>();
  for (const contact of contacts) {
    const earlier = latest.get(contact.deviceId);
    latest.set(contact.deviceId, {
      ...contact,
      name: contact.name ?? earlier?.name ?? null,
      pending: contact.pending ?? earlier?.pending ?? null,
    });
  }
  // In one order for all writers, or two of them could deadlock.
  const rows = [...latest.values()].sort((a, b) => (a.deviceId < b.deviceId ? -1 : 1));
  const ending = `${KEEP_WHAT_IS_NOT_SAID} returning "deviceId", name`;
  const doors = await insertMany<"doors", DoorRow>(db, "doors", rows, ending);
  return new Map(doors.map(({ deviceId, name }) => [deviceId, name]));
}

/** Doors that still hold scans are the last to be dropped. */
function selectKept(db: Db, eventId: string) {
  return db
    .selectFrom("doors")
    .where("eventId", "=", eventId)
    .orderBy(sql`coalesce(pending, 0) = 0`)
    .orderBy("lastSeenAt", "desc")
    .orderBy("deviceId")
    .limit(sql.lit(KEPT_DOORS));
}

export function listDoors(db: Db, eventId: string): Promise<DoorStatus[]> {
  return selectKept(db, eventId)
    .select(["deviceId", "name", "userId", "lastSeenAt"])
    .select(sql<number>`coalesce(pending, 0)`.as("pending"))
    .execute();
}

function isDue(known: Pick<DoorRow, "lastSeenAt">, now: number): boolean {
  return Math.abs(now - Date.parse(known.lastSeenAt)) >= NOTE_CONTACT_AFTER_MS;
}

async function saveContact(db: Db, contact: DoorRow): Promise<void> {
  const { eventId, deviceId, userId, pending, lastSeenAt } = contact;
  const known = await db
    .selectFrom("doors")
    .selectAll()
    .where("eventId", "=", eventId)
    .where("deviceId", "=", deviceId)
    .executeTakeFirst();
  const isSame = known?.userId === userId && (pending ?? known.pending) === known.pending;
  if (isSame && !isDue(known, Date.parse(lastSeenAt))) return;
  await noteContacts(db, [contact]);
  if (known) return;
  await db
    .deleteFrom("doors")
    .where("eventId", "=", eventId)
    .where("deviceId", "not in", selectKept(db, eventId).select("deviceId"))
    .execute();
}

/** The reply does not wait for it, and a failure, as on a full disk, does not stop the feed. */
export function noteFeedContact(
  { db, clock, log }: Context,
  eventId: string,
  userId: string,
  { deviceId, pending }: FeedQuery
): void {
  if (!deviceId) return;
  const lastSeenAt = toInstant(clock.now());
  const contact = { eventId, deviceId, userId, lastSeenAt, name: null, pending: pending ?? null };
  saveContact(db, contact).catch((err: unknown) =>
    log.warn({ err }, "A door's last contact was not stored")
  );
}

/** The doors, with the calling phone as seen now, which may not be stored yet. */
export function withCaller({ doors, now }: Snapshot, { query, member }: PageRequest): DoorStatus[] {
  const { deviceId } = query;
  const known = doors.find((door) => door.deviceId === deviceId);
  if (!deviceId || (known && !isDue(known, now))) return doors;
  const seen = { deviceId, userId: member.userId, lastSeenAt: toInstant(now) };
  const caller = { name: null, pending: query.pending ?? 0, ...known, ...seen };
  return [caller, ...doors.filter((door) => door !== known)];
}
