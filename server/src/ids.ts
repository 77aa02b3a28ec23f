import { hash, randomBytes, randomInt, timingSafeEqual } from "node:crypto";

const base36 = (value: number, width: number): string => value.toString(36).padStart(width, "0");

const processTag = base36(randomInt(36 ** 6), 6);
let second = 0;
let counter = 0;

/** Ordered by time, with a long shared prefix, so ids compress and index well. Not a secret. */
export function newId(): string {
  const now = Math.floor(Date.now() / 1000);
  if (now > second) [second, counter] = [now, 0];
  return base36(second, 7) + processTag + base36(counter++, 4);
}

export function newTicketCode(): string {
  return randomBytes(16).toString("hex");
}

/** Unguessable, and safe in an address. */
export function newSecret(bytes = 24): string {
  return randomBytes(bytes).toString("base64url");
}

export function sha256(text: string): string {
  return hash("sha256", text);
}

/** Its time tells nothing of the right one but its length. */
export function isSameSecret(given: string, right: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(right)];
  return a.length === b.length && timingSafeEqual(a, b);
}
