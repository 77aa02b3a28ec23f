import { z } from "zod";
import { type GuestInput, guestInputSchema, NAME_LENGTH } from "./guests";

/** Longer than any usable contact, so that cutting never makes one. */
const CONTACT_LENGTH = 300;
const UNREADABLE = /[\p{Cc}\p{Cs}]/gu;

export interface Buyer extends Omit<GuestInput, "name"> {
  name: string | null;
  /** As it was sent. Nothing is delivered to it. */
  unusableEmail: string | null;
  unusablePhone: string | null;
}

function typed(value: unknown, most: number): string | null {
  const isText = typeof value === "string" || typeof value === "number";
  return (isText && String(value).trim().slice(0, most).replace(UNREADABLE, "").trim()) || null;
}

const sentSchema = z.object({
  name: z.unknown().optional(),
  email: z.unknown().optional(),
  phone: z.unknown().optional(),
  telegramHandle: z.unknown().optional(),
});

/** Whoever has paid gets their ticket, whatever they typed into the shop's form. */
export const buyerSchema = sentSchema.nullish().transform((sent): Buyer => {
  const { shape } = guestInputSchema;
  const sentEmail = typed(sent?.email, CONTACT_LENGTH);
  const sentPhone = typed(sent?.phone, CONTACT_LENGTH);
  const email = shape.email.safeParse(sentEmail).data ?? null;
  const phone = shape.phone.safeParse(sentPhone).data ?? null;
  return {
    name: typed(sent?.name, NAME_LENGTH),
    email,
    phone,
    telegramHandle: shape.telegramHandle.safeParse(sent?.telegramHandle).data ?? null,
    unusableEmail: email ? null : sentEmail,
    unusablePhone: phone ? null : sentPhone,
  };
});
