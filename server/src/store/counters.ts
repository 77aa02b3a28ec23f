import { isClosed, type TicketStatus } from "@event-organizer/core";
import { prepared } from "../db/prepared";
import type { EventWrite } from "../events/write";

export interface StatusChange {
  ticketTypeId: string;
  /** Null for a new ticket. */
  from: TicketStatus | null;
  to: TicketStatus;
}

const isSold = (status: TicketStatus | null): number =>
  Number(status !== null && !isClosed(status));
const isArrived = (status: TicketStatus | null): number => Number(status === "used");

type Counters = Record<"sold" | "arrived" | "total", number>;

const addToType = prepared(
  (db, { eventId, id, sold, arrived, total }: Counters & { eventId: string; id: string }) =>
    db
      .updateTable("ticketTypes")
      .set((eb) => ({
        sold: eb("sold", "+", sold),
        arrived: eb("arrived", "+", arrived),
        total: eb("total", "+", total),
      }))
      .where("eventId", "=", eventId)
      .where("id", "=", id)
);

/** Keeps each type's counters in step, so that no request has to count tickets. */
export async function countChanges(
  { db, event }: EventWrite,
  changes: readonly StatusChange[]
): Promise<Pick<Counters, "arrived">> {
  const byType = new Map<string, Counters>();
  for (const { ticketTypeId, from, to } of changes) {
    if (from === to) continue;
    const sums = byType.get(ticketTypeId) ?? { sold: 0, arrived: 0, total: 0 };
    sums.sold += isSold(to) - isSold(from);
    sums.arrived += isArrived(to) - isArrived(from);
    sums.total += Number(from === null);
    byType.set(ticketTypeId, sums);
  }
  for (const [id, sums] of byType) await addToType(db, { eventId: event.id, id, ...sums });
  return { arrived: [...byType.values()].reduce((sum, { arrived }) => sum + arrived, 0) };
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
