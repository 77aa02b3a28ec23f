import { conflictsOf } from "@event-organizer/core";
import { copyOf, type Engine } from "../engine";
import type { Sql } from "../ports";
import type { Transaction } from "../store/database";
import { ANSWERING_LIST } from "../store/lists";
import { selectTickets } from "../store/tickets";
import type { OpenEvent, TicketConflicts } from "../types";
import { forRole } from "./for-role";

const IN_CONFLICT = `c.list_id = ${ANSWERING_LIST} AND c.conflict IS NOT NULL`;

type Counts = Pick<OpenEvent, "conflicts" | "newConflicts">;

export async function countConflicts(sql: Sql, eventId: string): Promise<Counts> {
  const [counts] = await sql.query<Counts>(
    `SELECT count(*) AS conflicts, count(*) - count(seen.conflict) AS newConflicts
    FROM states c
    LEFT JOIN seen_conflicts seen ON seen.event_id = ? AND seen.conflict = c.conflict
    WHERE ${IN_CONFLICT}`,
    [eventId, eventId]
  );
  return counts as Counts;
}

function latest({ conflicts }: TicketConflicts): number {
  return Math.max(...conflicts.map(({ admission }) => Date.parse(admission.scannedAt)));
}

export async function readConflicts(
  engine: Engine,
  sql: Sql,
  eventId: string
): Promise<TicketConflicts[]> {
  const seenRows = await sql.query<{ conflict: string | null }>(
    "SELECT conflict FROM seen_conflicts WHERE event_id = ?",
    [eventId]
  );
  const seen = new Set(seenRows.map(({ conflict }) => conflict));
  const where = `t.key IN (SELECT ticket FROM states c WHERE ${IN_CONFLICT})`;
  const stored = await selectTickets(sql, copyOf(engine, eventId), where, [eventId]);
  return stored
    .map(({ ticket, conflict }) => ({
      ticket: forRole(engine, ticket),
      conflicts: conflictsOf(ticket),
      isNew: !seen.has(conflict),
    }))
    .sort((a, b) => Number(b.isNew) - Number(a.isNew) || latest(b) - latest(a));
}

export async function markConflictsSeen(tx: Transaction, eventId: string): Promise<void> {
  await tx.query(
    `INSERT OR IGNORE INTO seen_conflicts SELECT ?, c.conflict FROM states c WHERE ${IN_CONFLICT}`,
    [eventId, eventId]
  );
}
