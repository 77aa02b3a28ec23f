import { z } from "zod";

export const scanResultSchema = z.enum([
  "ok",
  "used",
  "wrongDay",
  "wrongDoor",
  "refunded",
  "cancelled",
  "unknown",
]);
export type ScanResult = z.infer<typeof scanResultSchema>;

export const directionSchema = z.enum(["in", "out"]);
export type Direction = z.infer<typeof directionSchema>;

export const ticketStatusSchema = z.enum(["valid", "used", "refunded", "void"]);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

export const ticketSourceSchema = z.enum(["online", "invitation", "exchange", "cash", "import"]);
export type TicketSource = z.infer<typeof ticketSourceSchema>;

/** An admission or an exit: a scan to which a door answered `ok`. */
export const passageSchema = z.object({
  id: z.string(),
  direction: directionSchema,
  /** When it counts: `madeAt`, but no later than its arrival at the server. */
  scannedAt: z.string(),
  madeAt: z.string(),
  deviceId: z.string(),
  /** The door's name at that time. */
  doorName: z.string().nullable(),
  userId: z.string(),
  manual: z.boolean(),
  undoneAt: z.string().nullable(),
  afterRemoval: z.boolean(),
  /** Its signature did not hold, so `userId` is who sent it. */
  unverified: z.boolean(),
});
export type Passage = z.infer<typeof passageSchema>;

export const saleConflictKindSchema = z.enum([
  "soldPastCapacity",
  "soldAtAnotherPrice",
  "soldWithoutPermission",
  "sellerUnverified",
]);
export type SaleConflictKind = z.infer<typeof saleConflictKindSchema>;

/** What was wrong with a cash sale that the server could only record. */
export const saleConflictSchema = z.object({
  /** With `sellerUnverified` its signature did not hold, and this is who sent it. */
  sellerId: z.string(),
  kinds: z.array(saleConflictKindSchema),
});
export type SaleConflict = z.infer<typeof saleConflictSchema>;

export const ticketSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  ticketTypeId: z.string(),
  guestId: z.string(),
  code: z.string(),
  source: ticketSourceSchema,
  amountPaidMinor: z.number().nullable(),
  currency: z.string(),
  paymentRef: z.string().nullable(),
  status: ticketStatusSchema,
  replacesTicketId: z.string().nullable(),
  checkedInAt: z.string().nullable(),
  checkedInBy: z.string().nullable(),
  issuedAt: z.string(),
  guestName: z.string(),
  guestEmail: z.string().nullable(),
  guestPhone: z.string().nullable(),
  guestNote: z.string().nullable(),
  telegramLinked: z.boolean(),
  paid: z.boolean(),
  refundable: z.boolean(),
  closedAt: z.string().nullable(),
  /** The server knew the ticket as used when its closing was asked for. */
  closedAfterUse: z.boolean(),
  /** Void, and not by an exchange. */
  cancelled: z.boolean(),
  /** Closing the ticket settles it. */
  saleConflict: saleConflictSchema.nullable(),
  /** Both oldest first, with those that were undone. */
  admissions: z.array(passageSchema),
  exits: z.array(passageSchema),
});
export type Ticket = z.infer<typeof ticketSchema>;

const field = ticketSchema.shape;

/**
 * See `packTicket`. Server and phones store these rows, so items are only ever added at the end,
 * and a reader passes over those that it does not know.
 */
export const ticketRowSchema = z
  .tuple([
    field.id,
    field.code,
    field.guestId,
    field.guestName,
    field.guestEmail,
    field.guestPhone,
    field.ticketTypeId,
    z.string().describe("source"),
    field.currency,
    field.issuedAt,
    z
      .number()
      .describe("Sum of telegramLinked 1, paid 2, refundable 4, closedAfterUse 8, cancelled 16"),
    z.string().nullable().describe("The status of a closed ticket"),
    field.closedAt,
    field.replacesTicketId,
    field.amountPaidMinor,
    field.paymentRef,
    field.guestNote.optional(),
    z.unknown().optional().describe("saleConflict"),
  ])
  .rest(z.unknown());
export type TicketRow = z.infer<typeof ticketRowSchema>;
