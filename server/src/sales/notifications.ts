import { may, type NotificationPage, type NotificationQuery, ROLES } from "@event-organizer/core";
import { sql } from "kysely";
import type { Context } from "../context";
import { insertMany } from "../db/bulk";
import type { TicketRecord } from "../db/tables";
import { ApiError } from "../errors";
import type { EventWrite } from "../events/write";

export const SALES_TOPIC = "sales";
const PAGE = 100;
export const NOTIFIED_ROLES = ROLES.filter((role) => may(role, "seeFigures"));

/**
 * Call it last in a write. The head stays locked until the commit, so sales of different events
 * become visible in the order of their positions, and a cursor skips none.
 */
export async function announceSales(
  { db, event, wakes }: EventWrite,
  tickets: readonly TicketRecord[]
): Promise<void> {
  if (tickets.length === 0) return;
  const { position: head } = await db
    .updateTable("notificationHead")
    .set((eb) => ({ position: eb("position", "+", tickets.length) }))
    .returning("position")
    .executeTakeFirstOrThrow();
  const rows = tickets.map((ticket, index) => ({
    position: head - tickets.length + 1 + index,
    eventId: event.id,
    ticketId: ticket.id,
    amountMinor: ticket.amountPaidMinor,
  }));
  await insertMany(db, "notifications", rows);
  wakes.add(SALES_TOPIC);
}

async function readPage(
  { db, reader }: Context,
  userId: string,
  since: number,
  grouped: boolean
): Promise<NotificationPage> {
  const { position: head } = await db
    .selectFrom("notificationHead")
    .select("position")
    .executeTakeFirstOrThrow();
  if (since >= head) return { notifications: [], cursor: String(head) };
  // A phone that was away for weeks has whole events to sum.
  const sales = (grouped && head - since > PAGE ? reader : db)
    .selectFrom("memberships")
    .innerJoin("events", "events.id", "memberships.eventId")
    .innerJoin("notifications", "notifications.eventId", "events.id")
    .select(["events.id as eventId", "title as eventTitle", "currency"])
    .where("userId", "=", userId)
    .where("memberships.status", "=", "active")
    .where("role", "in", NOTIFIED_ROLES)
    .where("position", ">", since)
    .where("position", "<=", head);

  if (grouped) {
    const notifications = await sales
      .select(sql<string>`max("ticketId")`.as("id"))
      .select(sql<number>`count(*)`.as("tickets"))
      .select(sql<number>`sum("amountMinor")`.as("amountMinor"))
      .groupBy("events.id")
      .execute();
    return { notifications, cursor: String(head) };
  }
  const rows = await sales
    .select(["position", "ticketId as id", "amountMinor"])
    .orderBy("position")
    .limit(PAGE)
    .execute();
  return {
    notifications: rows.map(({ position, ...notification }) => ({ ...notification, tickets: 1 })),
    cursor: String(rows[PAGE - 1]?.position ?? head),
  };
}

export function readNotifications(
  context: Context,
  userId: string,
  { since, wait, grouped }: NotificationQuery
): Promise<NotificationPage> {
  if (!since) return readPage(context, userId, Infinity, grouped);
  if (!/^\d{1,15}$/.test(since)) throw new ApiError("invalid", "since: Send a reply's cursor");
  let position = Number(since);
  return context.wakeups.hold(
    { topic: SALES_TOPIC, seconds: wait },
    async () => {
      const page = await readPage(context, userId, position, grouped);
      // After a restore the cursor is ahead of the head, and has to come back to it.
      position = Number(page.cursor);
      return page;
    },
    ({ notifications }) => notifications.length > 0
  );
}
