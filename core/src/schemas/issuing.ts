import { z } from "zod";
import { ownCodeField } from "./door-sales";
import { amountField, idField } from "./fields";
import { guestInputSchema, guestSchema } from "./guests";
import { channelSchema } from "./messages";
import { ticketSchema } from "./tickets";

export const issueModeSchema = z.enum(["invitation", "exchange", "cash"]);
export type IssueMode = z.infer<typeof issueModeSchema>;

export const issueSchema = z
  .object({
    id: idField.nullish(),
    eventId: idField,
    ticketTypeId: idField,
    mode: issueModeSchema,
    /** For a cash sale, the code that the phone made. */
    code: ownCodeField.nullish(),
    /** A cash sale needs none, and an exchange keeps its guest by default. */
    guest: guestInputSchema.nullish(),
    replacesTicketId: idField.nullish(),
    /** Without it, the exact price. */
    cashReceivedMinor: amountField.nullish(),
    overCapacity: z.boolean().nullish(),
    /** The price that the screen showed. */
    expectedPriceMinor: amountField.nullish(),
  })
  .refine(({ mode, guest }) => mode !== "invitation" || guest, {
    path: ["guest"],
    error: "Enter the guest's name",
  })
  .refine(({ mode, replacesTicketId }) => mode !== "exchange" || replacesTicketId, {
    path: ["replacesTicketId"],
    error: "Choose the ticket to replace",
  });
export type Issue = z.output<typeof issueSchema>;

export const issuedSchema = z.object({
  ticket: ticketSchema,
  /** The ticket that an exchange voided. */
  replaced: ticketSchema.nullable(),
  guest: guestSchema,
  changeMinor: z.number().nullable(),
  telegramLink: z.string().nullable(),
});
export type Issued = z.infer<typeof issuedSchema>;

export const refundSchema = z.object({ confirmUsed: z.boolean().nullish() });
export const refundedSchema = z.object({ ticket: ticketSchema });

export const resendSchema = z.object({ channel: channelSchema });
