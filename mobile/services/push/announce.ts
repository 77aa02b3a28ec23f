import { formatMoney } from "@event-organizer/core";
import type { Notifier, PushGateway } from "./gateway";

/** Shows each sale as a notification, until the result is called. */
export function announceSales(gateway: PushGateway, notifier: Pick<Notifier, "show">): () => void {
  return gateway.onReceive(({ id, eventTitle, amountMinor, currency }) => {
    const body = `Ticket sold: ${formatMoney(amountMinor, currency)}`;
    notifier.show({ id, title: eventTitle, body }).catch(console.warn);
  });
}
