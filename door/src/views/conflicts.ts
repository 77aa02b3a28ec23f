import { conflictsOf, judgePassages } from "@event-organizer/core";
import type { Engine } from "../engine";
import type { Sql } from "../ports";
import type { Transaction } from "../store/database";
import { ANSWERING_LIST } from "../store/lists";
import { findTickets, IN_JSON } from "../store/tickets";
import type { ConflictPage, OpenEvent, TicketConflicts } from "../types";
import { shownTicket } from "./answering";

/** It takes the event's id twice. */
const IN_CONFLICT = `states c
  LEFT JOIN seen_conflicts seen ON seen.event_id = ? AND seen.conflict = c.conflict
  WHERE c.list_id = ${ANSWERING_LIST} AND c.conflict IS NOT NULL`;
const NO_LIMIT = -1;

type Counts = Pick<OpenEvent, "conflicts" | "newConflicts">;

export async function countConflicts(sql: Sql, eventId: string): Promise<Counts> {
  const [counts] = await sql.query<Counts>(
    `SELECT count(*) AS conflicts, count(*) - count(seen.conflict) AS newConflicts
    FROM ${IN_CONFLICT}`,
    [eventId, eventId]
  );
  return counts as Counts;
}

export async function readConflicts(
  engine: Engine,
  sql: Sql,
  eventId: string,
  { kind, offset = 0, limit = NO_LIMIT }: ConflictPage
): Promise<TicketConflicts[]> {
  const event = engine.events.get(eventId);
  if (!event) return [];
  const page = await sql.query<{ key: number; isNew: 0 | 1 }>(
    `SELECT c.ticket AS key, seen.conflict IS NULL AS isNew
    FROM ${IN_CONFLICT} AND instr(c.conflict, ?)
    ORDER BY isNew DESC, c.conflict_at DESC, key LIMIT ? + 0 OFFSET ? + 0`,
    [eventId, eventId, kind ?? "", limit, offset]
  );
  const keys = JSON.stringify(page.map(({ key }) => key));
  const found = await findTickets(sql, eventId, `t.key ${IN_JSON}`, [keys]);
  const byKey = new Map(found.map((stored) => [stored.key, shownTicket(engine, stored)]));
  return page.flatMap(({ key, isNew }) => {
    const ticket = byKey.get(key);
    if (!ticket) return [];
    const conflicts = conflictsOf(ticket, judgePassages(ticket, event).passages);
    return { ticket, conflicts, isNew: isNew === 1 };
  });
}

export async function markConflictsSeen(tx: Transaction, eventId: string): Promise<void> {
  await tx.query(`INSERT OR IGNORE INTO seen_conflicts SELECT ?, c.conflict FROM ${IN_CONFLICT}`, [
    eventId,
    eventId,
    eventId,
  ]);
}
