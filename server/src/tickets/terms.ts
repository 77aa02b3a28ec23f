import { currentWave, formatMoney, type Issue } from "@event-organizer/core";
import { ApiError, notFound } from "../errors";
import type { StockedType } from "../events/view";
import type { EventWrite } from "../events/write";
import { closeTickets, type NewTicket } from "../store/tickets";
import { findTicket } from "./read";
import { STATUS_PHRASES } from "./status-words";

/** What a mode of issuing decides about the new ticket. `guestId` is a guest it may keep. */
export type Terms = Omit<NewTicket, "ticketTypeId" | "source" | "guestId"> & { guestId?: string };

type Agree = (write: EventWrite, issue: Issue, type: StockedType) => Terms | Promise<Terms>;

function requirePlace({ name, sold, capacity }: StockedType): void {
  if (sold >= capacity) throw new ApiError("sold_out", `${name} is sold out`);
}

const invitation: Agree = ({ now }, { overCapacity }, type) => {
  if (!overCapacity) requirePlace(type);
  return { amountPaidMinor: 0, soldAt: now };
};

async function requireFreeCode({ db, event }: EventWrite, code: string): Promise<void> {
  const holder = await db
    .selectFrom("tickets")
    .select("id")
    .where("eventId", "=", event.id)
    .where("code", "=", code)
    .executeTakeFirst();
  if (holder) throw new ApiError("conflict", "Another ticket of the event has that code");
}

const cash: Agree = async (write, issue, type) => {
  const { event, now } = write;
  const { code } = issue;
  if (code) await requireFreeCode(write, code);
  requirePlace(type);
  const wave = currentWave(type.waves, Date.parse(now));
  if (!wave) throw new ApiError("no_price", `Every price wave of ${type.name} has ended`);
  const { priceMinor } = wave;
  const price = formatMoney(priceMinor, event.currency);
  if ((issue.expectedPriceMinor ?? priceMinor) !== priceMinor) {
    throw new ApiError("conflict", `The price is now ${price}`);
  }
  const cashReceivedMinor = issue.cashReceivedMinor ?? priceMinor;
  if (cashReceivedMinor < priceMinor) {
    throw new ApiError("invalid", `The cash received is less than the price, ${price}`);
  }
  return { code, amountPaidMinor: priceMinor, cashReceivedMinor, waveId: wave.id, soldAt: now };
};

const exchange: Agree = async (write, issue, type) => {
  const old = await findTicket(write.db, issue.replacesTicketId ?? "");
  if (old?.eventId !== write.event.id) throw notFound("ticket to replace");
  if (old.status !== "valid") {
    throw new ApiError(
      "conflict",
      `That ticket ${STATUS_PHRASES[old.status]}, so it cannot be exchanged`
    );
  }
  if (old.refundPending) {
    throw new ApiError(
      "conflict",
      "That ticket has a refund pending. Wait for the payment service"
    );
  }
  if (old.ticketTypeId !== type.id) requirePlace(type);
  await closeTickets(write, [old], "void");
  const { amountPaidMinor, paymentRef, soldTicketId, soldAt, guestId, orderId } = old;
  const sale = { amountPaidMinor, paymentRef, soldTicketId, soldAt, replacesTicketId: old.id };
  return issue.guest ? sale : { ...sale, guestId, orderId };
};

export const AGREE_TERMS: Record<Issue["mode"], Agree> = { invitation, cash, exchange };
