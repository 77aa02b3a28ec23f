import {
  type Feed,
  type FeedQuery,
  type Role,
  type TicketRow,
  toInstant,
  unpackTicket,
} from "@event-organizer/core";
import type { Context } from "../context";
import { readSnapshot } from "../db/open";
import { prepared } from "../db/prepared";
import type { Db, EventRow } from "../db/tables";
import { notFound } from "../errors";
import { readStock, sumOf, toEvent } from "../events/view";
import { feedTopic } from "../events/write";
import { notMember } from "../team/access";
import { listMembers } from "../team/memberships";
import { listDoors, withCaller } from "./doors";
import { readRows } from "./feed-page";
import { type Cursor, readCursor, recall, writeCursor } from "./history";

interface Reader {
  eventId: string;
  userId: string;
}

const BEGINNING: Cursor["after"] = { version: 0, id: "" };

const selectEventAndRole = prepared((db, { eventId, userId }: Reader) =>
  db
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
);

/** The event and the reader's role as they are now, and the cursor if this history has it. */
async function locate(
  db: Db,
  reader: Reader,
  given: Cursor | null
): Promise<{ event: EventRow; role: Role; cursor: Cursor | null }> {
  const [event] = await selectEventAndRole(db, reader);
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
): Promise<{ rows: Buffer; page: Omit<Feed, "tickets"> }> {
  const { event, role, cursor } = await locate(db, reader, given);
  const range = { ...(cursor?.after ?? BEGINNING), eventId: event.id, count: query.limit };
  const { rows, last } = await readRows(db, role, range);
  const stock = await readStock(db, event.id);
  const page = {
    cursor: writeCursor({ head: event, after: last ?? { version: event.version + 1, id: "" } }),
    more: last !== null,
    reset: Boolean(query.since) && cursor === null,
    total: sumOf(stock, "total"),
    event: toEvent(event, stock, role, now),
    serverTime: toInstant(now),
    members: await listMembers(db, event.id),
    doors: await listDoors(db, event.id),
  };
  return { rows, page };
}

function asObjects(rows: Buffer, eventId: string): Buffer {
  const tickets = (JSON.parse(`[${rows}]`) as TicketRow[]).map((row) => unpackTicket(row, eventId));
  return Buffer.from(JSON.stringify(tickets).slice(1, -1));
}

/** Returns the reply's JSON, so that stored rows go out without being parsed. */
export async function readFeed(
  context: Context,
  reader: Reader,
  query: FeedQuery
): Promise<Buffer> {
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
  const { rows, page } = await readSnapshot(db, (snapshot) =>
    readPage(snapshot, reader, query, given, clock.now())
  );
  const { deviceId } = query;
  if (deviceId) page.doors = withCaller(context, page.doors, { eventId, deviceId, seenAt });
  const tickets = query.format === "rows" ? rows : asObjects(rows, eventId);
  const rest = `],${JSON.stringify(page).slice(1)}`;
  return Buffer.concat([Buffer.from('{"tickets":['), tickets, Buffer.from(rest)]);
}
