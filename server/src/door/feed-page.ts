import { type RawBuilder, sql } from "kysely";
import { bytesOf, jsonOf } from "../db/spellings";
import { prepared, rowCount } from "../db/prepared";
import type { Db, EventRow } from "../db/tables";
import { ADMISSIONS } from "../store/ticket-view";
import type { Pass, Place } from "./history";

export interface PageRequest {
  from: Pass;
  limit: number;
  withAmounts: boolean;
  /** Otherwise a ticket of which only the admissions changed comes as a `CheckIn`. */
  allWhole: boolean;
}

/** Each buffer is JSON values between commas. */
export interface Page {
  ticketRows: Buffer[];
  checkIns: Buffer[];
  count: number;
  /** Null when nothing follows. */
  rest: Pass | null;
}

type Range = Place & Pick<Pass, "since" | "until"> & { eventId: string; count: number };
type Query = RawBuilder<unknown>;

const JOIN_THE_OTHER: Record<Pass["table"], Query> = {
  feed: sql`left join "checkIns" on "checkIns"."ticketId" = entry."ticketId"`,
  checkIns: sql`left join feed on (feed."eventId", feed.version, feed."ticketId")
    = (entry."eventId", entry."ticketVersion", entry."ticketId")`,
};

/** A ticket that `feed` has in the same pass brings its admissions along. */
function entries(table: Pass["table"], range: Range, join: Query = sql``): Query {
  return sql`from ${sql.table(table)} as entry ${join}
    where entry."eventId" = ${range.eventId}
      and (entry.version, entry."ticketId") >= (${range.version}, ${range.id})
      and entry.version <= ${range.until}
      and ${table === "feed" ? sql`true` : sql`entry."ticketVersion" <= ${range.since}`}
    order by entry.version, entry."ticketId"`;
}

function selectJoined(items: (db: Db) => Query, isWhole: boolean) {
  return prepared((db, range: Range, variant) => {
    const table = variant as Pass["table"];
    const from = entries(table, range, isWhole ? JOIN_THE_OTHER[table] : undefined);
    return sql<{ json: Buffer | null; count: number }>`
      select ${bytesOf(db, sql`string_agg(packed, ',')`)} as json, count(*) as count from (
        select '[' || ${items(db)} || ']' as packed ${from} limit ${rowCount(range.count)}
      ) as page`;
  });
}

const selectWithAmounts = selectJoined(
  () => sql`facts || ',' || amounts || ',' || ${ADMISSIONS}`,
  true
);
const selectWithoutAmounts = selectJoined(() => sql`facts || ',null,null,' || ${ADMISSIONS}`, true);
const selectCheckIns = selectJoined(
  (db) => sql`${jsonOf(db, sql`"ticketId"`)} || ',' || admissions`,
  false
);

const selectNext = prepared(
  (_, range: Range, table) => sql<Place>`
    select version, "ticketId" as id ${entries(table as Pass["table"], range)}
    limit 1 offset ${range.count}`
);

export function startPass(since: number, until: number, table: Pass["table"] = "feed"): Pass {
  return { since, until, table, next: { version: since + 1, id: "" } };
}

export async function readPage(db: Db, event: EventRow, request: PageRequest): Promise<Page> {
  const { from, limit, withAmounts, allWhole } = request;
  const { since, until } = from;
  const goesOn = from.table === "feed" && since > 0;
  const ticketRows: Buffer[] = [];
  const checkIns: Buffer[] = [];
  let count = limit;
  for (const pass of goesOn ? [from, startPass(since, until, "checkIns")] : [from]) {
    const range = { ...pass.next, since, until, eventId: event.id, count };
    const isWhole = allWhole || pass.table === "feed";
    const selectWhole = withAmounts ? selectWithAmounts : selectWithoutAmounts;
    const [found] = await (isWhole ? selectWhole : selectCheckIns)(db, range, pass.table);
    if (found?.json) (isWhole ? ticketRows : checkIns).push(found.json);
    count -= found?.count ?? 0;
    const [next] = count === 0 ? await selectNext(db, range, pass.table) : [];
    if (next) return { ticketRows, checkIns, count: limit, rest: { ...pass, next } };
  }
  const rest = event.shownVersion > until ? startPass(until, event.version) : null;
  return { ticketRows, checkIns, count: limit - count, rest };
}
