import { type DoorStatus, SECOND, toInstant } from "@event-organizer/core";
import { sql } from "kysely";
import type { Context } from "../context";
import { insertMany } from "../db/bulk";
import { prepared } from "../db/prepared";
import type { Db, DoorRow } from "../db/tables";

const KEPT_DOORS = 200;
/** A phone that follows the feed calls far more often than its last contact is worth a write. */
const NOTE_CONTACT_AFTER_MS = 10 * SECOND;

const KEEP_WHAT_IS_NOT_SAID = `on conflict ("eventId", "deviceId") do update set
  "lastSeenAt" = excluded."lastSeenAt",
  name = coalesce(excluded.name, doors.name),
  pending = coalesce(excluded.pending, doors.pending)`;
const RETURN_DOORS = `returning "deviceId", name, "lastSeenAt", coalesce(pending, 0) as pending`;

/** Takes one event's contacts, oldest first, and returns those doors as they now stand. */
export function noteContacts(db: Db, contacts: readonly DoorRow[]): Promise<DoorStatus[]> {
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
  return insertMany(db, "doors", rows, `${KEEP_WHAT_IS_NOT_SAID} ${RETURN_DOORS}`);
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

const selectDoors = prepared((db, { eventId }: { eventId: string }) =>
  selectKept(db, eventId).select([
    "deviceId",
    "name",
    "lastSeenAt",
    sql<number>`coalesce(pending, 0)`.as("pending"),
  ])
);

export function listDoors(db: Db, eventId: string): Promise<DoorStatus[]> {
  return selectDoors(db, { eventId });
}

async function saveContact(db: Db, contact: DoorRow, isFull: boolean): Promise<void> {
  await noteContacts(db, [contact]);
  if (!isFull) return;
  await db
    .deleteFrom("doors")
    .where("eventId", "=", contact.eventId)
    .where("deviceId", "not in", selectKept(db, contact.eventId).select("deviceId"))
    .execute();
}

/** The list with the calling phone as seen at `seenAt`. That is stored after the reply has left. */
export function withCaller(
  { db, log }: Context,
  doors: DoorStatus[],
  { eventId, deviceId, seenAt }: { eventId: string; deviceId: string; seenAt: number }
): DoorStatus[] {
  const known = doors.find((door) => door.deviceId === deviceId);
  if (known && seenAt - Date.parse(known.lastSeenAt) < NOTE_CONTACT_AFTER_MS) return doors;
  const lastSeenAt = toInstant(seenAt);
  const contact = { eventId, deviceId, lastSeenAt, name: null, pending: null };
  setImmediate(() =>
    saveContact(db, contact, doors.length >= KEPT_DOORS).catch((err: unknown) =>
      log.warn({ err }, "A door's last contact was not stored")
    )
  );
  const others = doors.filter((door) => door !== known);
  return [{ deviceId, name: null, pending: 0, ...known, lastSeenAt }, ...others];
}
