import { type Counts, countsOf, type TicketStatus } from "@event-organizer/core";
import type { EventWrite } from "../events/write";

export interface StatusChange {
  ticketTypeId: string;
  /** Null for a ticket that comes to this type, or leaves it. */
  from: TicketStatus | null;
  to: TicketStatus | null;
}

/** Keeps each type's counters in step, so that no request has to count tickets. */
export async function countChanges(
  { db, event }: EventWrite,
  changes: readonly StatusChange[]
): Promise<void> {
  const byType = new Map<string, Counts>();
  for (const { ticketTypeId, from, to } of changes) {
    const sums = byType.get(ticketTypeId) ?? countsOf(null);
    const [before, after] = [countsOf(from), countsOf(to)];
    for (const name of ["total", "sold", "arrived"] as const)
      sums[name] += after[name] - before[name];
    byType.set(ticketTypeId, sums);
  }
  for (const [id, { total, sold, arrived }] of byType) {
    await db
      .updateTable("ticketTypes")
      .set((eb) => ({
        total: eb("total", "+", total),
        sold: eb("sold", "+", sold),
        arrived: eb("arrived", "+", arrived),
      }))
      .where("eventId", "=", event.id)
      .where("id", "=", id)
      .execute();
  }
}

/** Takes the wave of each new ticket, or null where it counts toward none. */
export async function countWaveSales(
  { db, event }: EventWrite,
  waveIds: readonly (string | null)[]
): Promise<void> {
  const byWave = new Map<string, number>();
  for (const id of waveIds) if (id !== null) byWave.set(id, (byWave.get(id) ?? 0) + 1);
  for (const [id, sold] of byWave) {
    await db
      .updateTable("waves")
      .set((eb) => ({ sold: eb("sold", "+", sold) }))
      .where("eventId", "=", event.id)
      .where("id", "=", id)
      .execute();
  }
}
