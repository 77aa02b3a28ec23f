import { SECOND } from "@event-organizer/core";
import type { Context } from "../context";
import type { Db, GuestRow } from "../db/tables";
import { writeEvent } from "../events/write";
import type { TelegramBot, TelegramStart } from "../outside/telegram";
import { linkUser } from "../sale-alerts/link";
import { linkTelegram } from "../store/guests";
import { queueTickets } from "./outbox";
import { pause } from "./pause";

const AFTER_FAULT_MS = 3 * SECOND;
/** Keeps the loop calm if a proxy answers at once instead of holding the poll. */
const BETWEEN_POLLS_MS = SECOND / 10;
const NO_TICKET =
  "To get a ticket here, open the Telegram link that came with it. A link works only once: if yours is used up and your ticket is not in this chat, ask the organizer.";
const USER_LINKED =
  "Linked. This chat now hears of each ticket sold for the events that you own or edit. To stop, unlink it under Account in the app.";

function guestOfLink(db: Db, token: string): Promise<GuestRow | undefined> {
  return db
    .selectFrom("guests")
    .selectAll()
    .where("telegramLinkToken", "=", token)
    .executeTakeFirst();
}

/** Whether a ticket is on its way. It spends the token, so a repeated update sends no second. */
async function linkGuest(context: Context, { chatId, token }: TelegramStart): Promise<boolean> {
  const eventId = (await guestOfLink(context.db, token))?.eventId;
  if (!eventId) return false;
  return writeEvent(context, eventId, async (write) => {
    const guest = await guestOfLink(write.db, token);
    if (!guest) return false;
    await linkTelegram(write, guest.id, chatId);
    if (write.event.status === "cancelled") return false;
    const tickets = await write.db
      .selectFrom("tickets")
      .select("id")
      .where("guestId", "=", guest.id)
      .where("closedAt", "is", null)
      .execute();
    const linked = { ...guest, telegramChatId: chatId };
    const posts = tickets.map((ticket) => ({
      ticket,
      guest: linked,
      channel: "telegram" as const,
    }));
    await queueTickets(context, write, posts);
    return posts.length > 0;
  });
}

/** Links each guest or organizer who presses Start, and queues a guest's tickets for that chat. */
export async function followStarts(
  context: Context,
  bot: TelegramBot,
  stop: AbortSignal
): Promise<void> {
  let from: number | undefined;
  while (!stop.aborted) {
    try {
      const { starts, next } = await bot.starts(from, stop);
      const replies = new Map<string, string>();
      for (const start of starts) {
        if (await linkUser(context.db, start)) replies.set(start.chatId, USER_LINKED);
        else if (!(await linkGuest(context, start))) replies.set(start.chatId, NO_TICKET);
      }
      from = next;
      for (const [chatId, reply] of replies) {
        if (stop.aborted) break;
        await bot
          .send(chatId, reply, stop)
          .catch((err: unknown) => context.log.warn({ err }, "A Start got no reply"));
      }
      await pause(BETWEEN_POLLS_MS, stop);
    } catch (err) {
      if (!stop.aborted) context.log.warn({ err }, "Telegram's updates could not be read");
      await pause(AFTER_FAULT_MS, stop);
    }
  }
}
