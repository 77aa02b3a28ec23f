import {
  type Feed,
  type FeedQuery,
  packTicket,
  type Role,
  type RowFeed,
  toInstant,
} from "@event-organizer/core";
import { sql } from "kysely";
import type { Context } from "../context";
import { readSnapshot } from "../db/open";
import type { Db, EventRow } from "../db/tables";
import { notFound } from "../errors";
import { readStock, sumOf, toEvent } from "../events/view";
import { feedTopic } from "../events/write";
import { selectTickets, toTicket } from "../store/ticket-view";
import { notMember } from "../team/access";
import { listMembers } from "../team/memberships";
import { listDoors, withCaller } from "./doors";
import { type Cursor, readCursor, recall, writeCursor } from "./history";

interface Reader {
  eventId: string;
  userId: string;
}

const BEGINNING: Cursor["after"] = { version: 0, id: "" };

/** The event and the reader's role as they are now, and the cursor if this history has it. */
async function locate(
  db: Db,
  { eventId, userId }: Reader,
  given: Cursor | null
): Promise<{ event: EventRow; role: Role; cursor: Cursor | null }> {
  const event = await db
    .selectFrom("events")
    .leftJoin("memberships", (join) =>
      join
        .onRef("memberships.eventId", "=", "events.id")
        .on("memberships.userId", "=", userId)
        .on("memberships.status", "=", "active")
    )
    .selectAll("events")
    .select("memberships.role")
    .where("events.id", "=", eventId)
    .executeTakeFirst();
  if (!event) throw notFound("event");
  if (!event.role) throw notMember();
  const isKnown = given && (await recall(db, event, [given.head]))(given.head);
  return { event, role: event.role, cursor: isKnown ? given : null };
}

function isCaughtUp({ head, after }: Cursor): boolean {
  return after.version > head.version;
}

async function readPage(
  db: Db,
  reader: Reader,
  query: FeedQuery,
  given: Cursor | null,
  now: number
): Promise<Feed | RowFeed> {
  const { event, role, cursor } = await locate(db, reader, given);
  const after = cursor?.after ?? BEGINNING;
  const rows = await selectTickets(db)
    .where("tickets.eventId", "=", event.id)
    .where(sql<boolean>`(tickets.version, tickets.id) > (${after.version}, ${after.id})`)
    .orderBy("tickets.version")
    .orderBy("tickets.id")
    .limit(query.limit + 1)
    .execute();
  const more = rows.splice(query.limit).length > 0;
  const next = (more && rows.at(-1)) || { version: event.version + 1, id: "" };
  const tickets = rows.map((row) => toTicket(row, role));
  const stock = await readStock(db, event.id);
  const page = {
    cursor: writeCursor({ head: event, after: next }),
    more,
    reset: Boolean(query.since) && cursor === null,
    total: sumOf(stock, "total"),
    event: toEvent(event, stock, role, now),
    serverTime: toInstant(now),
    members: await listMembers(db, event.id),
    doors: await listDoors(db, event.id),
  };
  return query.format === "rows"
    ? { ...page, tickets: tickets.map(packTicket) }
    : { ...page, tickets };
}

export async function readFeed(
  context: Context,
  reader: Reader,
  query: FeedQuery
): Promise<Feed | RowFeed> {
  const { db, clock, wakeups } = context;
  const { eventId } = reader;
  const seenAt = clock.now();
  const given = query.since ? readCursor(query.since) : null;
  if (given && isCaughtUp(given) && query.wait > 0) {
    await wakeups.hold(
      { topic: feedTopic(eventId), seconds: query.wait },
      () => locate(db, reader, given),
      ({ event, cursor }) => !cursor || event.shownVersion > cursor.head.version
    );
  }
  const page = await readSnapshot(db, (snapshot) =>
    readPage(snapshot, reader, query, given, clock.now())
  );
  const { deviceId } = query;
  if (deviceId) page.doors = withCaller(context, page.doors, { eventId, deviceId, seenAt });
  return page;
}
