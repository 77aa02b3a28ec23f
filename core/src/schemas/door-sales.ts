import { z } from "zod";
import { isTicketCode, readCode } from "../code";
import { buyerSchema } from "./buyer";
import { amountField, idField, instantField, text } from "./fields";
import type { GuestInput } from "./guests";

export const WALK_UP_NAME = "Walk-up";

export const ownCodeField = z
  .string()
  .overwrite(readCode)
  .refine(isTicketCode, "A code is 32 hexadecimal digits");

/** Cash has been taken, so nothing about the guest refuses a sale. Reading it again changes nothing. */
export const walkUpSchema = buyerSchema.transform(
  ({ name, email, phone, telegramHandle }): GuestInput => ({
    name: name ?? WALK_UP_NAME,
    email,
    phone,
    telegramHandle,
  })
);

/** A cash sale that a phone has made. It stands by itself, so any member may deliver it. */
export const doorSaleSchema = z.object({
  /** The ticket's. */
  id: idField,
  code: ownCodeField,
  ticketTypeId: idField,
  priceMinor: amountField,
  soldAt: instantField,
  guest: walkUpSchema,
  /** Lets the server bring back a type that a restore has made it forget. */
  typeName: text(200).nullish(),
  /** The seller, where `signature` is theirs. Otherwise the sale is its sender's. */
  userId: idField.nullish(),
  signature: z.string().max(128).nullish(),
});
export type DoorSale = z.output<typeof doorSaleSchema>;
