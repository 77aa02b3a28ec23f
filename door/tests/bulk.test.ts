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
