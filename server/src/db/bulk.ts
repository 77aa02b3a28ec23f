import { type Insertable, type RawBuilder, type SqlBool, sql, type Updateable } from "kysely";
import type { Db, Tables } from "./tables";

// Any number of rows travel as one JSON parameter, which avoids SQLite's limit on parameters and
// keeps the statement's text, and so its prepared form, the same. Values are text, whole numbers
// or null, and every row has the keys of the first.

type Row = Record<string, unknown>;

/** An object rather than an array, since `jsonb_each` then reads alike on both databases. */
function jsonTable(rows: readonly unknown[][]): RawBuilder<unknown> {
  return sql`jsonb_each(${JSON.stringify({ ...rows })}) as bulk`;
}

function unpack(rows: readonly Row[]): { table: RawBuilder<unknown>; cells: Map<string, string> } {
  const columns = Object.keys(rows[0] ?? {});
  const cell = (column: string, index: number): string => {
    const sample = rows.find((row) => row[column] != null)?.[column];
    if (sample === undefined) return "null";
    const text = `bulk.value ->> ${index}`;
    return typeof sample === "number" ? `cast(${text} as bigint)` : `(${text})`;
  };
  return {
    table: jsonTable(rows.map((row) => columns.map((column) => row[column]))),
    cells: new Map(columns.map((column, index) => [`"${column}"`, cell(column, index)])),
  };
}

export async function insertMany<T extends keyof Tables>(
  db: Db,
  into: T,
  rows: readonly Insertable<Tables[T]>[],
  onConflict: RawBuilder<unknown> = sql``
): Promise<void> {
  if (rows.length === 0) return;
  const { table, cells } = unpack(rows);
  const head = `insert into "${into}" (${[...cells.keys()]}) select ${[...cells.values()]}`;
  // SQLite would take the "on" of a conflict clause for a join's without the "where".
  await sql`${sql.raw(head)} from ${table} where true ${onConflict}`.execute(db);
}

/** Finds each row by its `keys` and sets its other columns. */
export async function updateMany<T extends keyof Tables>(
  db: Db,
  target: T,
  keys: readonly (keyof Tables[T] & string)[],
  rows: readonly Updateable<Tables[T]>[]
): Promise<void> {
  if (rows.length === 0) return;
  const { table, cells } = unpack(rows);
  const matches: string[] = [];
  const changes: string[] = [];
  for (const [column, cell] of cells) {
    if (keys.some((key) => column === `"${key}"`)) matches.push(`"${target}".${column} = ${cell}`);
    else changes.push(`${column} = ${cell}`);
  }
  const head = sql.raw(`update "${target}" set ${changes}`);
  await sql`${head} from ${table} where ${sql.raw(matches.join(" and "))}`.execute(db);
}

function matchesAny(rows: readonly Row[]): RawBuilder<SqlBool> {
  const [first] = rows;
  if (!first) return sql`false`;
  const columns = sql.join(Object.keys(first).map((column) => sql.ref(column)));
  // PostgreSQL plans for a hundred rows from any function, which misleads it when there is one.
  if (rows.length === 1) return sql`(${columns}) = (${sql.join(Object.values(first))})`;
  const { table, cells } = unpack(rows);
  return sql`(${columns}) in (select ${sql.raw([...cells.values()].join())} from ${table})`;
}

/** `column in (values)` for any number of values, none included. */
export function isAmong(column: string, values: readonly (string | number)[]): RawBuilder<SqlBool> {
  return matchesAny(values.map((value) => ({ [column]: value })));
}

/**
 * `isAmong` within one event, for an index that begins with the event. Given the event as a filter
 * of its own, PostgreSQL reads all its rows whenever its statistics take the event for a small one.
 */
export function isAmongInEvent(
  eventId: string,
  column: string,
  values: readonly (string | number)[]
): RawBuilder<SqlBool> {
  const eventColumn = column.replace(/\w+$/, "eventId");
  return matchesAny(values.map((value) => ({ [eventColumn]: eventId, [column]: value })));
}
