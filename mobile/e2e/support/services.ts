import { type Mailbox, startMailbox } from "../../../server/tests/support/mailbox";
import {
  type PaymentService,
  startPaymentService,
} from "../../../server/tests/support/payment-service";
import { startTelegramApi, type TelegramApi } from "../../../server/tests/support/telegram-api";
import { test as base } from "./fixtures";

interface Services {
  mailbox: Mailbox;
  payments: PaymentService;
  telegram: TelegramApi;
}

/** Tests whose server has mail, Telegram and the payment service set up. */
export const test = base.extend<{ services: Services }>({
  // oxlint-disable-next-line no-empty-pattern
  async services({}, provide) {
    const services = {
      mailbox: await startMailbox(),
      payments: await startPaymentService(),
      telegram: await startTelegramApi(),
    };
    await provide(services);
    await Promise.all(Object.values(services).map((service) => service.close()));
  },
  serverOptions: ({ services: { mailbox, payments, telegram } }, provide) =>
    provide({ env: { ...mailbox.env, ...payments.env, ...telegram.env } }),
});
