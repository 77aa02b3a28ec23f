import type { Sql, SqlValue } from "../ports";

const MOST_ROWS = 512;

/**
 * Runs a statement over many rows, which it reads as a table with `column1`, `column2` and so on.
 * Binding them takes half the time of having SQLite parse them from JSON. `params` are for
 * placeholders that come before the table.
 */
export async function runOverRows<Item>(
  sql: Sql,
  statement: (table: string) => string,
  params: SqlValue[],
  items: readonly Item[],
  toRow: (item: Item) => SqlValue[]
): Promise<void> {
  for (let from = 0; from < items.length; from += MOST_ROWS) {
    // Rows are made only now, so that the garbage collector never has a whole page's to keep.
    const rows = items.slice(from, from + MOST_ROWS).map(toRow);
    // Blank rows fill up to a power of two, so that few statements have to stay prepared.
    const length = 2 ** Math.ceil(Math.log2(rows.length));
    const blank = (rows[0] ?? []).map(() => null);
    const bound = [...params];
    for (let index = 0; index < length; index++) bound.push(...(rows[index] ?? blank));
    const placeholders = `(${blank.map(() => "?")})`;
    const values = placeholders + `,${placeholders}`.repeat(length - 1);
    await sql.query(statement(`(SELECT * FROM (VALUES ${values}) WHERE column1 NOT NULL)`), bound);
  }
}
