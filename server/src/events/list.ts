import type { Event } from "@event-organizer/core";
import { type RawBuilder, sql } from "kysely";
import { isAmong } from "../db/bulk";
import type { Db } from "../db/tables";
import { readStocks, toEvent } from "./view";

/** Roughly, of days, ticket types and waves as JSON. An ordinary event has one or two thousand. */
const DETAIL_BYTES = { event: 64_000, list: 3_000_000, type: 400, wave: 200 };

/** By subqueries, since grouping a join would copy each event's days for each of its types. */
function summarize(db: Db, userId: string) {
  const overTypes = (value: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(select coalesce(sum(${value}), 0) from "ticketTypes" where "eventId" = events.id)`;
  const typeBytes = overTypes(sql`octet_length("validDates") + ${sql.lit(DETAIL_BYTES.type)}`);
  const waveBytes = sql`(select count(*) * ${sql.lit(DETAIL_BYTES.wave)}
    from waves where "eventId" = events.id)`;
  return db
    .selectFrom("memberships")
    .innerJoin("events", "events.id", "memberships.eventId")
    .select([
      "events.id",
      "memberships.role",
      "memberships.id as membershipId",
      overTypes(sql`sold`).as("sold"),
      overTypes(sql`arrived`).as("arrived"),
      overTypes(sql`capacity`).as("capacity"),
      sql<number>`octet_length(days) + ${typeBytes} + ${waveBytes}`.as("detailBytes"),
    ])
    .where("memberships.userId", "=", userId)
    .where("memberships.status", "=", "active")
    .orderBy(sql`role <> 'owner'`)
    .orderBy("detailBytes")
    .execute();
}

/**
 * Anyone can put a user on a team, so the list's size must not be in others' hands. An event comes
 * whole unless it is huge or the list is full; the user's own fill it first, then the smallest.
 */
export async function listEvents(db: Db, userId: string, now: number): Promise<Event[]> {
  const summaries = await summarize(db, userId);
  let room = DETAIL_BYTES.list;
  const whole: string[] = [];
  for (const { id, detailBytes } of summaries) {
    if (detailBytes > Math.min(room, DETAIL_BYTES.event)) continue;
    room -= detailBytes;
    whole.push(id);
  }

  const stocks = await readStocks(db, whole);
  const byId = new Map(summaries.map(({ detailBytes, ...summary }) => [summary.id, summary]));
  const rows = await db
    .selectFrom("events")
    .selectAll()
    // Of two columns with one name, a row keeps the later.
    .select(sql<string>`case when ${isAmong("id", whole)} then days else '[]' end`.as("days"))
    .where(isAmong("id", [...byId.keys()]))
    .orderBy("startsAt")
    .orderBy("id")
    .execute();
  return rows.map((row) => ({
    ...toEvent(row, stocks.get(row.id) ?? [], "door", now),
    ...byId.get(row.id),
    abridged: !stocks.has(row.id),
  }));
}
