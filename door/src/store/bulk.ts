import type { Sql, SqlValue } from "../ports";

const MOST_ROWS = 512;

interface Table {
  text: string;
  params: SqlValue[];
}

/** In Node this takes half the time of having SQLite parse the rows from JSON. */
function boundTable(rows: SqlValue[][]): Table {
  // Blank rows fill up to a power of two, so that few statements have to stay prepared.
  const length = 2 ** Math.ceil(Math.log2(rows.length));
  const blank = (rows[0] ?? []).map(() => null);
  const params: SqlValue[] = [];
  for (let index = 0; index < length; index++) params.push(...(rows[index] ?? blank));
  const placeholders = `(${blank.map(() => "?")})`;
  const values = placeholders + `,${placeholders}`.repeat(length - 1);
  return { text: `(SELECT * FROM (VALUES ${values}) WHERE column1 NOT NULL)`, params };
}

function jsonTable(rows: SqlValue[][]): Table {
  const columns = (rows[0] ?? []).map((_, index) => `value ->> ${index} AS column${index + 1}`);
  return {
    // The offset keeps the inner query apart. Merged, it would write out the row anew for each column.
    text: `(SELECT ${columns} FROM (SELECT value FROM json_each(?) LIMIT -1 OFFSET 0))`,
    params: [JSON.stringify(rows)],
  };
}

/**
 * Runs a statement over many rows, which it reads as a table with `column1`, `column2` and so on.
 * `params` are for placeholders that come before the table.
 */
export async function runOverRows<Item>(
  sql: Sql,
  statement: (table: string) => string,
  params: SqlValue[],
  items: readonly Item[],
  toRow: (item: Item) => SqlValue[]
): Promise<void> {
  const toTable = sql.bindsSlowly ? jsonTable : boundTable;
  let running: Promise<unknown> | undefined;
  for (let from = 0; from < items.length; from += MOST_ROWS) {
    // Rows are made while SQLite's thread stores the last ones. Nor does the garbage collector
    // ever have a whole page's to keep.
    let table: Table;
    try {
      table = toTable(items.slice(from, from + MOST_ROWS).map(toRow));
    } finally {
      await running;
    }
    running = sql.query(statement(table.text), [...params, ...table.params]);
  }
  await running;
}
