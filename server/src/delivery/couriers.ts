import { setTimeout } from "node:timers/promises";
import { type Channel, SECOND } from "@event-organizer/core";
import type { DeliveryRow } from "../db/sales-tables";
import { MAIL_CONNECTIONS, type Mailer } from "../outside/mail";
import type { TelegramBot } from "../outside/telegram";
import { type Letter, oneLine } from "./letters";
import { qrImage } from "./qr";

/** Carries one channel's deliveries, a few at once, with a rest between rounds. */
export interface Courier {
  channel: Channel;
  atOnce: number;
  restMs: number;
  carry(delivery: DeliveryRow, letter: Letter): Promise<void>;
}

/** Telegram allows a message a second in each chat. */
const CHAT_GAP_MS = 1.1 * SECOND;

async function qrOf({ code }: Letter): Promise<Buffer | undefined> {
  return code === undefined ? undefined : qrImage(code);
}

export function mailCourier(mailer: Mailer): Courier {
  return {
    channel: "email",
    atOnce: MAIL_CONNECTIONS,
    // Leaves most of the process's time to the doors.
    restMs: 20,
    async carry({ name, address }, letter) {
      const { subject, text, html } = letter;
      const to = { name: oneLine(name), address };
      await mailer.send({ to, subject, text, html, qr: await qrOf(letter) });
    },
  };
}

export function telegramCourier(bot: TelegramBot): Courier {
  const freeAt = new Map<string, number>();
  return {
    channel: "telegram",
    // At most 25 a second, where Telegram allows about 30.
    atOnce: 5,
    restMs: SECOND / 5,
    async carry({ address }, letter) {
      const photo = await qrOf(letter);
      const now = Date.now();
      for (const [chat, time] of freeAt) if (time < now) freeAt.delete(chat);
      const turn = freeAt.get(address) ?? now;
      freeAt.set(address, turn + CHAT_GAP_MS);
      await setTimeout(turn - now);
      await bot.send(address, letter.chat, photo);
    },
  };
}
