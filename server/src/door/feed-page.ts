import { may, type Role } from "@event-organizer/core";
import { type RawBuilder, sql } from "kysely";
import { bytesOf } from "../db/bytes";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import type { Cursor } from "./history";

type Range = Cursor["after"] & { eventId: string; count: number };

function selectAfter(db: Db, { eventId, version, id }: Range) {
  return db
    .selectFrom("feed")
    .where("eventId", "=", eventId)
    .where(sql<boolean>`(version, "ticketId") > (${version}, ${id})`)
    .orderBy("version")
    .orderBy("ticketId");
}

function joinRows(amounts: RawBuilder<string>) {
  const packed = sql`'[' || facts || ',' || ${amounts} || ',' || admissions || ']'`.as("packed");
  return prepared((db, range: Range) =>
    db
      .selectFrom(selectAfter(db, range).select(packed).limit(range.count).as("page"))
      .select([
        bytesOf(db, sql`string_agg(packed, ',')`).as("rows"),
        sql<number>`count(*)`.as("count"),
      ])
  );
}

const joinWithAmounts = joinRows(sql`amounts`);
const joinWithoutAmounts = joinRows(sql`'null,null'`);

const skipAndTakeTwo = prepared((db, range: Range) =>
  selectAfter(db, range).select(["version", "ticketId as id"]).offset(range.count).limit(2)
);

/** `rows` is `TicketRow`s as JSON, between commas. `last` is the page's end, or null when nothing follows. */
export async function readRows(
  db: Db,
  role: Role,
  range: Range
): Promise<{ rows: Buffer; last: Cursor["after"] | null }> {
  const [page] = await (may(role, "seeFigures") ? joinWithAmounts : joinWithoutAmounts)(db, range);
  const isFull = page?.count === range.count;
  const [last, next] = isFull ? await skipAndTakeTwo(db, { ...range, count: range.count - 1 }) : [];
  return { rows: page?.rows ?? Buffer.alloc(0), last: last && next ? last : null };
}
