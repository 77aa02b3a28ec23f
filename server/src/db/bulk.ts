import { type Insertable, type RawBuilder, type SqlBool, sql, type Updateable } from "kysely";
import type { Db, Tables } from "./tables";

// Any number of rows travel as one JSON parameter, which avoids SQLite's limit on parameters and
// keeps the statement's text, and so its prepared form, the same. Values are text, whole numbers
// or null, and every row has the keys of the first, in the same order.

type Key = string | number;
type Condition = RawBuilder<SqlBool>;

/** `cells` are the SQL that reads each column from `table`. */
function asTable(rows: readonly unknown[][]): { table: RawBuilder<unknown>; cells: string[] } {
  const cells = (rows[0] ?? []).map((_, index) => {
    const sample = rows.find((row) => row[index] != null)?.[index];
    if (sample === undefined) return "null";
    const text = `bulk.value ->> ${index}`;
    return typeof sample === "number" ? `cast(${text} as bigint)` : `(${text})`;
  });
  // An object rather than an array, since `jsonb_each` then reads alike on both databases.
  return { table: sql`jsonb_each(${JSON.stringify({ ...rows })}) as bulk`, cells };
}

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
  const { table, cells } = asTable(
    rows.map((row: Record<string, unknown>) => columns.map((column) => row[column]))
  );
  const head = `insert into "${into}" ("${columns.join('","')}") select ${cells}`;
  // SQLite would take the "on" of a conflict clause for a join's without the "where".
  const insert = sql<Returned>`${sql.raw(head)} from ${table} where true ${sql.raw(ending)}`;
  return (await insert.execute(db)).rows;
}

export async function updateMany<T extends keyof Tables>(
  db: Db,
  target: T,
  changes: readonly Record<"where" | "set", Updateable<Tables[T]>>[]
): Promise<void> {
  const [first] = changes;
  if (!first) return;
  const { table, cells } = asTable(
    changes.map(({ where, set }) => [...Object.values(where), ...Object.values(set)])
  );
  const matches = Object.keys(first.where).map(
    (column) => `"${target}"."${column}" = ${cells.shift()}`
  );
  const settings = Object.keys(first.set).map((column) => `"${column}" = ${cells.shift()}`);
  const head = sql.raw(`update "${target}" set ${settings}`);
  await sql`${head} from ${table} where ${sql.raw(matches.join(" and "))}`.execute(db);
}

/** The end of a `select` that gives each of the values. */
function eachOf(values: readonly Key[]): RawBuilder<unknown> {
  const { table, cells } = asTable(values.map((value) => [value]));
  return sql`${sql.raw(cells.join())} from ${table}`;
}

/** `column in (values)` for any number of values, none included. */
export function isAmong(column: string, values: readonly Key[]): Condition {
  return values.length === 0 ? sql`false` : sql`${sql.ref(column)} in (select ${eachOf(values)})`;
}

/**
 * `isAmong` within one event, for an index that begins with the event. Given the event as a filter
 * of its own, PostgreSQL reads all its rows whenever its statistics take the event for a small one.
 */
export function isAmongInEvent(eventId: string, column: string, values: readonly Key[]): Condition {
  if (values.length === 0) return sql`false`;
  const columns = sql`(${sql.ref(column.replace(/\w+$/, "eventId"))}, ${sql.ref(column)})`;
  return sql`${columns} in (select cast(${eventId} as text), ${eachOf(values)})`;
}
