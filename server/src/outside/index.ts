import type { Channel } from "@event-organizer/core";
import type { FastifyBaseLogger } from "fastify";
import type { Settings } from "../settings";
import { type Mailer, smtpMailer } from "./mail";
import { type Payments, paymentService } from "./payments";
import { type TelegramBot, telegramBot } from "./telegram";

/** A service that is not set up is null. */
export interface Outside {
  email: Mailer | null;
  telegram: TelegramBot | null;
  payments: Payments | null;
}

export const NOT_SET_UP: Record<Channel, string> = {
  email: "Email is not set up on this server",
  telegram: "Telegram is not set up on this server",
};

export function connectOutside(
  { mail, telegram, payments }: Settings,
  log: FastifyBaseLogger
): Outside {
  return {
    email: mail && smtpMailer(mail.url, mail.from),
    telegram: telegram && telegramBot(telegram.token, telegram.apiRoot),
    payments: payments && paymentService(payments.refundUrl, payments.refundKey, log),
  };
}
