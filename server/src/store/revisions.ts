import { updateMany } from "../db/bulk";
import type { TicketRecord } from "../db/tables";
import type { EventWrite } from "../events/write";
import { countChanges } from "./counters";
import { republish } from "./ticket-list";

export interface Revision {
  /** As read in this write. */
  ticket: Pick<TicketRecord, "id" | "ticketTypeId" | "status">;
  set: Pick<TicketRecord, "guestId" | "ticketTypeId" | "amountPaidMinor" | "source">;
}

/** The caller checks capacity. The tickets keep their codes, and so their check-ins. */
export async function reviseTickets(write: EventWrite, revisions: Revision[]): Promise<void> {
  if (revisions.length === 0) return;
  await updateMany(
    write.db,
    "tickets",
    revisions.map(({ ticket, set }) => ({ where: { id: ticket.id }, set }))
  );
  await republish(
    write,
    "id",
    revisions.map(({ ticket }) => ticket.id)
  );
  await countChanges(
    write,
    revisions.flatMap(({ ticket: { ticketTypeId, status }, set }) => [
      { ticketTypeId, from: status, to: null },
      { ticketTypeId: set.ticketTypeId, from: null, to: status },
    ])
  );
}
