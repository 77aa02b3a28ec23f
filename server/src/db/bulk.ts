import {
  type Compilable,
  type Insertable,
  type RawBuilder,
  type SqlBool,
  sql,
  type Updateable,
} from "kysely";
import { prepared } from "./prepared";
import type { Db, Tables } from "./tables";

// Any number of rows travel as one JSON parameter, which avoids SQLite's limit on parameters and
// keeps the statement's text, and so its prepared form, the same. Values are text, whole numbers
// or null, and every row has the keys of the first, in the same order.

type Key = string | number;
type Condition = RawBuilder<SqlBool>;

const ROWS = "<rows>";

/** `cells` are the SQL that reads each column from the table of `json`. */
function pack(rows: readonly unknown[][]): { json: string; cells: string[] } {
  const cells = (rows[0] ?? []).map((_, index) => {
    const sample = rows.find((row) => row[index] != null)?.[index];
    if (sample === undefined) return "null";
    const text = `bulk.value ->> ${index}`;
    return typeof sample === "number" ? `cast(${text} as bigint)` : `(${text})`;
  });
  // An object rather than an array, since `jsonb_each` then reads alike on both databases.
  return { json: JSON.stringify({ ...rows }), cells };
}

/** The text, with the table of `json` in the place of `ROWS`. */
function overRows<T>(text: string, json: string): RawBuilder<T> {
  const [head = "", tail = ""] = text.split(ROWS);
  return sql`${sql.raw(head)}jsonb_each(${json}) as bulk${sql.raw(tail)}`;
}

const runOverRows = prepared((_, { json }: { json: string }, text) => overRows(text, json));

/** A scan mostly comes alone, and is then quicker to bind than to send as JSON. */
const insertOne = prepared((_, row: Record<string, unknown>, parts) => {
  const [head, columns, ending] = JSON.parse(parts) as [string, string[], string];
  const values = columns.map((column) => row[column]);
  return sql`${sql.raw(head)} values (${sql.join(values)}) ${sql.raw(ending)}`;
});

/** `ending` may be a conflict clause, and a `returning` one whose rows are of type `Returned`. */
export async function insertMany<T extends keyof Tables, Returned = never>(
  db: Db,
  into: T,
  rows: readonly Insertable<Tables[T]>[],
  ending = ""
): Promise<Returned[]> {
  const [first] = rows;
  if (!first) return [];
  const columns = Object.keys(first);
  const head = `insert into "${into}" ("${columns.join('","')}")`;
  if (rows.length === 1)
    return (await insertOne(db, first, JSON.stringify([head, columns, ending]))) as Returned[];
  const { json, cells } = pack(
    rows.map((row: Record<string, unknown>) => columns.map((column) => row[column]))
  );
  // SQLite would take the "on" of a conflict clause for a join's without the "where".
  const text = `${head} select ${cells} from ${ROWS} where true ${ending}`;
  return (await runOverRows(db, { json }, text)) as Returned[];
}

export async function updateMany<T extends keyof Tables>(
  db: Db,
  target: T,
  changes: readonly Record<"where" | "set", Updateable<Tables[T]>>[]
): Promise<void> {
  const [first] = changes;
  if (!first) return;
  const { json, cells } = pack(
    changes.map(({ where, set }) => [...Object.values(where), ...Object.values(set)])
  );
  const matches = Object.keys(first.where).map(
    (column) => `"${target}"."${column}" = ${cells.shift()}`
  );
  const settings = Object.keys(first.set).map((column) => `"${column}" = ${cells.shift()}`);
  const text = `update "${target}" set ${settings} from ${ROWS} where ${matches.join(" and ")}`;
  await runOverRows(db, { json }, text);
}

function refs(columns: string[]): RawBuilder<unknown> {
  return sql`(${sql.join(columns.map((column) => sql.ref(column)))})`;
}

/** PostgreSQL plans for a hundred rows from any function, which misleads it when there is one. */
function matchesOne(columns: string[], row: Key[]): Condition {
  return sql`${refs(columns)} = (${sql.join(row)})`;
}

/** `lead` is the value that all rows have in the first column, if they share one. */
function matchesMany(columns: string[], json: string, cells: string, lead?: string): Condition {
  const shared = lead === undefined ? sql`` : sql`cast(${lead} as text),`;
  return sql`${refs(columns)} in (select ${shared} ${overRows(`${cells} from ${ROWS}`, json)})`;
}

function matchesAny(columns: string[], values: readonly Key[], lead?: string): Condition {
  const [value] = values;
  if (value === undefined) return sql`false`;
  if (values.length === 1) return matchesOne(columns, lead === undefined ? [value] : [lead, value]);
  const { json, cells } = pack(values.map((each) => [each]));
  return matchesMany(columns, json, cells.join(), lead);
}

/** `column in (values)` for any number of values, none included. */
export function isAmong(column: string, values: readonly Key[]): Condition {
  return matchesAny([column], values);
}

function withEvent(column: string): string[] {
  return [column.replace(/\w+$/, "eventId"), column];
}

/**
 * `isAmong` within one event, for an index that begins with the event. Given the event as a filter
 * of its own, PostgreSQL reads all its rows whenever its statistics take the event for a small one.
 */
export function isAmongInEvent(eventId: string, column: string, values: readonly Key[]): Condition {
  return matchesAny(withEvent(column), values, eventId);
}

/** A `prepared` query around `isAmongInEvent`. */
export function lookupInEvent<Row>(
  column: string,
  build: (db: Db, isWanted: Condition) => Compilable<Row>
): (db: Db, eventId: string, values: readonly Key[]) => Promise<Row[]> {
  const columns = withEvent(column);
  const one = prepared((db, { eventId, value }: { eventId: string; value: Key }) =>
    build(db, matchesOne(columns, [eventId, value]))
  );
  const many = prepared((db, { eventId, json }: { eventId: string; json: string }, cells) =>
    build(db, matchesMany(columns, json, cells, eventId))
  );
  return async (db, eventId, values) => {
    const [value] = values;
    if (value === undefined) return [];
    if (values.length === 1) return one(db, { eventId, value });
    const { json, cells } = pack(values.map((each) => [each]));
    return many(db, { eventId, json }, cells.join());
  };
}
