import {
  codeRanges,
  type ConditionWriter,
  FILTER_STATUS,
  guestCondition,
  type GuestPage,
  type GuestQuery,
  idField,
  MOST_CODE_MATCHES,
  type Role,
  type Ticket,
  type TicketStatus,
} from "@event-organizer/core";
import { type RawBuilder, sql, type SqlBool } from "kysely";
import { z } from "zod";
import { isAmong } from "../db/bulk";
import type { Db } from "../db/tables";
import { ApiError } from "../errors";
import { decodeOpaque, encodeOpaque } from "../http/opaque";
import { SORT_KEY_LENGTH, toGuest } from "../store/guests";
import { selectTickets, toTicket } from "../store/ticket-view";

const PAGE_TICKETS = 4000;

const afterSchema = z.tuple([z.string().refine((sortKey) => !sortKey.includes("\0")), idField]);

type Condition = RawBuilder<SqlBool>;

function writerFor(column: "sortKey" | "searchText"): ConditionWriter<Condition> {
  return {
    textLike: (pattern) => sql`${sql.ref(column)} like ${pattern} escape '!'`,
    phoneLike: (pattern) => sql`"phoneDigits" like ${pattern}`,
    all: (parts) => (parts.length > 0 ? sql`(${sql.join(parts, sql` and `)})` : sql`true`),
    any: (parts) => (parts.length > 0 ? sql`(${sql.join(parts, sql` or `)})` : sql`false`),
  };
}

async function holdersOfCode(db: Db, eventId: string, query: string): Promise<string[]> {
  const holders = await Promise.all(
    codeRanges(query).map(([from, to]) =>
      db
        .selectFrom("tickets")
        .select("guestId")
        .where("eventId", "=", eventId)
        .where("code", ">=", from)
        .where("code", "<=", to)
        .orderBy("code")
        .limit(MOST_CODE_MATCHES)
        .execute()
    )
  );
  return holders.flat().map(({ guestId }) => guestId);
}

/** `sortKey` is in the index, and is all of `searchText` for nearly every guest. */
function matches(search: { query: string; near: boolean }, holders: string[]): Condition {
  return sql`(${guestCondition(search, writerFor("sortKey"))}
    or length("sortKey") = ${sql.lit(SORT_KEY_LENGTH)}
      and ${guestCondition(search, writerFor("searchText"))}
    or ${isAmong("id", holders)})`;
}

function follows(after: string | undefined): Condition {
  if (!after) return sql`true`;
  const last = decodeOpaque(afterSchema, after);
  if (!last) throw new ApiError("invalid", "after: Use the `next` of the page before");
  return sql`("sortKey", id) > (${last[0]}, ${last[1]})`;
}

function holdsTicket(status: TicketStatus | null): Condition {
  if (status === null) return sql`true`;
  return sql`exists (select 1 from tickets where "guestId" = guests.id and status = ${status})`;
}

export async function ticketsByGuest(
  db: Db,
  guestIds: string[],
  role: Role
): Promise<Map<string, Ticket[]>> {
  const rows = await selectTickets(db)
    .where(isAmong("tickets.guestId", guestIds))
    .orderBy("tickets.issuedAt")
    .orderBy("tickets.id")
    .execute();
  const byGuest = new Map(guestIds.map((id): [string, Ticket[]] => [id, []]));
  for (const row of rows) byGuest.get(row.guestId)?.push(toTicket(row, role));
  return byGuest;
}

/** How many of the guests fit into a page with all their tickets. The first always does. */
async function countFitting(db: Db, guestIds: string[]): Promise<number> {
  const counts = await db
    .selectFrom("tickets")
    .select(({ fn }) => ["guestId", fn.countAll<number>().as("count")])
    .where(isAmong("guestId", guestIds))
    .groupBy("guestId")
    .execute();
  const byGuest = new Map(counts.map(({ guestId, count }) => [guestId, count]));
  let tickets = 0;
  const firstPast = guestIds.findIndex((id) => (tickets += byGuest.get(id) ?? 0) > PAGE_TICKETS);
  return firstPast === -1 ? guestIds.length : Math.max(1, firstPast);
}

export async function searchGuests(
  db: Db,
  eventId: string,
  role: Role,
  { q, near, filter, limit, after }: GuestQuery
): Promise<GuestPage> {
  const rows = await db
    .selectFrom("guests")
    .selectAll()
    .where("eventId", "=", eventId)
    .where(follows(after))
    .where(matches({ query: q, near }, await holdersOfCode(db, eventId, q)))
    .where(holdsTicket(FILTER_STATUS[filter]))
    .orderBy("sortKey")
    .orderBy("id")
    .limit(limit + 1)
    .execute();
  const fitting = await countFitting(
    db,
    rows.slice(0, limit).map(({ id }) => id)
  );
  const last = rows.splice(fitting).length > 0 ? rows.at(-1) : undefined;
  const tickets = await ticketsByGuest(
    db,
    rows.map(({ id }) => id),
    role
  );
  return {
    guests: rows.map((row) => ({ ...toGuest(row), tickets: tickets.get(row.id) ?? [] })),
    next: last ? encodeOpaque([last.sortKey, last.id]) : null,
  };
}
