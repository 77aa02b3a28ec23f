import type { GuestDetail, Role, Ticket } from "@event-organizer/core";
import type { Context } from "../context";
import { isAmongInEvent } from "../db/bulk";
import { readSnapshot } from "../db/open";
import type { Db } from "../db/tables";
import { settleScan } from "../door/ledger";
import { notFound } from "../errors";
import { toGuest } from "../store/guests";
import { guestExtras } from "../tickets/guest-extras";
import { ticketsByGuest } from "./search";

async function scansOf(db: Db, eventId: string, tickets: Ticket[]): Promise<GuestDetail["scans"]> {
  const byCode = new Map(tickets.map((ticket) => [ticket.code, ticket]));
  const scans = await db
    .selectFrom("scans")
    .selectAll()
    .where(isAmongInEvent(eventId, "ticketCode", [...byCode.keys()]))
    .orderBy("scannedAt")
    .orderBy("id")
    .execute();
  return scans.map((scan) => {
    const { afterRemoval, manual, ...shared } = scan;
    return { ...shared, manual: !!manual, result: settleScan(byCode.get(scan.ticketCode), scan) };
  });
}

export async function readGuest(
  context: Context,
  eventId: string,
  guestId: string,
  role: Role
): Promise<GuestDetail> {
  const { guest, tickets, scans } = await readSnapshot(context.db, async (db) => {
    const row = await db
      .selectFrom("guests")
      .selectAll()
      .where("id", "=", guestId)
      .executeTakeFirst();
    if (row?.eventId !== eventId) throw notFound("guest");
    const held = (await ticketsByGuest(db, [guestId], role)).get(guestId) ?? [];
    return { guest: toGuest(row), tickets: held, scans: await scansOf(db, eventId, held) };
  });
  return { ...guest, scans, ...(await guestExtras(context, role, guest, tickets)) };
}
