import { formatMoney } from "@event-organizer/core";
import { countOf } from "@/utils/words";
import type { Notifier, PushGateway } from "./gateway";

/** Shows what the gateway receives as notifications, until the result is called. */
export function announceSales(gateway: PushGateway, notifier: Pick<Notifier, "show">): () => void {
  return gateway.onReceive(({ id, eventTitle, tickets, amountMinor, currency }) => {
    const sold = tickets > 1 ? countOf(tickets, "ticket") : "Ticket";
    const body = `${sold} sold: ${formatMoney(amountMinor, currency)}`;
    notifier.show({ id, title: eventTitle, body }).catch(console.warn);
  });
}
