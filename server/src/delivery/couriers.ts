import { setTimeout } from "node:timers/promises";
import { type Channel, SECOND } from "@event-organizer/core";
import type { DeliveryRow } from "../db/sales-tables";
import type { Mailer } from "../outside/mail";
import type { TelegramBot } from "../outside/telegram";
import { type Letter, oneLine } from "./letters";
import { qrImage } from "./qr";

/** Carries one channel's deliveries at the pace that it allows. */
export interface Courier {
  channel: Channel;
  carry(delivery: DeliveryRow, letter: Letter): Promise<void>;
}

/** Leaves the process and the disk to the doors between mails. */
const MAIL_REST_MS = 2;
/** Telegram allows about 30 messages a second, and one a second in each chat. */
const BOT_GAP_MS = SECOND / 25;
const CHAT_GAP_MS = 1.1 * SECOND;

async function qrOf({ code }: Letter): Promise<Buffer | undefined> {
  return code === undefined ? undefined : qrImage(code);
}

export function mailCourier(mailer: Mailer): Courier {
  return {
    channel: "email",
    async carry({ name, address }, letter) {
      await setTimeout(MAIL_REST_MS);
      const { subject, text, html } = letter;
      const to = { name: oneLine(name), address };
      await mailer.send({ to, subject, text, html, qr: await qrOf(letter) });
    },
  };
}

export function telegramCourier(bot: TelegramBot): Courier {
  const freeAt = new Map<string, number>();
  let turn = 0;
  return {
    channel: "telegram",
    async carry({ address }, letter) {
      const photo = await qrOf(letter);
      const now = Date.now();
      for (const [chat, time] of freeAt) if (time < now) freeAt.delete(chat);
      turn = Math.max(turn + BOT_GAP_MS, freeAt.get(address) ?? now);
      freeAt.set(address, turn + CHAT_GAP_MS);
      await setTimeout(turn - now);
      await bot.send(address, letter.chat, photo);
    },
  };
}
