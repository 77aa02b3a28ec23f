import {
  type Conflict,
  conflictsOf,
  type Event,
  judgePassages,
  rulesOf,
  type Ticket,
  type TicketStatus,
} from "@event-organizer/core";
import { runOverRows } from "./bulk";
import { Tally } from "./counters";
import type { Transaction } from "./database";
import { BY_CODE, findTickets, IN_JSON, type StoredTicket } from "./tickets";

/**
 * The results of the rule for one ticket, kept so that counts, filters and the list of conflicts
 * need not settle every ticket. A verdict never reads it. A valid ticket with no passage or conflict has no row.
 */
export interface State {
  ticketTypeId: string;
  status: TicketStatus;
  /** Changes whenever the ticket's conflicts do, so that a changed one counts as new. */
  conflict: string | null;
  conflictAt: string | null;
  /** JSON of `StoredVisit[]`. */
  visits: string;
  isDaily: 0 | 1;
}

export type StoredVisit = [day: string, isInside: 0 | 1, ...admittingDevices: string[]];

const UNTOUCHED = { conflict: null, conflictAt: null, visits: "[]", isDaily: 0 } as const;
const NAMED_CONFLICTS = 20;

function conflictKey({ id, saleConflict }: Ticket, conflicts: Conflict[]): string | null {
  const ofSale = saleConflict?.kinds.map((kind) => `${kind}:${id}`) ?? [];
  if (conflicts.length <= NAMED_CONFLICTS) {
    const names = conflicts.map(({ kind, passage }) => `${kind}:${passage.id}`);
    return [...names.sort(), ...ofSale].join() || null;
  }
  return [id, conflicts.length, ...new Set(conflicts.map(({ kind }) => kind)), ...ofSale].join();
}

function stateOf(ticket: Ticket, event: Event): State {
  const { ticketTypeId, status } = ticket;
  if (ticket.admissions.length + ticket.exits.length === 0 && !ticket.saleConflict) {
    return { ticketTypeId, status, ...UNTOUCHED };
  }
  const { passages, visits } = judgePassages(ticket, event);
  const conflicts = conflictsOf(ticket, passages);
  const stored = Array.from(
    status === "used" ? visits.values() : [],
    ({ day, last, admissions }): StoredVisit => [
      day,
      last.direction === "in" ? 1 : 0,
      ...admissions.map(({ deviceId }) => deviceId),
    ]
  );
  return {
    ticketTypeId,
    status,
    conflict: conflictKey(ticket, conflicts),
    conflictAt: conflicts.at(-1)?.passage.scannedAt ?? (ticket.saleConflict && ticket.issuedAt),
    visits: JSON.stringify(stored),
    isDaily: rulesOf(event, ticketTypeId).admits === "daily" ? 1 : 0,
  };
}

function needsWriting(before: State | null, after: State): boolean {
  const { conflict, conflictAt, visits, isDaily } = before ?? UNTOUCHED;
  return (
    after.status !== (before?.status ?? "valid") ||
    after.conflict !== conflict ||
    after.conflictAt !== conflictAt ||
    after.visits !== visits ||
    after.isDaily !== isDaily
  );
}

/** Brings each ticket's state, and its list's counters, into line with its `ticket`. */
export async function saveStates(
  tx: Transaction,
  event: Event,
  tickets: readonly Pick<StoredTicket, "key" | "listId" | "ticket" | "state">[]
): Promise<void> {
  const tally = new Tally();
  const changed: { key: number; listId: number; state: State }[] = [];
  for (const { key, listId, ticket, state: before } of tickets) {
    const state = stateOf(ticket, event);
    if (before) tally.add(listId, before, -1);
    tally.add(listId, state, 1);
    if (needsWriting(before, state)) changed.push({ key, listId, state });
  }
  await runOverRows(
    tx,
    (rows) => `INSERT OR REPLACE INTO states
      (ticket, list_id, status, conflict, conflict_at, visits, is_daily) SELECT * FROM ${rows}`,
    [],
    changed,
    ({ key, listId, state }) => [
      key,
      listId,
      state.status,
      state.conflict,
      state.conflictAt,
      state.visits,
      state.isDaily,
    ]
  );
  await tally.save(tx);
}

/** After these codes' entries have changed. */
export async function settleCodes(
  tx: Transaction,
  event: Event,
  codes: readonly string[]
): Promise<void> {
  if (codes.length === 0) return;
  const tickets = await findTickets(tx, event.id, `${BY_CODE} ${IN_JSON}`, [JSON.stringify(codes)]);
  await saveStates(tx, event, tickets);
}
