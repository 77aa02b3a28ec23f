import { z } from "zod";
import { LIMITS } from "../limits";
import { entryRowSchema } from "./entries";
import { admitsSchema, eventSchema, roleSchema, ticketTypeSchema } from "./events";
import { clampedCount, idField, waitField } from "./fields";
import { ticketRowSchema, ticketSchema } from "./tickets";

/** The number of the app's own format, `FeedPage`. It rises only when an older app would misread. */
export const FEED_FORMAT = "2";

export const feedQuerySchema = z.object({
  since: z.string().max(512).optional(),
  limit: clampedCount(1, LIMITS.feedPage).default(LIMITS.feedPage),
  wait: waitField,
  deviceId: idField.optional(),
  pending: clampedCount(0, LIMITS.quantity).optional().describe("What that phone holds unsent"),
  format: z.string().default("objects").describe(`\`${FEED_FORMAT}\` is the app's own`),
  tags: z.string().max(512).optional().describe("In the app's format, those of the last reply"),
  relist: z.stringbool().optional().describe("In the app's format, starts the ticket list afresh"),
});
export type FeedQuery = z.output<typeof feedQuerySchema>;

export const memberSchema = z.object({ userId: z.string(), displayName: z.string() });
export type Member = z.infer<typeof memberSchema>;

export const doorStatusSchema = z.object({
  deviceId: z.string(),
  name: z.string().nullable(),
  /** Who was signed in at its last contact. */
  userId: z.string().nullable(),
  lastSeenAt: z.string(),
  pending: z.number(),
});
export type DoorStatus = z.infer<typeof doorStatusSchema>;

const progressSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  /** The cursor is not of this database's history, and this page is the first. */
  reset: z.boolean(),
  /** Tickets of every status, as of this reply. */
  total: z.number(),
  serverTime: z.iso.datetime(),
});

export const feedSchema = progressSchema.extend({
  tickets: z.array(ticketSchema),
  event: eventSchema,
  members: z.array(memberSchema),
  doors: z.array(doorStatusSchema),
});
export type Feed = z.infer<typeof feedSchema>;

/** As an app reads it, which may be older than the server. An unknown word gets the safest meaning. */
export const tolerantEventSchema = eventSchema.extend({
  status: eventSchema.shape.status.catch("published"),
  role: roleSchema.catch("door"),
  ticketTypes: z.array(ticketTypeSchema.extend({ admits: admitsSchema.catch("once") })),
});

export const teamSchema = z.object({
  /** A former member's role is null. */
  members: z.array(memberSchema.extend({ role: roleSchema.nullable().catch("door") })),
  keys: z.object({
    /** The caller's own, which signs their entries. */
    member: z.string(),
    /** The whole team's, for what goes from phone to phone. */
    team: z.string(),
  }),
});
export type Team = z.infer<typeof teamSchema>;

/** The door log and the ticket list, each from its own position in the cursor. */
export const feedPageSchema = progressSchema.extend({
  entries: z.array(entryRowSchema),
  tickets: z.array(ticketRowSchema),
  /** These tickets are the first of a list that replaces the phone's. */
  isNewList: z.boolean(),
  /** False where no earlier page of this list had any of these tickets. */
  mayRepeat: z.boolean(),
  arrived: z.number(),
  /** Names the state of the three parts below. Each is left out while it matches the request's. */
  tags: z.string(),
  event: tolerantEventSchema.optional(),
  team: teamSchema.optional(),
  doors: z.array(doorStatusSchema).optional(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;
