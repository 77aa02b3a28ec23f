import { SECOND } from "@event-organizer/core";
import type { Context } from "../context";
import type { Db, GuestRow } from "../db/tables";
import { writeEvent } from "../events/write";
import type { TelegramBot, TelegramStart } from "../outside/telegram";
import { linkTelegram } from "../store/guests";
import { queueTickets } from "./outbox";
import { pause } from "./pause";

const AFTER_FAULT_MS = 3 * SECOND;
/** Keeps the loop calm if a proxy answers at once instead of holding the poll. */
const BETWEEN_POLLS_MS = SECOND / 10;

function guestOfLink(db: Db, token: string): Promise<GuestRow | undefined> {
  return db
    .selectFrom("guests")
    .selectAll()
    .where("telegramLinkToken", "=", token)
    .executeTakeFirst();
}

/** Linking spends the token, so an update that Telegram repeats after a restart does nothing. */
async function link(context: Context, { chatId, token }: TelegramStart): Promise<void> {
  const eventId = (await guestOfLink(context.db, token))?.eventId;
  if (!eventId) return;
  await writeEvent(context, eventId, async (write) => {
    const guest = await guestOfLink(write.db, token);
    if (!guest) return;
    await linkTelegram(write, guest.id, chatId);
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
  });
}

/** Links each guest who presses Start, and queues their tickets for that chat. */
export async function followStarts(
  context: Context,
  bot: TelegramBot,
  stop: AbortSignal
): Promise<void> {
  let from: number | undefined;
  while (!stop.aborted) {
    try {
      const { starts, next } = await bot.starts(from, stop);
      for (const start of starts) await link(context, start);
      from = next;
      await pause(BETWEEN_POLLS_MS, stop);
    } catch (err) {
      if (!stop.aborted) context.log.warn({ err }, "Telegram's updates could not be read");
      await pause(AFTER_FAULT_MS, stop);
    }
  }
}
