import type { Engine } from "../engine";
import { PRIORITY, type Transaction } from "./database";
import type { Events } from "./events";
import { saveStates } from "./states";
import { findTickets } from "./tickets";

const SLICE_ROWS = 1000;

/** Settles the next tickets of a list whose event's rules have changed. False when there are none. */
async function settleSome(tx: Transaction, events: Events): Promise<boolean> {
  const [list] = await tx.query<{ id: number; eventId: string; settledTo: number }>(
    `SELECT id, event_id AS eventId, settled_to AS settledTo FROM lists
    WHERE settled_to NOT NULL AND state <> 'dropped' LIMIT 1`
  );
  const event = list && events.get(list.eventId);
  if (!event) return false;
  const next = `SELECT ticket FROM states WHERE ticket > ? AND +list_id = ?
    ORDER BY ticket LIMIT ${SLICE_ROWS}`;
  const tickets = await findTickets(tx, event.id, `t.key IN (${next}) ORDER BY t.key`, [
    list.settledTo,
    list.id,
  ]);
  await saveStates(tx, event, tickets);
  const settledTo = tickets[SLICE_ROWS - 1]?.key ?? null;
  await tx.query("UPDATE lists SET settled_to = ? WHERE id = ?", [settledTo, list.id]);
  return true;
}

/** Deletes some of a dropped list, and of its log if the event went with it. False when none is left. */
async function sweepSome(tx: Transaction, events: Events): Promise<boolean> {
  const [list] = await tx.query<{ id: number; eventId: string }>(
    "SELECT id, event_id AS eventId FROM lists WHERE state = 'dropped' LIMIT 1"
  );
  if (!list) return false;
  const deletedAny = async (
    table: string,
    rows: string,
    value: string | number
  ): Promise<boolean> => {
    const keys = `SELECT key FROM ${table} ${rows} LIMIT ${SLICE_ROWS}`;
    return (
      (await tx.query(`DELETE FROM ${table} WHERE key IN (${keys}) RETURNING 1`, [value])).length >
      0
    );
  };
  if (await deletedAny("tickets", "INDEXED BY tickets_by_code WHERE list_id = ?", list.id))
    return true;
  const heard = "WHERE event_id = ? AND origin = 'heard'";
  if (!events.get(list.eventId) && (await deletedAny("entries", heard, list.eventId))) return true;
  for (const table of ["parts", "counters", "provisional_tickets"]) {
    await tx.query(`DELETE FROM ${table} WHERE list_id = ?`, [list.id]);
  }
  await tx.query("DELETE FROM lists WHERE id = ?", [list.id]);
  return true;
}

/** Does what a change of events left to do, in slices, so that no verdict waits long behind it. */
export async function tidyUp({ database, events, announce }: Engine): Promise<void> {
  const repeat = async (step: typeof sweepSome): Promise<boolean> => {
    let slices = 0;
    while (await database.write(PRIORITY.cleanup, (tx) => step(tx, events))) slices++;
    return slices > 0;
  };
  if (await repeat(settleSome)) announce("records");
  await repeat(sweepSome);
}
