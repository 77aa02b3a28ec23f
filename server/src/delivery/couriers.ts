import { setTimeout } from "node:timers/promises";
import { type Channel, SECOND } from "@event-organizer/core";
import type { DeliveryRow } from "../db/delivery-tables";
import { MAIL_CONNECTIONS, type Mailer } from "../outside/mail";
import type { Watch } from "../outside/send-failure";
import type { TelegramBot } from "../outside/telegram";
import { type Letter, type Letterhead, oneLine } from "./letters";
import { qrImage } from "./qr";

/** Carries one channel's deliveries at the pace that it allows. */
export interface Courier {
  channel: Channel;
  /** How many it can carry at once. */
  lanes: number;
  carry(delivery: DeliveryRow, letter: Letter & Letterhead, watch: Watch): Promise<void>;
}

/** Telegram allows about 30 messages a second, and one a second in each chat. */
const BOT_GAP_MS = SECOND / 25;
const CHAT_GAP_MS = 1.1 * SECOND;

async function qrOf({ code }: Letter): Promise<Buffer | undefined> {
  return code === undefined ? undefined : qrImage(code);
}

export function mailCourier(mailer: Mailer): Courier {
  return {
    channel: "email",
    lanes: MAIL_CONNECTIONS,
    async carry({ id, name, address }, letter, watch) {
      const { subject, text, html, organizer, replyAddress } = letter;
      const to = { name: oneLine(name), address };
      const replyTo = replyAddress
        ? { name: oneLine(organizer), address: replyAddress }
        : undefined;
      await mailer.send({ id, to, replyTo, subject, text, html, qr: await qrOf(letter) }, watch);
    },
  };
}

/** The same bot, with all that it sends kept within Telegram's rates. */
export function paced(bot: TelegramBot): TelegramBot {
  const freeAt = new Map<string, number>();
  let turn = 0;
  return {
    ...bot,
    async send(chatId, ...message) {
      const now = performance.now();
      for (const [chat, time] of freeAt) if (time < now) freeAt.delete(chat);
      turn = Math.max(turn + BOT_GAP_MS, freeAt.get(chatId) ?? now);
      freeAt.set(chatId, turn + CHAT_GAP_MS);
      await setTimeout(turn - now);
      await bot.send(chatId, ...message);
    },
  };
}

export function telegramCourier(bot: TelegramBot): Courier {
  return {
    channel: "telegram",
    lanes: 1,
    carry: async ({ address }, letter, { signal }) =>
      bot.send(address, letter.chat, signal, await qrOf(letter)),
  };
}
