import { type Event, LIMITS, maySell, nextPrices, type TicketType } from "@event-organizer/core";
import type { Engine } from "../engine";
import type { Sql } from "../ports";
import { readCounters } from "../store/counters";
import { ANSWERING_LIST, listsOf } from "../store/lists";
import { findSales } from "../store/sales";
import type { Offer, PhoneCash } from "../till-types";

/** What this member may sell, by the phone's own count with its queued sales. */
export async function readOffers({ phone }: Engine, sql: Sql, event: Event): Promise<Offer[]> {
  const [list] = await listsOf(sql, event.id);
  const counters = list?.state === "live" ? await readCounters(sql, list.id, null) : null;
  // The page of the feed that brings a sale's ticket also brings the event's counts with it.
  const uncounted = await findSales(
    sql,
    event.id,
    `delivery <> 'rejected' AND (id IN (SELECT id FROM provisional_tickets WHERE list_id = ${ANSWERING_LIST})
      OR (? AND delivery = 'pending'))`,
    [event.id, Number(!counters)]
  );

  function offerOf(type: TicketType): Offer {
    const own = uncounted.filter(({ sale }) => sale.ticketTypeId === type.id);
    const counted = counters?.find(({ typeId, name }) => typeId === type.id && name === "sold");
    const sold = counters ? (counted?.count ?? 0) : type.sold + own.length;
    const left = Math.max(0, type.capacity - sold);
    const taken = own.map(({ sale }) => sale.priceMinor);
    return { type, left, prices: nextPrices(type, taken, phone.now(), LIMITS.walkUpTickets) };
  }
  return event.ticketTypes.filter((type) => maySell(event.role, type)).map(offerOf);
}

export async function readPhoneCash(
  { phone }: Engine,
  sql: Sql,
  eventId: string
): Promise<PhoneCash> {
  const rows = await sql.query<{ delivery: string; tickets: number; minor: number }>(
    `SELECT delivery, count(*) AS tickets, sum(data ->> 'priceMinor') AS minor FROM sales
    WHERE event_id = ? AND origin = 'here' AND data ->> 'userId' = ? GROUP BY delivery`,
    [eventId, phone.record.userId]
  );
  const sumOf = (only?: string): PhoneCash["all"] => {
    const some = rows.filter(({ delivery }) => delivery === (only ?? delivery));
    return {
      tickets: some.reduce((sum, row) => sum + row.tickets, 0),
      soldMinor: some.reduce((sum, row) => sum + row.minor, 0),
    };
  };
  return { all: sumOf(), pending: sumOf("pending"), rejected: sumOf("rejected") };
}
