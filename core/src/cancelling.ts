import type { Ticket } from "./schemas/tickets";
import { isClosed } from "./settle";

/**
 * An invitation, an imported ticket or a free cash sale, or what one of them was exchanged for. For
 * organizers only, since door staff are not told a ticket's payment.
 */
export function isCancellable({ status, refundable, paid, paymentRef }: Ticket): boolean {
  return !isClosed(status) && (!refundable || (!paid && paymentRef === null));
}
