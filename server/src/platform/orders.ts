import {
  idField,
  isMalformed,
  isTicketCode,
  NAME_LENGTH,
  type Order,
  type OrderBatch,
  type OrderResults,
} from "@event-organizer/core";
import type { Context } from "../context";
import { insertMany, isAmong, isAmongInEvent } from "../db/bulk";
import type { OrderRow } from "../db/sales-tables";
import { giveWay, SLICE_ROWS } from "../db/slices";
import { queueTickets } from "../delivery/outbox";
import { readStock } from "../events/view";
import { type EventWrite, writeEvent } from "../events/write";
import { announceSales } from "../sales/notifications";
import { insertGuests, type NewGuest } from "../store/guests";
import { markSellerCodes } from "../store/seller-codes";
import { insertTickets, type NewTicket } from "../store/tickets";
import { OrderDesk, type Rejection } from "./order-desk";
import { orderGuestId } from "./ticket-ids";

type SentOrders = OrderBatch["orders"];

interface SoldTicket {
  orderId: string | null;
  id: string;
  code: string;
}

async function earlierTickets(
  { db, event }: EventWrite,
  orders: SentOrders
): Promise<SoldTicket[]> {
  const orderIds = orders.flatMap(({ id }) => idField.safeParse(id).data ?? []);
  const known = await db
    .selectFrom("orders")
    .select("guestId")
    .where(isAmongInEvent(event.id, "id", orderIds))
    .execute();
  if (known.length === 0) return [];
  const guestIds = known.map(({ guestId }) => guestId);
  return db
    .selectFrom("tickets")
    .select(["orderId", "id", "code"])
    .where(isAmong("guestId", guestIds))
    .where("source", "=", "online")
    .orderBy("id")
    .execute();
}

async function takenCodes({ db, event }: EventWrite, orders: Order[]): Promise<Set<string>> {
  const codes = orders.flatMap(({ tickets }) => tickets.flatMap(({ code }) => code ?? []));
  const taken = await db
    .selectFrom("tickets")
    .select("code")
    .where(isAmongInEvent(event.id, "code", codes))
    .execute();
  return new Set(taken.map(({ code }) => code));
}

/** What the guest can say at the door to be found. */
function standInName({ id, guest }: Order): string {
  return guest.email?.slice(0, NAME_LENGTH) ?? `Order ${id}`;
}

function unusableIn(order: SentOrders[number]): ("email" | "phone")[] {
  if (isMalformed(order)) return [];
  const { unusableEmail: email, unusablePhone: phone } = order.guest;
  return (["email", "phone"] as const).filter((contact) => ({ email, phone })[contact] !== null);
}

function toResults(
  batch: OrderBatch,
  sold: readonly SoldTicket[],
  rejections: ReadonlyMap<Order, Rejection>
): OrderResults {
  const byOrder = new Map<string | null, { id: string; code: string }[]>();
  for (const { orderId, id, code } of sold) {
    const tickets = byOrder.get(orderId) ?? [];
    tickets.push({ id, code });
    byOrder.set(orderId, tickets);
  }
  const orders = batch.orders.map((order) => {
    const { id } = order;
    const unusable = unusableIn(order);
    // The platform pays back what is rejected, so an id that has tickets never is, whatever it says.
    const tickets = byOrder.get(id);
    if (tickets) return { id, tickets, rejected: null, message: null, unusable };
    const rejection = isMalformed(order)
      ? { rejected: "invalid" as const, message: order.message }
      : rejections.get(order);
    return { id, tickets: [], rejected: null, message: null, unusable, ...rejection };
  });
  return { orders };
}

/** One transaction, and a handful of statements however many orders there are. */
function takeSlice(context: Context, batch: OrderBatch): Promise<OrderResults> {
  return writeEvent(context, batch.eventId, async (write) => {
    const { db, event, now } = write;
    const orders = batch.orders.filter((order): order is Order => !isMalformed(order));
    const earlier = await earlierTickets(write, batch.orders);
    const taken = new Set(earlier.map(({ orderId }) => orderId));
    const desk = new OrderDesk(
      event,
      await readStock(db, event.id),
      await takenCodes(write, orders)
    );

    const rejections = new Map<Order, Rejection>();
    const rows: OrderRow[] = [];
    const newGuests: NewGuest[] = [];
    const newTickets: NewTicket[] = [];
    for (const order of orders) {
      if (taken.has(order.id)) continue;
      const rejection = desk.rejectionOf(order, batch.overCapacity ?? false);
      if (rejection) {
        rejections.set(order, rejection);
        continue;
      }
      const guestId = orderGuestId(event.id, order.id);
      const orderedAt = order.orderedAt && order.orderedAt < now ? order.orderedAt : now;
      taken.add(order.id);
      const { name, unusableEmail, unusablePhone, ...contacts } = order.guest;
      rows.push({
        eventId: event.id,
        id: order.id,
        guestId,
        orderedAt,
        unusableEmail,
        unusablePhone,
      });
      newGuests.push({ ...contacts, id: guestId, name: name ?? standInName(order) });
      newTickets.push(...desk.take(order, guestId, orderedAt));
    }

    write.quiet = rows.length === 0;
    await insertMany(db, "orders", rows);
    const guests = await insertGuests(write, newGuests);
    const tickets = await insertTickets(write, newTickets);
    if (tickets.some(({ code }) => !isTicketCode(code))) await markSellerCodes(write);
    if (batch.deliver) {
      const guestById = new Map(guests.map((guest) => [guest.id, guest]));
      const posts = tickets.flatMap((ticket) => {
        const guest = guestById.get(ticket.guestId);
        return guest ? [{ ticket, guest, channel: "email" as const }] : [];
      });
      await queueTickets(context, write, posts);
      await announceSales(write, tickets);
    }
    return toResults(batch, [...earlier, ...tickets], rejections);
  });
}

/** A call of 5 MB can hold 90,000 tickets: too many to keep in memory, or to make doors wait for. */
function* slicesOf(orders: SentOrders): Generator<SentOrders> {
  let slice: SentOrders = [];
  let tickets = 0;
  for (const order of orders) {
    if (tickets >= SLICE_ROWS) {
      yield slice;
      [slice, tickets] = [[], 0];
    }
    slice.push(order);
    tickets += isMalformed(order) ? 0 : order.tickets.length;
  }
  yield slice;
}

/** A call that breaks off leaves whole orders behind, and its repeat takes the rest. */
export async function takeOrders(context: Context, batch: OrderBatch): Promise<OrderResults> {
  const results: OrderResults["orders"] = [];
  for (const orders of slicesOf(batch.orders)) {
    results.push(...(await takeSlice(context, { ...batch, orders })).orders);
    await giveWay();
  }
  return { orders: results };
}
