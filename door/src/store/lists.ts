import type { Role, RowFeed } from "@event-organizer/core";
import type { Sql } from "../ports";
import { type Database, PRIORITY, type Transaction } from "./database";

export interface List {
  id: number;
  state: "loading" | "live";
  /** The role that its rows were made for. Null, like the cursor, until the first page. */
  role: Role | null;
  cursor: string | null;
  caughtUpAt: string | null;
  /** The server's count of tickets, and this list's. */
  expected: number;
  total: number;
  sold: number;
  arrived: number;
}

const COLUMNS =
  "id, state, role, cursor, caught_up_at AS caughtUpAt, expected, total, sold, arrived";
const SWEEP_ROWS = 1000;

/** The list that answers for an event: the live one, else the part that has come so far. */
export const ANSWERING_LIST =
  "(SELECT min(id) FROM lists WHERE event_id = ? AND state <> 'dropped')";

/** The live list first. Pages go into the last. */
export function listsOf(sql: Sql, eventId: string): Promise<List[]> {
  return sql.query<List>(
    `SELECT ${COLUMNS} FROM lists WHERE event_id = ? AND state <> 'dropped' ORDER BY id`,
    [eventId]
  );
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

/** The live list goes on answering until this one is complete. */
export async function startFreshList(tx: Transaction, eventId: string): Promise<List> {
  await dropLists(tx, eventId, "loading");
  const [list] = await tx.query<List>(
    `INSERT INTO lists (event_id, state) VALUES (?, 'loading') RETURNING ${COLUMNS}`,
    [eventId]
  );
  return list as List;
}

/** Moves the cursor past a stored page. The last page of a fresh list puts it in service. */
export async function advanceList(tx: Transaction, list: List, page: RowFeed): Promise<List> {
  const caughtUp = !page.more;
  if (caughtUp && list.state === "loading") await dropLists(tx, page.event.id, "live");
  const [advanced] = await tx.query<List>(
    `UPDATE lists SET state = ?, role = ?, cursor = ?, expected = ?, caught_up_at = ?
    WHERE id = ? RETURNING ${COLUMNS}`,
    [
      caughtUp ? "live" : list.state,
      page.event.role,
      page.cursor,
      page.total,
      caughtUp ? page.serverTime : list.caughtUpAt,
      list.id,
    ]
  );
  return advanced as List;
}

/** Deletes dropped lists a few rows at a time, so that no verdict waits long behind it. */
export async function sweepDroppedLists(database: Database): Promise<void> {
  const sweepSome = async (tx: Transaction): Promise<boolean> => {
    const [list] = await tx.query<{ id: number }>("SELECT id FROM lists WHERE state = 'dropped'");
    if (!list) return false;
    const deleted = await tx.query(
      `DELETE FROM tickets WHERE key IN (
        SELECT key FROM tickets INDEXED BY tickets_by_id WHERE list_id = ? LIMIT ${SWEEP_ROWS}
      ) RETURNING 1`,
      [list.id]
    );
    if (deleted.length < SWEEP_ROWS) {
      await tx.query("DELETE FROM parts WHERE list_id = ?", [list.id]);
      await tx.query("DELETE FROM lists WHERE id = ?", [list.id]);
    }
    return true;
  };
  while (await database.write(PRIORITY.cleanup, sweepSome));
}
