import { z } from "zod";
import { LIMITS } from "../limits";
import { batchOf } from "./batch";
import { doorSaleSchema } from "./door-sales";
import { doorNameField, type SignedEntry, signedEntrySchema } from "./entries";
import { idField, instantField, optionalText } from "./fields";
import { directionSchema, scanResultSchema } from "./tickets";

export const deviceNameField = optionalText(doorNameField);

export const uploadedScanSchema = z.object({
  id: idField,
  ticketCode: z.string(),
  scannedAt: instantField,
  /** What the door showed. */
  result: scanResultSchema,
  manual: z.boolean(),
  direction: directionSchema.nullish(),
});
export type UploadedScan = z.output<typeof uploadedScanSchema>;

export const uploadedUndoSchema = z.object({ scanId: idField, undoneAt: instantField });
export type UploadedUndo = z.output<typeof uploadedUndoSchema>;

function optionalBatchOf<T extends z.ZodType>(item: T, idKey: string) {
  return batchOf(item, idKey)
    .nullish()
    .transform((items) => items ?? []);
}

export const uploadSchema = z.object({
  deviceId: idField,
  deviceName: deviceNameField,
  /** Applied before the scans. */
  sales: optionalBatchOf(doorSaleSchema, "id"),
  scans: batchOf(uploadedScanSchema, "id"),
  /** Applied after this batch's scans. */
  undos: optionalBatchOf(uploadedUndoSchema, "scanId"),
  /** The app's form of both, which names each one's author and door. */
  entries: optionalBatchOf(signedEntrySchema, "0"),
  /** Left on the phone after this batch. */
  pending: z.int().min(0).max(LIMITS.quantity).nullish(),
  /** From this phone's last receipt for the event. */
  mark: z.string().max(512).nullish(),
});
export type ParsedUpload = z.output<typeof uploadSchema>;

export type Upload = Omit<z.input<typeof uploadSchema>, "sales" | "scans" | "undos" | "entries"> & {
  sales?: z.input<typeof doorSaleSchema>[];
  scans: UploadedScan[];
  undos?: UploadedUndo[];
  entries?: SignedEntry[];
};

export const scanRejectionSchema = z.enum(["invalid", "access_ended"]);

export const undoRejectionSchema = z.enum(["invalid", "forbidden", "too_late", "unknown_scan"]);
export type UndoRejection = z.infer<typeof undoRejectionSchema>;

export const rejectionSchema = z.enum([
  ...scanRejectionSchema.options,
  ...undoRejectionSchema.options,
]);
export type Rejection = z.infer<typeof rejectionSchema>;

const idSchema = z.string().nullable();

export const receiptSchema = z.object({
  sales: z.array(
    z.object({
      id: idSchema,
      ticketId: idSchema,
      rejected: z.literal("invalid").nullable().catch("invalid"),
    })
  ),
  scans: z.array(
    z.object({
      id: idSchema,
      result: scanResultSchema.nullable(),
      rejected: scanRejectionSchema.nullable(),
    })
  ),
  undos: z.array(z.object({ scanId: idSchema, rejected: undoRejectionSchema.nullable() })),
  entries: z.array(
    z.object({
      id: idSchema,
      // An app may be older than the server, and must go on past a word that it does not know.
      result: scanResultSchema.nullable().catch(null),
      rejected: rejectionSchema.nullable().catch("invalid"),
    })
  ),
  serverTime: z.iso.datetime(),
  /** The point in the event's history that holds everything acknowledged so far. */
  mark: z.string(),
  /** The upload's mark is not of this database's history: the phone must send everything again. */
  forgotten: z.boolean(),
});
export type Receipt = z.infer<typeof receiptSchema>;
