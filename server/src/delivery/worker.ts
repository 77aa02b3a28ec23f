import type { Context } from "../context";
import type { Routes } from "../http/api";
import { tellOfSales } from "../sale-alerts/teller";
import { mailCourier, paced, telegramCourier } from "./couriers";
import { inOneProcess } from "./lease";
import { runRounds } from "./rounds";
import { followStarts } from "./telegram-starts";

async function deliverMail(context: Context, stop: AbortSignal): Promise<void> {
  const mailer = context.outside.email;
  if (!mailer) return;
  await runRounds(context, mailCourier(mailer), stop);
  mailer.close();
}

/** Telegram allows a bot one poller, and counts its rate limits across all senders. */
async function deliverTelegram(context: Context, stop: AbortSignal): Promise<void> {
  if (!context.outside.telegram) return;
  const bot = paced(context.outside.telegram);
  await inOneProcess(context.db, "telegram", stop, (turn) =>
    Promise.all([
      followStarts(context, bot, turn),
      runRounds(context, telegramCourier(bot), turn),
      tellOfSales(context, bot, turn),
    ])
  );
}

/** On a stop it finishes and records what is under way. */
export const deliveryWorker: Routes = (_api, context) => {
  const stopping = new AbortController();
  let running: Promise<unknown> | undefined;
  return {
    start() {
      running = Promise.allSettled(
        [deliverMail, deliverTelegram].map((deliver) => deliver(context, stopping.signal))
      );
    },
    async stop() {
      stopping.abort();
      await running;
    },
  };
};
