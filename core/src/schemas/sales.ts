import { z } from "zod";
import { waitField } from "./fields";

export const statsQuerySchema = z.object({
  days: z.enum(["7", "30"]).default("7").transform(Number),
});

const salesSchema = z.object({ ticketsSold: z.number(), revenueMinor: z.number() });

export const dailyStatSchema = salesSchema.extend({
  eventId: z.string(),
  date: z.string(),
  pageVisits: z.number(),
});
export type DailyStat = z.infer<typeof dailyStatSchema>;

export const statsSchema = salesSchema.extend({
  currency: z.string(),
  orders: z.number(),
  pageVisits: z.number(),
  /** A fraction, or null with no visits. */
  conversion: z.number().nullable(),
  days: z.array(dailyStatSchema),
  allTime: salesSchema,
});
export type Stats = z.infer<typeof statsSchema>;

export const takingsQuerySchema = z.object({
  own: z.stringbool().default(false).describe("Only the caller's own cash"),
});

export const SALE_CHANNELS = ["online", "cash", "import", "invitation"] as const;
export type SaleChannel = (typeof SALE_CHANNELS)[number];

export const sellerSchema = z.object({
  /** Null for refunds from before the server recorded who paid them out. */
  userId: z.string().nullable(),
  displayName: z.string(),
  /** Sold for cash, whether or not refunded since. */
  tickets: z.number(),
  soldMinor: z.number(),
  /** The cash that this member paid out, whoever had sold the tickets. */
  refundedMinor: z.number(),
});
export type Seller = z.infer<typeof sellerSchema>;

export const takingsSchema = z.object({
  currency: z.string(),
  sellers: z.array(sellerSchema),
  /** Of the tickets that are not refunded, replaced or cancelled. Null with one's own cash. */
  totals: z
    .object({
      revenueMinor: z.number(),
      channels: z.array(
        z.object({ channel: z.enum(SALE_CHANNELS), tickets: z.number(), revenueMinor: z.number() })
      ),
      ticketTypes: z.array(
        z.object({
          id: z.string(),
          name: z.string(),
          sold: z.number(),
          arrived: z.number(),
          revenueMinor: z.number(),
        })
      ),
    })
    .nullable(),
});
export type Takings = z.infer<typeof takingsSchema>;

export const notificationQuerySchema = z.object({
  since: z.string().max(512).optional(),
  wait: waitField,
  grouped: z.stringbool().default(false).describe("One for each event, of all its sales"),
});
export type NotificationQuery = z.output<typeof notificationQuerySchema>;

export const saleNotificationSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  eventTitle: z.string(),
  /** How many tickets `amountMinor` is the sum of. */
  tickets: z.number(),
  amountMinor: z.number(),
  currency: z.string(),
});
export type SaleNotification = z.infer<typeof saleNotificationSchema>;

export const notificationPageSchema = z.object({
  notifications: z.array(saleNotificationSchema),
  cursor: z.string(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;
