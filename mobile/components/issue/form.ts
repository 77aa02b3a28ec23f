import {
  formatMoney,
  type GuestInput,
  guestInputSchema,
  type IssueMode,
  parsePrice,
  may,
  type Role,
  type Ticket,
  type TicketType,
  WALK_UP_NAME,
} from "@event-organizer/core";
import { z } from "zod";

export interface IssueValues {
  name: string;
  email: string;
  phone: string;
  telegramHandle: string;
  cash: string;
}

export interface IssueDetails {
  /** Null keeps an exchanged ticket's guest. */
  guest: GuestInput | null;
  cashReceivedMinor: number | null;
}

export interface IssueTerms {
  mode: IssueMode;
  keepsGuest: boolean;
  /** Of all the tickets. */
  priceMinor: number;
  currency: string;
}

export const BLANK_ISSUE: IssueValues = {
  name: "",
  email: "",
  phone: "",
  telegramHandle: "",
  cash: "",
};

export function placesLeft(type: TicketType): number {
  return Math.max(0, type.capacity - type.sold);
}

/** Why this type cannot be issued in this way, as far as the phone knows. */
export function obstacleTo(
  mode: IssueMode,
  type: TicketType,
  role: Role,
  replaced: Ticket | null
): string | null {
  if (mode === "cash" && !type.currentWave) return `${type.name} has no price wave on sale.`;
  if (placesLeft(type) > 0) return null;
  if (mode === "exchange" && replaced?.ticketTypeId === type.id) return null;
  if (mode !== "invitation") return `${type.name} is sold out.`;
  return may(role, "exceedCapacity")
    ? null
    : `${type.name} is sold out. Only the owner can invite more.`;
}

/** An empty field means the exact price. */
export function readCash(
  typed: string,
  { priceMinor, currency }: Pick<IssueTerms, "priceMinor" | "currency">
): ReturnType<typeof parsePrice> {
  if (typed.trim() === "") return { minor: priceMinor };
  const cash = parsePrice(typed, currency);
  if (cash.minor === undefined || cash.minor >= priceMinor) return cash;
  return { error: `That is ${formatMoney(priceMinor - cash.minor, currency)} short` };
}

export function issueFormSchema(terms: IssueTerms): z.ZodType<IssueDetails, IssueValues> {
  return z.custom<IssueValues>().transform((values, context) => {
    const refuse = (path: PropertyKey[], message: string): void =>
      context.addIssue({ code: "custom", path, message });

    const name = values.name.trim() || (terms.mode === "cash" ? WALK_UP_NAME : "");
    const guest = terms.keepsGuest ? null : guestInputSchema.safeParse({ ...values, name });
    guest?.error?.issues.forEach(({ path, message }) => refuse(path, message));
    const cash = terms.mode === "cash" ? readCash(values.cash, terms) : null;
    if (cash?.error) refuse(["cash"], cash.error);
    return { guest: guest?.data ?? null, cashReceivedMinor: cash?.minor ?? null };
  });
}
