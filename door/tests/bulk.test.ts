import Sqlite from "better-sqlite3";
import { expect, test } from "vitest";
import { nodeSql } from "../src/node";
import { runOverRows } from "../src/store/bulk";

test.each([false, true])(
  "many rows arrive whole and in order (bindsSlowly: %s)",
  async (bindsSlowly) => {
    const sql = { ...nodeSql(new Sqlite(":memory:")), bindsSlowly };
    await sql.exec("CREATE TABLE kept (list, key, text)");
    const texts = ['["Özge", "\\"]', "佐藤 🎟", "007", "", null];
    const rows = Array.from({ length: 1100 }, (_, key) => ({
      list: "a",
      key,
      text: texts[key % 5],
    }));
    await runOverRows(
      sql,
      (table) => `INSERT INTO kept SELECT ?, * FROM ${table}`,
      ["a"],
      rows,
      ({ key, text }) => [key, text]
    );
    expect(await sql.query("SELECT * FROM kept")).toEqual(rows);
  }
);

test.each([false, true])(
  "an array is stored as its JSON (bindsSlowly: %s)",
  async (bindsSlowly) => {
    const sql = { ...nodeSql(new Sqlite(":memory:")), bindsSlowly };
    await sql.exec("CREATE TABLE kept (key, data)");
    const data = ['"Öz\\ge"\n\0', "🎟 \ud83c", "007", 99_999_999_999, null, { kinds: [true] }];
    await runOverRows(
      sql,
      (table) => `INSERT INTO kept SELECT * FROM ${table}`,
      [],
      [data],
      (cell) => [1, cell]
    );
    expect(await sql.query("SELECT data FROM kept")).toEqual([{ data: JSON.stringify(data) }]);
  }
);
