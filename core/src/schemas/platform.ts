import { z } from "zod";
import { isUsableCode, readCode } from "../code";
import { LIMITS } from "../limits";
import { batchOf } from "./batch";
import { buyerSchema } from "./buyer";
import {
  amountField,
  currencyField,
  dateField,
  idField,
  instantField,
  requiredText,
} from "./fields";

export const orderSchema = z.object({
  id: idField,
  paymentRef: requiredText(200, "Name the payment"),
  orderedAt: instantField.nullish(),
  guest: buyerSchema,
  tickets: z
    .array(
      z.object({
        ticketTypeId: idField,
        amountPaidMinor: amountField,
        currency: currencyField,
        code: z
          .string()
          .overwrite(readCode)
          .refine(isUsableCode, "A code is 4 to 1,000 printable characters, in at most 2,000 bytes")
          .nullish(),
      })
    )
    .min(1)
    .max(LIMITS.batchItems),
});
export type Order = z.output<typeof orderSchema>;

export const orderBatchSchema = z.object({
  eventId: idField,
  /** False loads the orders without mail or notifications. */
  deliver: z
    .boolean()
    .nullish()
    .transform((deliver) => deliver ?? true),
  /** For orders that had their tickets before a restore, whose places may since have been sold. */
  overCapacity: z.boolean().nullish(),
  orders: batchOf(orderSchema, "id"),
});
export type OrderBatch = z.output<typeof orderBatchSchema>;

export const orderResultsSchema = z.object({
  orders: z.array(
    z.object({
      id: z.string().nullable(),
      tickets: z.array(z.object({ id: z.string(), code: z.string() })),
      rejected: z.enum(["sold_out", "invalid", "conflict"]).nullable(),
      /** The cause of a rejection, in words. */
      message: z.string().nullable(),
      /** The guest's contacts that the server cannot use. The tickets are made all the same. */
      unusable: z.array(z.enum(["email", "phone"])),
    })
  ),
});
export type OrderResults = z.infer<typeof orderResultsSchema>;

export const platformRefundSchema = z.object({ ticketId: idField });

export const visitsSchema = z.object({
  eventId: idField,
  date: dateField,
  pageVisits: z.int().min(0).max(LIMITS.pageVisits),
});
