import { type Event, formatMoney, rulesOf } from "@event-organizer/core";
import { z } from "zod";
import { readCached, writeCached } from "@/services/user-cache";
import { getDoor } from "@/stores/door";
import type { WalkUp } from "@/stores/walk-up";
import { joinParts } from "@/utils/words";
import type { Completed, Order } from "./completed";

const lastTypeKey = (eventId: string): string => `last-type:${eventId}`;

export async function lastSoldType(eventId: string): Promise<string | undefined> {
  return (await readCached(lastTypeKey(eventId), z.string()).catch(() => null)) ?? undefined;
}

/** Throws only when nothing was sold. */
export async function sellForCash({ issue, prices, checkIn }: Order): Promise<Completed> {
  const { eventId, ticketTypeId, guest, cashReceivedMinor } = issue;
  const door = getDoor();
  const { sold, refusal } = await door.sell(eventId, { ticketTypeId, prices, guest });
  if (sold.length === 0) throw new Error(refusal ?? "Nothing was sold");
  writeCached(lastTypeKey(eventId), ticketTypeId).catch(console.warn);

  const admitted = checkIn ? sold : [];
  const paidMinor = sold.reduce((sum, { priceMinor }) => sum + priceMinor, 0);
  return {
    issue,
    tickets: sold,
    outcomes: await Promise.all(
      admitted.map(({ ticket }) => door.scan(eventId, ticket.code, { manual: true }))
    ),
    paidMinor,
    changeMinor: (cashReceivedMinor ?? paidMinor) - paidMinor,
    shortfall: refusal && `Only ${sold.length} of ${prices.length} sold. ${refusal}.`,
  };
}

/** Null where the seller has more to see than a banner holds, or the guest will need their code. */
export function asWalkUp(event: Event, completed: Completed): WalkUp | null {
  const { issue, outcomes, paidMinor, changeMinor, shortfall } = completed;
  const { admits, reentry } = rulesOf(event, issue.ticketTypeId);
  const needsCode = admits === "daily" || reentry || !!issue.guest?.telegramHandle;
  if (outcomes.length === 0 || shortfall || needsCode) return null;
  const money = (minor: number): string => formatMoney(minor, event.currency);
  const detail = joinParts(
    `Sold for ${money(paidMinor)}`,
    changeMinor > 0 && `${money(changeMinor)} change`
  );
  return { outcomes, detail };
}
