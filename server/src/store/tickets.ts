import { type Admission, mergeAdmissions } from "@event-organizer/core";
import { insertMany, isAmong, isAmongInEvent } from "../db/bulk";
import type { Db, TicketRecord } from "../db/tables";
import type { EventWrite } from "../events/write";
import { newId, newTicketCode } from "../ids";
import { saveAdmissions } from "./admissions";
import { countChanges, countWaveSales } from "./counters";
import { publishTickets, republish } from "./feed-rows";
import { GUEST_COLUMNS, type GuestTicket, toAdmission } from "./ticket-view";

// Whatever changes a ticket as the doors see it goes through here or admissions.ts, to keep the
// feed and the event's counters right.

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
    .where(isAmongInEvent(event.id, "ticketCode", codes))
    .where("shown", "=", "ok")
    .execute();
  for (const scan of scans) {
    const admissions = byCode.get(scan.ticketCode) ?? [];
    admissions.push(toAdmission(scan));
    byCode.set(scan.ticketCode, admissions);
  }
  return byCode;
}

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
    return { ...record, ...guest, status: "valid", admissions: "[]" };
  });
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
      closedAs: null,
      closedAt: null,
      closedAfterUse: 0,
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
  await publishTickets(write, await withGuests(db, records));
  await countChanges(
    write,
    records.map(({ ticketTypeId }) => ({ ticketTypeId, from: null, to: "valid" }))
  );
  await saveAdmissions(
    write,
    records.flatMap((record) => {
      const found = earlier.get(record.code);
      return found
        ? { ...record, status: "valid", admissions: mergeAdmissions([], found, []) }
        : [];
    })
  );
  await countWaveSales(
    write,
    records.map(({ waveId }) => waveId)
  );
  return records;
}

/** The ticket must have been read in this write, and be open. */
export async function closeTicket(
  write: EventWrite,
  { id, ticketTypeId, status: from }: Pick<GuestTicket, "id" | "ticketTypeId" | "status">,
  to: "refunded" | "void",
  /** Whether it was known as used when its closing was asked for. */
  afterUse: boolean = from === "used"
): Promise<void> {
  await write.db
    .updateTable("tickets")
    .set({
      closedAs: to,
      closedAt: write.now,
      closedAfterUse: afterUse ? 1 : 0,
      refundPending: 0,
    })
    .where("id", "=", id)
    .execute();
  await republish(write, "id", id);
  await countChanges(write, [{ ticketTypeId, from, to }]);
}
