import { type RawBuilder, sql } from "kysely";
import { bytesOf } from "../db/spellings";
import type { Db, EventRow } from "../db/tables";
import { endOf, type Position } from "./cursor";

/** A table that runs by version and then by id, and the column that holds each row's JSON. */
export interface Stream {
  table: "ticketList" | "entries";
  column: "forOrganizers" | "forDoorStaff" | "data";
}

export interface StreamPage {
  /** The rows' JSON between commas, which goes out without being parsed. */
  rows: Buffer;
  count: number;
  /** The version of the last row, or 0 without one. */
  latest: number;
  next: Position;
}

export const DOOR_LOG: Stream = { table: "entries", column: "data" };

export function ticketList(withAmounts: boolean): Stream {
  return { table: "ticketList", column: withAmounts ? "forOrganizers" : "forDoorStaff" };
}

function rowsFrom(
  { table }: Stream,
  eventId: string,
  [version, id]: Position
): RawBuilder<unknown> {
  return sql`from ${sql.table(table)}
    where "eventId" = ${eventId} and (version, id) >= (${version}, ${id})
      ${table === "entries" ? sql`and "isRefusal" = 0` : sql``}
    order by version, id`;
}

/** Call it inside a snapshot that `event` was read in. */
export async function readStream(
  db: Db,
  event: EventRow,
  stream: Stream,
  from: Position,
  limit: number
): Promise<StreamPage> {
  const rows = rowsFrom(stream, event.id, from);
  const page = await sql<{ json: Buffer | null; count: number; latest: number | null }>`
    select ${bytesOf(db, sql`string_agg(packed, ',')`)} as json, count(*) as count,
      max(version) as latest
    from (select version, ${sql.ref(stream.column)} as packed ${rows} limit ${limit}) as page
  `.execute(db);
  const { json, count = 0, latest } = page.rows[0] ?? {};
  const selectNext = sql<{ version: number; id: string }>`
    select version, id ${rows} limit 1 offset ${limit}`;
  const [next] = count < limit ? [] : (await selectNext.execute(db)).rows;
  return {
    rows: json ?? Buffer.alloc(0),
    count,
    latest: latest ?? 0,
    next: next ? [next.version, next.id] : endOf(event),
  };
}

export function parseRows<Row>({ rows }: StreamPage): Row[] {
  return JSON.parse(`[${rows}]`) as Row[];
}
