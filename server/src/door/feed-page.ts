import { type RawBuilder, sql } from "kysely";
import { bytesOf, jsonOf } from "../db/spellings";
import { prepared, rowCount } from "../db/prepared";
import type { Db, EventRow } from "../db/tables";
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

/** `feed`'s rows from `covered` on are sent with their admissions, so `checkIns` leaves them out. */
interface Stretch extends Pass {
  covered: Place;
}

interface Range extends Place {
  eventId: string;
  until: number;
  coveredVersion: number;
  coveredId: string;
  count: number;
}

type Table = Pass["table"];
type Query = RawBuilder<unknown>;

function entries(table: Table, range: Range): Query {
  const isUncovered = sql`("ticketVersion", "ticketId") < (${range.coveredVersion}, ${range.coveredId})`;
  return sql`from ${sql.table(table)} as entry
    where "eventId" = ${range.eventId}
      and (version, "ticketId") >= (${range.version}, ${range.id}) and version <= ${range.until}
      and ${table === "feed" ? sql`true` : isUncovered}
    order by version, "ticketId"`;
}

/** The items of a `TicketRow`. Given a join, PostgreSQL would read the whole other table. */
function wholeTicket(table: Table, amounts: Query): Query {
  const facts = sql`facts || ',' || ${amounts}`;
  return table === "feed"
    ? sql`${facts} || ',' || coalesce(
        (select admissions from "checkIns" where "ticketId" = entry."ticketId"), '[]')`
    : sql`(select ${facts} from feed where ("eventId", version, "ticketId")
        = (entry."eventId", entry."ticketVersion", entry."ticketId")) || ',' || admissions`;
}

function selectAsJson(itemsOf: (table: Table, db: Db) => Query) {
  return prepared(
    (db, range: Range, table) => sql<{ json: Buffer | null; count: number }>`
      select ${bytesOf(db, sql`string_agg(packed, ',')`)} as json, count(*) as count from (
        select '[' || ${itemsOf(table as Table, db)} || ']' as packed
        ${entries(table as Table, range)} limit ${rowCount(range.count)}
      ) as page`
  );
}

const selectWithAmounts = selectAsJson((table) => wholeTicket(table, sql`amounts`));
const selectWithoutAmounts = selectAsJson((table) => wholeTicket(table, sql`'null,null'`));
const selectCheckIns = selectAsJson(
  (_, db) => sql`${jsonOf(db, sql`"ticketId"`)} || ',' || admissions`
);

const selectNext = prepared(
  (_, range: Range, table) => sql<Place>`
    select version, "ticketId" as id ${entries(table as Table, range)}
    limit 1 offset ${range.count}`
);

function after(version: number): Place {
  return { version: version + 1, id: "" };
}

export function startPass(since: number, until: number): Pass {
  return { since, until, table: "feed", next: after(since) };
}

function stretchesOf(pass: Pass, covered = after(pass.since)): Stretch[] {
  // A pass from the very beginning has every ticket in `feed`.
  const hasCheckInsLeft = pass.table === "feed" && pass.since > 0;
  const checkIns: Stretch = { ...pass, table: "checkIns", next: after(pass.since), covered };
  return hasCheckInsLeft ? [{ ...pass, covered }, checkIns] : [{ ...pass, covered }];
}

/** The rest of the pass, and then one up to the present: a busy night must have a last page too. */
function stretchesFrom(pass: Pass, event: EventRow): Stretch[] {
  if (event.shownVersion <= pass.until) return stretchesOf(pass);
  const inThisPage = pass.table === "feed" ? pass.next : undefined;
  return [...stretchesOf(pass), ...stretchesOf(startPass(pass.until, event.version), inThisPage)];
}

export async function readPage(db: Db, event: EventRow, request: PageRequest): Promise<Page> {
  const { from, limit, withAmounts, allWhole } = request;
  const selectWhole = withAmounts ? selectWithAmounts : selectWithoutAmounts;
  const ticketRows: Buffer[] = [];
  const checkIns: Buffer[] = [];
  let count = limit;
  for (const { covered, ...pass } of stretchesFrom(from, event)) {
    const range = {
      ...pass.next,
      eventId: event.id,
      until: pass.until,
      coveredVersion: covered.version,
      coveredId: covered.id,
      count,
    };
    const isWhole = allWhole || pass.table === "feed";
    const [found] = await (isWhole ? selectWhole : selectCheckIns)(db, range, pass.table);
    if (found?.json) (isWhole ? ticketRows : checkIns).push(found.json);
    count -= found?.count ?? 0;
    const [next] = count === 0 ? await selectNext(db, range, pass.table) : [];
    if (next) return { ticketRows, checkIns, count: limit, rest: { ...pass, next } };
  }
  return { ticketRows, checkIns, count: limit - count, rest: null };
}
