import {
  type DoorSale,
  type Event,
  packTicket,
  type Receipt,
  saleGuestId,
  type Ticket,
} from "@event-organizer/core";
import type { Sql, SqlValue } from "../ports";
import { runOverRows } from "./bulk";
import type { Transaction } from "./database";
import { type List, listsOf } from "./lists";
import type { Delivery } from "./queue";
import { findInList, storeProvisional } from "./ticket-list";
import { BY_CODE, IN_JSON } from "./tickets";

export interface HeldSale {
  sale: DoorSale;
  /** `carried` for another door that could not send it. */
  origin: "here" | "carried";
  /** `logged`: the server has issued its ticket, and it is still sent, to get a receipt's mark. */
  delivery: Exclude<Delivery, "waiting">;
}

/** The ticket as the server will make it. */
export function ticketOfSale(event: Event, sale: DoorSale): Ticket {
  return {
    id: sale.id,
    eventId: event.id,
    ticketTypeId: sale.ticketTypeId,
    guestId: saleGuestId(sale.id),
    code: sale.code,
    source: "cash",
    amountPaidMinor: sale.priceMinor,
    currency: event.currency,
    paymentRef: null,
    status: "valid",
    replacesTicketId: null,
    checkedInAt: null,
    checkedInBy: null,
    issuedAt: sale.soldAt,
    guestName: sale.guest.name,
    guestEmail: sale.guest.email,
    guestPhone: sale.guest.phone,
    guestNote: null,
    telegramLinked: false,
    paid: sale.priceMinor > 0,
    refundable: true,
    closedAt: null,
    closedAfterUse: false,
    cancelled: false,
    saleConflict: null,
    admissions: [],
    exits: [],
  };
}

/** `where` is SQL over `sales`, and may end in an ORDER BY. */
export async function findSales(
  sql: Sql,
  eventId: string,
  where: string,
  params: SqlValue[] = []
): Promise<HeldSale[]> {
  const rows = await sql.query<Omit<HeldSale, "sale"> & { data: string }>(
    `SELECT data, origin, delivery FROM sales WHERE event_id = ? AND ${where}`,
    [eventId, ...params]
  );
  return rows.map(({ data, ...held }) => ({ ...held, sale: JSON.parse(data) }));
}

/**
 * Keeps those that the phone lacks, and puts their tickets into its list, where they work at once.
 * A list that is to replace it gets them only once it is whole, or they could hide a known refund.
 */
export async function addSales(tx: Transaction, event: Event, held: HeldSale[]): Promise<void> {
  await runOverRows(
    tx,
    (rows) => `INSERT OR IGNORE INTO sales (event_id, id, data, origin, delivery)
      SELECT ?, * FROM ${rows}`,
    [event.id],
    held,
    ({ sale, origin, delivery }) => [sale.id, JSON.stringify(sale), origin, delivery]
  );
  const ids = JSON.stringify(held.map(({ sale }) => sale.id));
  const kept = await findSales(tx, event.id, `id ${IN_JSON} AND delivery <> 'rejected'`, [ids]);
  const [answering] = await listsOf(tx, event.id);
  if (answering) await listSales(tx, event, answering, kept);
}

async function listSales(
  tx: Transaction,
  event: Event,
  list: List,
  held: HeldSale[]
): Promise<void> {
  const rows = held.map(({ sale }) => packTicket(ticketOfSale(event, sale)));
  const listed = await findInList(tx, event.id, list, rows);
  const known = new Set(listed.map(({ ticket }) => ticket.id));
  const missing = rows.filter(([id]) => !known.has(id));
  await storeProvisional(tx, event, list, missing);
}

/**
 * A list that has just been read whole lacks the sales that are still queued, and those that a
 * restore has taken from the server. Both go into it and are due. Returns whether there were any.
 */
export async function relistSales(tx: Transaction, event: Event, list: List): Promise<boolean> {
  const unlisted = `delivery <> 'rejected' AND NOT EXISTS (
    SELECT 1 FROM lists l CROSS JOIN tickets t ON t.list_id = l.id
    WHERE l.id = ? AND ${BY_CODE} = sales.data ->> 'code' AND t.id = sales.id)`;
  const held = await findSales(tx, event.id, unlisted, [list.id]);
  if (held.length === 0) return false;
  await tx.query(`UPDATE sales SET delivery = 'pending' WHERE event_id = ? AND ${unlisted}`, [
    event.id,
    list.id,
  ]);
  await listSales(tx, event, list, held);
  return true;
}

/** Oldest first. */
export function nextSales(sql: Sql, eventId: string, size: number): Promise<HeldSale[]> {
  const due = "delivery IN ('pending', 'logged') ORDER BY key LIMIT ? + 0";
  return findSales(sql, eventId, due, [size]);
}

/** A sale leaves the queue only when the receipt names it. Returns how many it does not name. */
export async function storeSalesReceipt(
  tx: Transaction,
  eventId: string,
  batch: HeldSale[],
  receipt: Receipt
): Promise<number> {
  if (receipt.forgotten) {
    await tx.query(
      "UPDATE sales SET delivery = 'pending' WHERE event_id = ? AND delivery = 'sent'",
      [eventId]
    );
  }
  const answers = new Map(receipt.sales.map(({ id, rejected }) => [id, rejected]));
  const answered = batch.map(({ sale }) => sale.id).filter((id) => answers.has(id));
  await runOverRows(
    tx,
    (rows) => `UPDATE sales SET delivery = column3 FROM ${rows}
      WHERE id = column1 AND event_id = column2`,
    [],
    answered,
    (id) => [id, eventId, answers.get(id) ? "rejected" : "sent"]
  );
  return batch.length - answered.length;
}
