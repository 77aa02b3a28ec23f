import { z } from "zod";
import { LIMITS } from "../limits";
import { batchOf } from "./batch";
import { idField, instantField, optionalText, text } from "./fields";
import { scanResultSchema } from "./tickets";

export const deviceNameField = optionalText(text(60));

export const uploadedScanSchema = z.object({
  id: idField,
  ticketCode: z.string(),
  scannedAt: instantField,
  /** What the door showed. */
  result: scanResultSchema,
  manual: z.boolean(),
});
export type UploadedScan = z.output<typeof uploadedScanSchema>;

export const uploadedUndoSchema = z.object({ scanId: idField, undoneAt: instantField });

export const uploadSchema = z.object({
  deviceId: idField,
  deviceName: deviceNameField,
  scans: batchOf(uploadedScanSchema, "id"),
  /** Applied after this batch's scans. */
  undos: batchOf(uploadedUndoSchema, "scanId")
    .nullish()
    .transform((undos) => undos ?? []),
  /** Left on the phone after this batch. */
  pending: z.int().min(0).max(LIMITS.quantity).nullish(),
  /** From this phone's last receipt for the event. */
  mark: z.string().max(512).nullish(),
});
export type ParsedUpload = z.output<typeof uploadSchema>;

export type Upload = Omit<z.input<typeof uploadSchema>, "scans" | "undos"> & {
  scans: UploadedScan[];
  undos: z.input<typeof uploadedUndoSchema>[];
};

export const scanRejectionSchema = z.enum(["invalid", "access_ended"]);
export type ScanRejection = z.infer<typeof scanRejectionSchema>;

export const undoRejectionSchema = z.enum(["invalid", "forbidden", "too_late", "unknown_scan"]);
export type UndoRejection = z.infer<typeof undoRejectionSchema>;

export const receiptSchema = z.object({
  scans: z.array(
    z.object({
      id: z.string().nullable(),
      result: scanResultSchema.nullable(),
      rejected: scanRejectionSchema.nullable(),
    })
  ),
  undos: z.array(
    z.object({ scanId: z.string().nullable(), rejected: undoRejectionSchema.nullable() })
  ),
  serverTime: z.iso.datetime(),
  /** The point in the event's history that holds everything acknowledged so far. */
  mark: z.string(),
  /** The upload's mark is not of this database's history: the phone must send everything again. */
  forgotten: z.boolean(),
});
export type Receipt = z.infer<typeof receiptSchema>;
