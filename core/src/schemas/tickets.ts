import { z } from "zod";

export const scanResultSchema = z.enum(["ok", "used", "wrongDay", "refunded", "unknown"]);
export type ScanResult = z.infer<typeof scanResultSchema>;

export const ticketStatusSchema = z.enum(["valid", "used", "refunded", "void"]);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

export const ticketSourceSchema = z.enum(["online", "invitation", "exchange", "cash", "import"]);
export type TicketSource = z.infer<typeof ticketSourceSchema>;

/** A scan to which a door answered `ok`. */
export const admissionSchema = z.object({
  id: z.string(),
  scannedAt: z.string(),
  deviceId: z.string(),
  userId: z.string(),
  manual: z.boolean(),
  undoneAt: z.string().nullable(),
  afterRemoval: z.boolean(),
});
export type Admission = z.infer<typeof admissionSchema>;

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
  telegramLinked: z.boolean(),
  paid: z.boolean(),
  refundable: z.boolean(),
  closedAt: z.string().nullable(),
  /** The server knew the ticket as used when it was closed. */
  closedAfterUse: z.boolean(),
  admissions: z.array(admissionSchema),
});
export type Ticket = z.infer<typeof ticketSchema>;

const field = ticketSchema.shape;

/** See `packTicket`. Phones store these rows, so a change here needs a phone migration. */
export const ticketRowSchema = z.tuple([
  field.id,
  field.code,
  field.guestId,
  field.guestName,
  field.guestEmail,
  field.guestPhone,
  field.ticketTypeId,
  field.source,
  field.currency,
  field.issuedAt,
  z.number().describe("Sum of telegramLinked 1, paid 2, refundable 4, closedAfterUse 8"),
  ticketStatusSchema.extract(["refunded", "void"]).nullable(),
  field.closedAt,
  field.replacesTicketId,
  field.amountPaidMinor,
  field.paymentRef,
  field.admissions,
]);
export type TicketRow = z.infer<typeof ticketRowSchema>;
