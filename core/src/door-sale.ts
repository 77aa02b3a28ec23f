import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { isOver } from "./days";
import { sign } from "./entry";
import type { Role } from "./roles";
import type { DoorSale } from "./schemas/door-sales";
import type { Event, TicketType } from "./schemas/events";

/** With its seller's key for the event, as an entry is. */
export function signSale(key: string, sale: DoorSale): string {
  const { id, code, ticketTypeId, priceMinor, soldAt, userId, guest } = sale;
  const contacts = [guest.name, guest.email, guest.phone, guest.telegramHandle];
  return sign(key, ["sale", id, code, ticketTypeId, priceMinor, soldAt, userId, ...contacts]);
}

/** The same on the phone and on the server, whichever stores the sale first. */
export function saleGuestId(saleId: string): string {
  return `sale-${bytesToHex(sha256(utf8ToBytes(saleId))).slice(0, 24)}`;
}

export function maySell(role: Role, type: { soldAtDoor: boolean | number }): boolean {
  return role !== "door" || Boolean(type.soldAtDoor);
}

/** Why an event issues no tickets at that time, or null. */
export function whyNotOnSale(event: Pick<Event, "status" | "endsAt">, at: string): string | null {
  if (event.status === "draft") return "This event is a draft. Publish it first";
  if (event.status === "cancelled") return "This event is cancelled";
  return isOver(event, Date.parse(at)) ? "This event is over" : null;
}

/**
 * The prices of the next `count` tickets as a phone knows them, and fewer once every wave has
 * closed. The server has said which wave was open and what was left in it. From there waves close
 * by the time, and fill up with `uncounted`: the prices of the sales that it had not heard of then.
 */
export function nextPrices(
  { waves, currentWave }: TicketType,
  uncounted: readonly number[],
  now: string,
  count: number
): number[] {
  const prices: number[] = [];
  const placed = new Map<number, number>();
  for (const wave of currentWave ? waves.slice(currentWave.order) : []) {
    if (wave.endsAt !== null && wave.endsAt <= now) continue;
    const places =
      (wave.id === currentWave?.id ? currentWave.left : wave.quantityLimit) ?? Infinity;
    const inEarlierWaves = placed.get(wave.priceMinor) ?? 0;
    const atItsPrice = uncounted.filter((price) => price === wave.priceMinor).length;
    const taken = Math.min(places, atItsPrice - inEarlierWaves);
    placed.set(wave.priceMinor, inEarlierWaves + taken);
    let left = places - taken;
    while (left-- > 0 && prices.length < count) prices.push(wave.priceMinor);
  }
  return prices;
}
