import type { FeedPage } from "@event-organizer/core";
import type { Sql } from "../ports";
import type { Transaction } from "./database";

export interface List {
  id: number;
  state: "loading" | "live";
  cursor: string;
  /** When both streams were last read to their end. */
  caughtUpAt: string | null;
  /** The server's count of tickets, and this list's. */
  expected: number;
  total: number;
  /** Names the reading of the log that the cursor continues: the list with which that began. */
  logId: number;
}

/** The list that screens read for an event: the live one, else the part that has come so far. */
export const ANSWERING_LIST =
  "(SELECT min(id) FROM lists WHERE event_id = ? AND state <> 'dropped')";

/** The live list first. Pages go into the last. */
export function listsOf(sql: Sql, eventId: string): Promise<List[]> {
  return sql.query<List>(
    `SELECT id, state, cursor, caught_up_at AS caughtUpAt, expected, ifnull(log_id, id) AS logId,
      (SELECT ifnull(sum(count), 0) FROM counters
        WHERE list_id = lists.id AND day = '' AND name = 'total') AS total
    FROM lists WHERE event_id = ? AND state <> 'dropped' ORDER BY id`,
    [eventId]
  );
}

export async function newestList(sql: Sql, eventId: string): Promise<List | undefined> {
  return (await listsOf(sql, eventId)).at(-1);
}

export async function dropLists(
  tx: Transaction,
  eventId: string,
  ...states: List["state"][]
): Promise<void> {
  await tx.query(
    `UPDATE lists SET state = 'dropped'
    WHERE event_id = ? AND state IN (SELECT value FROM json_each(?))`,
    [eventId, JSON.stringify(states)]
  );
}

/** The live list goes on answering until this one is complete. Without `logId` the log starts anew. */
export async function startList(
  tx: Transaction,
  eventId: string,
  logId: number | null
): Promise<List> {
  await dropLists(tx, eventId, "loading");
  await tx.query("INSERT INTO lists (event_id, state, log_id) VALUES (?, 'loading', ?)", [
    eventId,
    logId,
  ]);
  return (await newestList(tx, eventId)) as List;
}

/** Moves the cursor past a stored page. The last page of a new list puts it in service. */
export async function advanceList(
  tx: Transaction,
  eventId: string,
  list: List,
  { more, cursor, total, serverTime }: FeedPage
): Promise<void> {
  if (!more && list.state === "loading") await dropLists(tx, eventId, "live");
  await tx.query(
    "UPDATE lists SET state = ?, cursor = ?, expected = ?, caught_up_at = ? WHERE id = ?",
    [more ? list.state : "live", cursor, total, more ? list.caughtUpAt : serverTime, list.id]
  );
}
