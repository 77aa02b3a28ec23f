import {
  type Entry,
  type EventRules,
  type GuestDetail,
  LIMITS,
  passageResults,
  passagesOf,
  type Role,
  type Ticket,
} from "@event-organizer/core";
import { sql } from "kysely";
import type { Context } from "../context";
import { isAmongInEvent } from "../db/bulk";
import { readSnapshot } from "../db/open";
import type { Db } from "../db/tables";
import { positionSchema } from "../door/cursor";
import { ApiError } from "../errors";
import { readEventRow, readRules } from "../events/view";
import { decodeOpaque, encodeOpaque } from "../http/opaque";
import { parseEntry } from "../store/entries";
import { requireGuest, toGuest } from "../store/guests";
import { guestExtras } from "../tickets/guest-extras";
import { ticketsByGuest } from "./search";

interface GuestRequest {
  eventId: string;
  guestId: string;
  role: Role;
  before?: string;
}

/** The latest entries to arrive for these codes, refusals included. */
async function readEntries(
  db: Db,
  { eventId, before }: GuestRequest,
  codes: string[]
): Promise<{ entries: Entry[]; earlierScans: string | null }> {
  const end = before ? decodeOpaque(positionSchema, before) : undefined;
  if (end === null)
    throw new ApiError("invalid", "before: Use the `earlierScans` of the last reply");
  const rows = await db
    .selectFrom("entries")
    .select(["version", "id", "data"])
    .where(isAmongInEvent(eventId, "code", codes))
    .where(end ? sql<boolean>`(version, id) < (${end[0]}, ${end[1]})` : sql<boolean>`true`)
    .orderBy("version", "desc")
    .orderBy("id", "desc")
    .limit(LIMITS.batchItems + 1)
    .execute();
  const last = rows.splice(LIMITS.batchItems).length > 0 ? rows.at(-1) : undefined;
  return {
    entries: rows.map(parseEntry),
    earlierScans: last ? encodeOpaque([last.version, last.id]) : null,
  };
}

function toScans(
  eventId: string,
  entries: Entry[],
  tickets: Ticket[],
  rules: EventRules
): GuestDetail["scans"] {
  const results = new Map(tickets.flatMap((ticket) => [...passageResults(ticket, rules)]));
  const undoneAt = new Map(tickets.flatMap(passagesOf).map((each) => [each.id, each.undoneAt]));
  const scans = entries.flatMap(
    ({ id, kind, refusal, deviceId, doorName, userId, manual, ...entry }) =>
      kind === "undo"
        ? []
        : {
            id,
            eventId,
            deviceId,
            doorName,
            userId,
            manual,
            ticketCode: entry.code,
            direction: kind,
            scannedAt: entry.countsAt,
            result: refusal ?? results.get(id) ?? "unknown",
            shown: refusal ?? ("ok" as const),
            undoneAt: undoneAt.get(id) ?? null,
          }
  );
  return scans.sort((a, b) => (a.scannedAt + a.id < b.scannedAt + b.id ? -1 : 1));
}

export async function readGuestDetail(
  context: Context,
  request: GuestRequest
): Promise<GuestDetail> {
  const { eventId, guestId, role } = request;
  const { guest, tickets, rules, entries, earlierScans } = await readSnapshot(
    context.reader,
    async (db) => {
      const row = await requireGuest(db, eventId, guestId);
      const held = (await ticketsByGuest(db, [guestId], role)).get(guestId) ?? [];
      return {
        guest: toGuest(row),
        tickets: held,
        rules: await readRules(db, await readEventRow(db, eventId)),
        ...(await readEntries(
          db,
          request,
          held.map(({ code }) => code)
        )),
      };
    }
  );
  const scans = toScans(eventId, entries, tickets, rules);
  return { ...guest, scans, earlierScans, ...(await guestExtras(context, role, guest, tickets)) };
}
