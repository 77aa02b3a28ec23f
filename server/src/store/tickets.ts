import type { ClosedStatus } from "@event-organizer/core";
import { insertMany, isAmong, updateMany } from "../db/bulk";
import type { Db, TicketRecord } from "../db/tables";
import type { EventWrite } from "../events/write";
import { newId, newTicketCode } from "../ids";
import { countChanges, countWaveSales } from "./counters";
import { settleEarlierScans } from "./entries";
import { publishTickets, republish } from "./ticket-list";
import { GUEST_COLUMNS, type GuestTicket } from "./ticket-view";

// Whatever changes a ticket as the doors see it goes through this folder, to keep the ticket list
// and the event's counters right.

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
  | "cashReceivedMinor"
  | "saleConflict";

export type NewTicket = Pick<TicketRecord, Given> & {
  [Column in Optional]?: TicketRecord[Column] | null;
};

async function withGuests(db: Db, records: TicketRecord[]): Promise<GuestTicket[]> {
  const guests = await db
    .selectFrom("guests")
    .select(["id as guestId", ...GUEST_COLUMNS])
    .where(
      isAmong(
        "id",
        records.map(({ guestId }) => guestId)
      )
    )
    .execute();
  const byId = new Map(guests.map((guest) => [guest.guestId, guest]));
  return records.map((record) => {
    const guest = byId.get(record.guestId);
    if (!guest) throw new Error("A ticket's guest must be stored before the ticket");
    return { ...record, ...guest, entries: "[]" };
  });
}

/** The caller checks capacity, and that a given id or code is free. */
export async function insertTickets(
  write: EventWrite,
  tickets: readonly NewTicket[]
): Promise<TicketRecord[]> {
  const { db, event, now } = write;
  const records = tickets.map((ticket): TicketRecord => {
    const id = ticket.id ?? newId();
    const isSale = ticket.source === "online" || ticket.source === "cash";
    return {
      id,
      eventId: event.id,
      ticketTypeId: ticket.ticketTypeId,
      guestId: ticket.guestId,
      code: ticket.code ?? newTicketCode(),
      source: ticket.source,
      amountPaidMinor: ticket.amountPaidMinor,
      currency: event.currency,
      paymentRef: ticket.paymentRef ?? null,
      replacesTicketId: ticket.replacesTicketId ?? null,
      issuedAt: ticket.issuedAt ?? now,
      issuedBy: ticket.issuedBy ?? null,
      status: "valid",
      closedAs: null,
      closedAt: null,
      closedAfterUse: 0,
      cancelled: 0,
      version: event.version,
      orderId: ticket.orderId ?? null,
      waveId: ticket.waveId ?? null,
      soldTicketId: isSale ? id : (ticket.soldTicketId ?? null),
      soldAt: ticket.soldAt ?? null,
      cashReceivedMinor: ticket.cashReceivedMinor ?? null,
      refundPending: 0,
      saleConflict: ticket.saleConflict ?? null,
    };
  });
  await insertMany(db, "tickets", records);
  await publishTickets(write, await withGuests(db, records));
  await countChanges(
    write,
    records.map(({ ticketTypeId }) => ({ ticketTypeId, from: null, to: "valid" }))
  );
  await settleEarlierScans(
    write,
    tickets.flatMap(({ code }) => code ?? [])
  );
  await countWaveSales(
    write,
    records.map(({ waveId }) => waveId)
  );
  return records;
}

export interface Closing extends Pick<TicketRecord, "id" | "ticketTypeId" | "status"> {
  /** Whether it was known as used when its closing was asked for, if that was before this write. */
  afterUse?: boolean;
}

/** The tickets must have been read in this write, and be open. */
export async function closeTickets(
  write: EventWrite,
  tickets: readonly Closing[],
  how: ClosedStatus | "cancelled"
): Promise<void> {
  if (tickets.length === 0) return;
  const [to, cancelled] = how === "cancelled" ? (["void", 1] as const) : ([how, 0] as const);
  const closed = { status: to, closedAs: to, closedAt: write.now, refundPending: 0 } as const;
  await updateMany(
    write.db,
    "tickets",
    tickets.map(({ id, status, afterUse = status === "used" }) => ({
      where: { id },
      set: { ...closed, cancelled, closedAfterUse: afterUse ? 1 : 0 },
    }))
  );
  await republish(
    write,
    "id",
    tickets.map(({ id }) => id)
  );
  await countChanges(
    write,
    tickets.map(({ ticketTypeId, status }) => ({ ticketTypeId, from: status, to }))
  );
}
