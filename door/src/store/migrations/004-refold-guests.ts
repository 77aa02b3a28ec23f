import { phoneDigits, searchText } from "@event-organizer/core";
import type { Sql } from "../../ports";
import { runOverRows } from "../bulk";

const TICKETS_AT_ONCE = 5000;

type Stored = [
  key: number,
  name: string,
  email: string | null,
  phone: string | null,
  search: string,
  digits: string,
];

/** Computes again what a search looks through, since more spellings now fold together. */
export async function refoldGuests(sql: Sql): Promise<void> {
  for (let after: number | undefined = 0; after !== undefined;) {
    // As one text, since a phone hands each row of a result to JavaScript by itself.
    const [page]: { rows: string }[] = await sql.query(
      `SELECT json_group_array(json_array(key, data ->> 0, data ->> 1, data ->> 2, search, digits))
        AS rows
      FROM (SELECT * FROM tickets WHERE key > ? ORDER BY key LIMIT ${TICKETS_AT_ONCE})`,
      [after]
    );
    const stored: Stored[] = JSON.parse(page?.rows ?? "[]");
    const changes = stored.flatMap(([key, name, email, phone, search, digits]) => {
      const row = [key, searchText(name, email), phoneDigits(phone)];
      return row[1] === search && row[2] === digits ? [] : [row];
    });
    await runOverRows(
      sql,
      (table) =>
        `UPDATE tickets SET search = column2, digits = column3 FROM ${table} WHERE key = column1`,
      [],
      changes,
      (row) => row
    );
    after = stored.at(-1)?.[0];
  }
}
