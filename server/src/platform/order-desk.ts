import { currentWave, type Order, type OrderResults } from "@event-organizer/core";
import type { EventRow } from "../db/tables";
import type { StockedType } from "../events/view";
import type { NewTicket } from "../store/tickets";
import { orderTicketId } from "./ticket-ids";

type Result = OrderResults["orders"][number];

export interface Rejection {
  rejected: NonNullable<Result["rejected"]>;
  message: string;
}

/** Judges one call's orders in turn, against the stock as the earlier ones leave it. */
export class OrderDesk {
  readonly #types: Map<string, StockedType>;

  constructor(
    private readonly event: EventRow,
    stock: readonly StockedType[],
    private readonly takenCodes: Set<string>
  ) {
    this.#types = new Map(stock.map((type) => [type.id, type]));
  }

  rejectionOf({ tickets }: Order, overCapacity: boolean): Rejection | null {
    const { status, currency } = this.event;
    const invalid = (message: string): Rejection => ({ rejected: "invalid", message });
    if (status !== "published") {
      return { rejected: "conflict", message: `A ${status} event sells no tickets` };
    }
    const codes = new Set<string>();
    const wanted = new Map<StockedType, number>();
    for (const { ticketTypeId, code, currency: paidIn } of tickets) {
      const type = this.#types.get(ticketTypeId);
      if (!type) return invalid(`The event has no ticket type ${ticketTypeId}`);
      if (paidIn !== currency) return invalid(`The event sells in ${currency}, not ${paidIn}`);
      if (code && (this.takenCodes.has(code) || codes.has(code))) {
        return invalid("Another ticket of the event has that code");
      }
      if (code) codes.add(code);
      wanted.set(type, (wanted.get(type) ?? 0) + 1);
    }
    if (overCapacity) return null;
    for (const [{ name, sold, capacity }, count] of wanted) {
      if (sold + count > capacity) {
        return {
          rejected: "sold_out",
          message: `${name} has ${Math.max(0, capacity - sold)} left`,
        };
      }
    }
    return null;
  }

  take(order: Order, guestId: string, soldAt: string): NewTicket[] {
    return order.tickets.map(({ ticketTypeId, amountPaidMinor, code }, place) => {
      const type = this.#types.get(ticketTypeId);
      const wave = currentWave(type?.waves ?? [], Date.parse(soldAt));
      if (type) type.sold++;
      if (wave) wave.sold++;
      if (code) this.takenCodes.add(code);
      return {
        id: orderTicketId(guestId, place),
        ticketTypeId,
        guestId,
        code,
        source: "online",
        amountPaidMinor,
        paymentRef: order.paymentRef,
        orderId: order.id,
        waveId: wave?.id,
        issuedAt: soldAt,
        soldAt,
      };
    });
  }
}
