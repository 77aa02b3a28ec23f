import { type Admission, mergeAdmissions, settleTicket } from "@event-organizer/core";
import { insertMany, isAmong, updateMany } from "../db/bulk";
import type { TicketRecord } from "../db/tables";
import type { EventWrite } from "../events/write";
import { newId, newTicketCode } from "../ids";
import { countChanges, countWaveSales } from "./counters";
import { toAdmission } from "./ticket-view";

// Whatever changes a ticket as the doors see it goes through here, to keep its version and the
// event's counters right.

type Given = "ticketTypeId" | "guestId" | "source" | "amountPaidMinor";
type Optional =
  | "id"
  | "code"
  | "paymentRef"
  | "replacesTicketId"
  | "issuedAt"
  | "issuedBy"
  | "orderId"
  | "waveId"
  | "soldTicketId"
  | "soldAt"
  | "cashReceivedMinor";

export type NewTicket = Pick<TicketRecord, Given> & {
  [Column in Optional]?: TicketRecord[Column] | null;
};

/** A door can have admitted a code before its ticket is loaded, as after a restore. */
async function earlierAdmissions(
  { db, event }: EventWrite,
  codes: string[]
): Promise<Map<string, Admission[]>> {
  const byCode = new Map<string, Admission[]>();
  if (codes.length === 0) return byCode;
  const scans = await db
    .selectFrom("scans")
    .selectAll()
    .where("eventId", "=", event.id)
    .where(isAmong("ticketCode", codes))
    .where("shown", "=", "ok")
    .execute();
  for (const scan of scans) {
    const admissions = byCode.get(scan.ticketCode) ?? [];
    admissions.push(toAdmission(scan));
    byCode.set(scan.ticketCode, admissions);
  }
  return byCode;
}

/** The caller checks capacity, and that a given id or code is free. */
export async function insertTickets(
  write: EventWrite,
  tickets: readonly NewTicket[]
): Promise<TicketRecord[]> {
  const { db, event, now } = write;
  const earlier = await earlierAdmissions(
    write,
    tickets.flatMap(({ code }) => code ?? [])
  );
  const records = tickets.map((ticket): TicketRecord => {
    const id = ticket.id ?? newId();
    const code = ticket.code ?? newTicketCode();
    const admissions = mergeAdmissions([], earlier.get(code) ?? [], []);
    const isSale = ticket.source === "online" || ticket.source === "cash";
    return {
      id,
      eventId: event.id,
      ticketTypeId: ticket.ticketTypeId,
      guestId: ticket.guestId,
      code,
      source: ticket.source,
      amountPaidMinor: ticket.amountPaidMinor,
      currency: event.currency,
      paymentRef: ticket.paymentRef ?? null,
      status: settleTicket({ status: "valid", admissions }).status,
      replacesTicketId: ticket.replacesTicketId ?? null,
      issuedAt: ticket.issuedAt ?? now,
      issuedBy: ticket.issuedBy ?? null,
      closedAt: null,
      closedAfterUse: 0,
      admissions: JSON.stringify(admissions),
      version: event.version,
      orderId: ticket.orderId ?? null,
      waveId: ticket.waveId ?? null,
      soldTicketId: isSale ? id : (ticket.soldTicketId ?? null),
      soldAt: ticket.soldAt ?? null,
      cashReceivedMinor: ticket.cashReceivedMinor ?? null,
      refundPending: 0,
    };
  });
  await insertMany(db, "tickets", records);
  await countChanges(
    write,
    records.map(({ ticketTypeId, status }) => ({ ticketTypeId, from: null, to: status }))
  );
  await countWaveSales(
    write,
    records.map(({ waveId }) => waveId)
  );
  return records;
}

type Counted = Pick<TicketRecord, "id" | "ticketTypeId" | "status">;

/** The ticket must have been read in this write, and be open. */
export async function closeTicket(
  write: EventWrite,
  { id, ticketTypeId, status: from }: Counted,
  to: "refunded" | "void"
): Promise<void> {
  await write.db
    .updateTable("tickets")
    .set({
      status: to,
      closedAt: write.now,
      closedAfterUse: from === "used" ? 1 : 0,
      refundPending: 0,
      version: write.event.version,
    })
    .where("id", "=", id)
    .execute();
  await countChanges(write, [{ ticketTypeId, from, to }]);
}

/** Takes tickets with the status that was read in this write, and all their admissions now. */
export async function saveAdmissions(
  write: EventWrite,
  tickets: readonly (Counted & { admissions: Admission[] })[]
): Promise<void> {
  const changes = tickets.map((ticket) => ({
    ...ticket,
    from: ticket.status,
    to: settleTicket(ticket).status,
  }));
  const rows = changes.map(({ id, to, admissions }) => ({
    id,
    status: to,
    admissions: JSON.stringify(admissions),
    version: write.event.version,
  }));
  await updateMany(write.db, "tickets", ["id"], rows);
  await countChanges(write, changes);
}
