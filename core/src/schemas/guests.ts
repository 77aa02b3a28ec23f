import { z } from "zod";
import { latinDigits } from "../digits";
import { LIMITS } from "../limits";
import { clampedCount, emailField, optionalText, requiredText, text } from "./fields";
import { channelSchema } from "./messages";
import { directionSchema, scanResultSchema, ticketSchema } from "./tickets";

export const guestFilterSchema = z.enum(["all", "checkedIn", "notCheckedIn", "refunded"]);
export type GuestFilter = z.infer<typeof guestFilterSchema>;

const telegramHandleField = z
  .string()
  .overwrite((typed) => typed.replace(/^(?:@|(?:https?:\/\/)?t\.me\/)/i, ""))
  .regex(/^\w{4,32}$/, "Enter a Telegram handle, such as @name");

const phoneField = text(40).refine(
  (typed) => /(?:\d\D*){3}/.test(latinDigits(typed.normalize("NFKC"))),
  "Enter a phone number, such as +49 170 1234567"
);

export const NAME_LENGTH = 200;

export const guestInputSchema = z.object({
  name: requiredText(NAME_LENGTH, "Enter the guest's name"),
  email: optionalText(emailField),
  phone: optionalText(phoneField),
  telegramHandle: optionalText(telegramHandleField),
});
export type GuestInput = z.output<typeof guestInputSchema>;

/** A blank or null contact or note removes it. */
export const guestCorrectionSchema = guestInputSchema
  .pick({ name: true, email: true, phone: true })
  .extend({ note: optionalText(text(200)) });

/** What is left out keeps its value. */
export const guestPatchSchema = guestCorrectionSchema.partial();
export type GuestPatch = z.output<typeof guestPatchSchema>;

export const guestSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  telegramHandle: z.string().nullable(),
  telegramChatId: z.string().nullable(),
  /** Shown at the door. */
  note: z.string().nullable(),
});
export type Guest = z.infer<typeof guestSchema>;

export const guestQuerySchema = z.object({
  q: text(LIMITS.searchLength).default(""),
  near: z.stringbool().default(false).describe("Also names that are a slip of the finger away"),
  filter: guestFilterSchema.default("all"),
  limit: clampedCount(1, 1000).default(100),
  after: z.string().max(4096).optional(),
});
export type GuestQuery = z.output<typeof guestQuerySchema>;

export const guestPageSchema = z.object({
  guests: z.array(guestSchema.extend({ tickets: z.array(ticketSchema) })),
  next: z.string().nullable(),
});
export type GuestPage = z.infer<typeof guestPageSchema>;

export const deliverySchema = z.object({
  channel: channelSchema,
  status: z.enum(["queued", "sent", "failed"]),
  error: z.string().nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const guestDetailQuerySchema = z.object({ before: z.string().max(512).optional() });

export const guestDetailSchema = guestSchema.extend({
  tickets: z.array(
    ticketSchema.extend({
      /** The payment service was asked and has not answered; the server keeps asking. */
      refundPending: z.boolean(),
      /** The payment service declined the latest refund. */
      refundDeclined: z.boolean(),
      /** Who paid, and so gets a refund, where an exchange has passed the ticket on. */
      buyerName: z.string().nullable(),
      /** The latest for each channel. */
      deliveries: z.array(deliverySchema),
    })
  ),
  /** The latest 1,000 to arrive, oldest first, refusals included. */
  scans: z.array(
    z.object({
      id: z.string(),
      eventId: z.string(),
      ticketCode: z.string(),
      direction: directionSchema,
      deviceId: z.string(),
      doorName: z.string().nullable(),
      userId: z.string(),
      scannedAt: z.string(),
      result: scanResultSchema,
      /** What the door showed, before the result was settled. */
      shown: scanResultSchema,
      manual: z.boolean(),
      undoneAt: z.string().nullable(),
    })
  ),
  /** Pass it as `before` for the scans before these. */
  earlierScans: z.string().nullable(),
  /** What the shop sent as a contact that could not be used, until the guest has a usable one. */
  unusableEmail: z.string().nullable(),
  unusablePhone: z.string().nullable(),
  /** Null once the guest has used it, or without a bot. */
  telegramLink: z.string().nullable(),
});
export type GuestDetail = z.infer<typeof guestDetailSchema>;
