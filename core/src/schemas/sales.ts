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

export const notificationQuerySchema = z.object({
  since: z.string().max(512).optional(),
  wait: waitField,
});

export const saleNotificationSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  eventTitle: z.string(),
  amountMinor: z.number(),
  currency: z.string(),
});
export type SaleNotification = z.infer<typeof saleNotificationSchema>;

export const notificationPageSchema = z.object({
  notifications: z.array(saleNotificationSchema),
  cursor: z.string(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;
