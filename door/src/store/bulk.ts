import type { Sql, SqlValue } from "../ports";

const MOST_ROWS = 512;

/**
 * Runs a statement over many rows, which it reads as a table with `column1`, `column2` and so on.
 * Binding them takes half the time of having SQLite parse them from JSON. `params` are for
 * placeholders that come before the table.
 */
export async function overRows(
  sql: Sql,
  statement: (table: string) => string,
  params: SqlValue[],
  rows: readonly SqlValue[][]
): Promise<void> {
  const blank = (rows[0] ?? []).map(() => null);
  const placeholders = `(${blank.map(() => "?")})`;
  for (let from = 0; from < rows.length; from += MOST_ROWS) {
    // Blank rows fill up to a power of two, so that few statements have to stay prepared.
    const length = Math.min(MOST_ROWS, 2 ** Math.ceil(Math.log2(rows.length - from)));
    const bound = [...params];
    for (let index = from; index < from + length; index++) bound.push(...(rows[index] ?? blank));
    const values = placeholders + `,${placeholders}`.repeat(length - 1);
    await sql.query(statement(`(SELECT * FROM (VALUES ${values}) WHERE column1 NOT NULL)`), bound);
  }
}
