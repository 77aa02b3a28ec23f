import {
  type Conflict,
  conflictsOf,
  type Event,
  judgePassages,
  rulesOf,
  type Ticket,
  type TicketStatus,
} from "@event-organizer/core";
import type { SqlValue } from "../ports";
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
  const stored = (status === "used" ? [...visits.values()] : []).map(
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

type SettledTicket = Pick<StoredTicket, "key" | "listId" | "ticket" | "state">;

/** Gathers what brings tickets' states, and their lists' counters, into line with each `ticket`. */
export class StateChanges {
  private readonly tally = new Tally();
  private readonly rows: SqlValue[][] = [];

  constructor(private readonly event: Event) {}

  add({ key, listId, ticket, state: before }: SettledTicket): void {
    const state = stateOf(ticket, this.event);
    if (before) this.tally.add(listId, before, -1);
    this.tally.add(listId, state, 1);
    if (!needsWriting(before, state)) return;
    const { status, conflict, conflictAt, visits, isDaily } = state;
    this.rows.push([key, listId, status, conflict, conflictAt, visits, isDaily]);
  }

  async save(tx: Transaction): Promise<void> {
    await runOverRows(
      tx,
      (rows) => `INSERT OR REPLACE INTO states
        (ticket, list_id, status, conflict, conflict_at, visits, is_daily) SELECT * FROM ${rows}`,
      [],
      this.rows,
      (row) => row
    );
    await this.tally.save(tx);
  }
}

export function saveStates(
  tx: Transaction,
  event: Event,
  tickets: readonly SettledTicket[]
): Promise<void> {
  const changes = new StateChanges(event);
  for (const ticket of tickets) changes.add(ticket);
  return changes.save(tx);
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
