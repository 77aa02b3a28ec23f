import {
  asSeenBy,
  type DoorSale,
  type Event,
  formatMoney,
  type Issued,
  SECOND,
  sign,
  signSale,
  walkUpSchema,
  whyNotOnSale,
} from "@event-organizer/core";
import { failedWith, isOutOfReach, messageOf } from "../api/failure";
import type { Engine } from "../engine";
import type { DoorApi } from "../ports";
import { PRIORITY } from "../store/database";
import { openQueue } from "../store/queue";
import { addSales, ticketOfSale } from "../store/sales";
import type { CashOrder, Offer, SaleOutcome, SoldTicket } from "../till-types";
import { readOffers } from "../views/till";

/** How long a guest is kept waiting for the server's word. */
const ANSWER_WITHIN_MS = 3 * SECOND;

/** Why the order cannot be sold, as far as the phone knows. */
export function obstacleToSale(offer: Offer | undefined, prices: readonly number[]): string | null {
  if (!offer) return "That ticket type is not sold at the door";
  const { type, left } = offer;
  if (left === 0) return `${type.name} is sold out`;
  if (left < prices.length) return `${type.name} has only ${left} left`;
  if (offer.prices.length < Math.max(1, prices.length))
    return `${type.name} has no price wave on sale`;
  const moved = offer.prices.find((price, index) => price !== (prices[index] ?? price));
  return moved === undefined
    ? null
    : `The price is now ${formatMoney(moved, type.waves[0]?.currency ?? "")}`;
}

/** Null when the server gives no answer in time. It may have issued the ticket all the same. */
async function askServer(
  { clock }: Engine,
  api: DoorApi,
  event: Event,
  { id, code, ticketTypeId, priceMinor, guest }: DoorSale
): Promise<Issued | null> {
  const deadline = new AbortController();
  const cancel = clock.after(ANSWER_WITHIN_MS, () => deadline.abort());
  const issue = {
    id,
    code,
    ticketTypeId,
    guest,
    eventId: event.id,
    expectedPriceMinor: priceMinor,
  };
  try {
    return await api.issueTicket({ ...issue, mode: "cash" }, deadline.signal);
  } catch (error) {
    if (isOutOfReach(error) || failedWith(error, "internal", "rate_limited")) return null;
    throw error;
  } finally {
    cancel();
  }
}

/**
 * Sells an order's tickets one by one. While `api` is given and answers, the server decides. From
 * its first silence on, each sale is queued under the id and code that the server was or would have
 * been sent, so it is one ticket whichever way it arrives. Every sale is kept on the phone.
 */
export async function sell(
  engine: Engine,
  api: DoorApi | null,
  eventId: string,
  { ticketTypeId, prices, guest }: CashOrder
): Promise<SaleOutcome> {
  const { database, events, phone } = engine;
  const event = events.get(eventId);
  const { userId } = phone.record;
  const key = events.keysOf(eventId)?.member;
  const sold: SoldTicket[] = [];
  if (!event || !userId) return { sold, refusal: "This phone no longer has that event" };
  // Unsigned, the cash would count as that of whoever delivers the sale.
  if (!key) return { sold, refusal: "Wait until this phone has begun to get the ticket list" };

  try {
    const offers = await database.alone(PRIORITY.verdict, (sql) => readOffers(engine, sql, event));
    const offer = offers.find(({ type }) => type.id === ticketTypeId);
    const refusal = whyNotOnSale(event, phone.now()) ?? obstacleToSale(offer, prices);
    if (refusal) return { sold, refusal };

    for (const priceMinor of prices) {
      const sale: DoorSale = {
        id: engine.newId(),
        // An id holds fewer than 128 random bits, so two go into a code.
        code: sign(engine.newId(), [engine.newId()]),
        ticketTypeId,
        typeName: offer?.type.name,
        priceMinor,
        soldAt: phone.now(),
        guest: walkUpSchema.parse(guest),
        userId,
      };
      sale.signature = signSale(key, sale);
      const asksServer = api !== null && !sold.at(-1)?.isQueued;
      const issued = asksServer ? await askServer(engine, api, event, sale) : null;
      const delivery = issued ? "logged" : "pending";
      await database
        .write(PRIORITY.verdict, async (tx) => {
          await openQueue(tx, event);
          await addSales(tx, event, [{ sale, origin: "here", delivery }]);
          await phone.saveOffset(tx);
        })
        .catch((error: unknown) => {
          // An issued ticket exists whether or not this phone can store it.
          if (issued) return;
          const doubt = asksServer ? " The server may have it: look under Guests." : "";
          throw new Error(`The sale was not saved.${doubt} Free some storage. ${messageOf(error)}`);
        });
      const ticket = issued?.ticket ?? asSeenBy(event.role, ticketOfSale(event, sale));
      sold.push({
        ticket,
        priceMinor,
        isQueued: !issued,
        telegramLink: issued?.telegramLink ?? null,
      });
    }
    return { sold, refusal: null };
  } catch (error) {
    return { sold, refusal: messageOf(error) };
  }
}
