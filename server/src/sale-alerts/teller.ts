import { formatMoney, SECOND } from "@event-organizer/core";
import type { Context } from "../context";
import { isAmong } from "../db/bulk";
import type { Db } from "../db/tables";
import { oneLine } from "../delivery/letters";
import { pause } from "../delivery/pause";
import { SendFailure } from "../outside/send-failure";
import type { TelegramBot } from "../outside/telegram";
import { NOTIFIED_ROLES } from "../sales/notifications";
import { unlinkUser } from "./link";

/** A chat hears of a sale at once, and of those within the next half minute together. */
const GROUP_MS = 30 * SECOND;
const LOOK_EVERY_MS = SECOND;
/** More would overrun Telegram's 4,096 characters. */
const EVENTS_LISTED = 20;

interface Sold {
  title: string;
  currency: string;
  tickets: number;
  amountMinor: number;
}

interface News {
  chatId: string;
  events: Sold[];
}

/** By user, from the events in which they may see figures at this moment. */
async function readNews(reader: Db, head: number, resting: string[]): Promise<Map<string, News>> {
  const rows = await reader
    .selectFrom("saleAlerts")
    .innerJoin("memberships", "memberships.userId", "saleAlerts.userId")
    .innerJoin("events", "events.id", "memberships.eventId")
    .innerJoin("notifications", "notifications.eventId", "events.id")
    .select(["saleAlerts.userId", "chatId", "title", "currency"])
    .select(({ fn }) => [
      fn.countAll<number>().as("tickets"),
      fn.sum<number>("amountMinor").as("amountMinor"),
    ])
    .where("chatId", "is not", null)
    .where((eb) => eb.not(isAmong("saleAlerts.userId", resting)))
    .where("memberships.status", "=", "active")
    .where("role", "in", NOTIFIED_ROLES)
    .whereRef("notifications.position", ">", "saleAlerts.position")
    .where("notifications.position", "<=", head)
    .groupBy(["saleAlerts.userId", "events.id"])
    .orderBy("title")
    .$narrowType<{ chatId: string }>()
    .execute();
  const byUser = new Map<string, News>();
  for (const { userId, chatId, ...sold } of rows) {
    byUser.set(userId, { chatId, events: [...(byUser.get(userId)?.events ?? []), sold] });
  }
  return byUser;
}

function describe(events: readonly Sold[]): string {
  const lines = events.slice(0, EVENTS_LISTED).map(({ title, currency, tickets, amountMinor }) => {
    const count = tickets === 1 ? "1 ticket" : `${tickets} tickets`;
    return `${oneLine(title)}: ${count} sold, ${formatMoney(amountMinor, currency)}`;
  });
  if (events.length > lines.length) lines.push("…and sales for more events");
  return lines.join("\n");
}

function catchUp(db: Db, head: number) {
  return db.updateTable("saleAlerts").set("position", head).where("position", "<", head);
}

/**
 * Tells linked owners and editors of sales until it is stopped. Each chat has its place in the list
 * of notifications, so what an outage or a restart holds up comes later, in one message.
 */
export async function tellOfSales(
  context: Context,
  bot: TelegramBot,
  stop: AbortSignal
): Promise<void> {
  const { db, clock, log } = context;
  const triedAt = new Map<string, number>();

  async function tell(userId: string, { chatId, events }: News, head: number): Promise<void> {
    triedAt.set(userId, clock.now());
    try {
      await bot.send(chatId, describe(events), stop);
    } catch (err) {
      if (!(err instanceof SendFailure)) throw err;
      // They have blocked the bot.
      if (err.blame === "recipient") return unlinkUser(db, userId);
      if (err.blame !== "unconfirmed") return log.warn({ err }, "News of sales has to wait");
    }
    await catchUp(db, head).where("userId", "=", userId).execute();
  }

  async function look(): Promise<void> {
    const behind = await db
      .selectFrom(["notificationHead", "saleAlerts"])
      .select("notificationHead.position as head")
      .whereRef("saleAlerts.position", "<", "notificationHead.position")
      .limit(1)
      .executeTakeFirst();
    if (!behind) return;
    for (const [userId, time] of triedAt) {
      if (Math.abs(clock.now() - time) >= GROUP_MS) triedAt.delete(userId);
    }
    const resting = [...triedAt.keys()];
    const news = await readNews(context.reader, behind.head, resting);
    await catchUp(db, behind.head)
      .where((eb) => eb.not(isAmong("userId", [...resting, ...news.keys()])))
      .execute();
    for (const [userId, theirs] of news) if (!stop.aborted) await tell(userId, theirs, behind.head);
  }

  while (!stop.aborted) {
    await look().catch((err: unknown) => log.warn({ err }, "Sales could not be read"));
    await pause(LOOK_EVERY_MS, stop);
  }
}
