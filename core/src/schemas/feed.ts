import { z } from "zod";
import { LIMITS } from "../limits";
import { eventSchema } from "./events";
import { clampedCount, idField, waitField } from "./fields";
import { ticketRowSchema, ticketSchema } from "./tickets";

export const feedQuerySchema = z.object({
  since: z.string().max(512).optional(),
  limit: clampedCount(1, LIMITS.feedPage).default(LIMITS.feedPage),
  wait: waitField,
  deviceId: idField.optional(),
  /** `compact` asks for a `RowFeed`. */
  format: z.enum(["objects", "compact"]).default("objects"),
  /** Lets a held poll end with a `Bulletin`. */
  brief: z.stringbool().optional(),
});
export type FeedQuery = z.output<typeof feedQuerySchema>;

export const memberSchema = z.object({ userId: z.string(), displayName: z.string() });
export type Member = z.infer<typeof memberSchema>;

export const doorStatusSchema = z.object({
  deviceId: z.string(),
  name: z.string().nullable(),
  lastSeenAt: z.string(),
  pending: z.number(),
});
export type DoorStatus = z.infer<typeof doorStatusSchema>;

export const feedSchema = z.object({
  tickets: z.array(ticketSchema),
  cursor: z.string(),
  more: z.boolean(),
  /** The cursor is not of this database's history, and this page is the list's first. */
  reset: z.boolean(),
  /** Tickets of every status, as of this reply. */
  total: z.number(),
  event: eventSchema,
  serverTime: z.iso.datetime(),
  members: z.array(memberSchema),
  doors: z.array(doorStatusSchema),
});
export type Feed = z.infer<typeof feedSchema>;

const checkInSchema = z.tuple([ticketSchema.shape.id, ticketSchema.shape.admissions]);
export type CheckIn = z.infer<typeof checkInSchema>;

export const rowFeedSchema = feedSchema.extend({
  tickets: z.array(ticketRowSchema),
  checkIns: z
    .array(checkInSchema)
    .describe("The id and all admissions of each ticket of which nothing else has changed"),
});
export type RowFeed = z.infer<typeof rowFeedSchema>;

/** What one upload changed, when that is all that has changed since the poll's cursor. */
export const bulletinSchema = rowFeedSchema
  .pick({ checkIns: true, cursor: true, serverTime: true })
  .extend({
    arrivedSince: z.number().describe("To be added to the event's `arrived`"),
    senders: z.array(doorStatusSchema).describe("These replace their entries in `doors`"),
  });
export type Bulletin = z.infer<typeof bulletinSchema>;
