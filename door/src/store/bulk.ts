import type { Sql, SqlValue } from "../ports";

/** An array is stored as its JSON. */
export type Cell = SqlValue | unknown[];

/** Batches start small, so that SQLite starts soon, and grow, so that it seldom waits for one. */
const FIRST_ROWS = 256;
const MOST_ROWS = { bound: 512, json: 2048 };

interface Table {
  text: string;
  params: SqlValue[];
}

/** In Node this takes half the time of having SQLite parse the rows from JSON. */
function boundTable(rows: Cell[][]): Table {
  // Blank rows fill up to a power of two, so that few statements have to stay prepared.
  const length = 2 ** Math.ceil(Math.log2(rows.length));
  const blank = (rows[0] ?? []).map(() => null);
  const params: SqlValue[] = [];
  for (let index = 0; index < length; index++) {
    for (const cell of rows[index] ?? blank) {
      params.push(Array.isArray(cell) ? JSON.stringify(cell) : cell);
    }
  }
  const placeholders = `(${blank.map(() => "?")})`;
  const values = placeholders + `,${placeholders}`.repeat(length - 1);
  return { text: `(SELECT * FROM (VALUES ${values}) WHERE column1 NOT NULL)`, params };
}

function jsonTable(rows: Cell[][]): Table {
  const columns = (rows[0] ?? []).map((_, index) => `value ->> ${index} AS column${index + 1}`);
  return {
    // The offset keeps the inner query apart. Merged, it would parse the row anew for each column.
    text: `(SELECT ${columns} FROM (SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0))`,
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
  toRow: (item: Item) => Cell[]
): Promise<void> {
  const toTable = sql.bindsSlowly ? jsonTable : boundTable;
  const most = sql.bindsSlowly ? MOST_ROWS.json : MOST_ROWS.bound;
  let running: Promise<unknown> | undefined;
  for (let from = 0; from < items.length;) {
    // As many again as have been stored.
    const batch = items.slice(from, from + Math.min(from || FIRST_ROWS, most));
    from += batch.length;
    // Rows are made while SQLite's thread stores the last ones. Nor does the garbage collector
    // ever have a whole page's to keep.
    let table: Table;
    try {
      table = toTable(batch.map(toRow));
    } finally {
      await running;
    }
    running = sql.query(statement(table.text), [...params, ...table.params]);
  }
  await running;
}
