import { z } from "zod";
import { readCode } from "../code";
import { idField, instantField, text } from "./fields";
import { scanResultSchema } from "./tickets";

export const doorNameField = text(60);
/** Longer than other ids, since an undo's may be made from its scan's. */
const entryIdField = text(128).min(1);

/**
 * An entry of the door log as it is stored and downloaded; see `packEntry`. As in a ticket's row,
 * items are only ever added at the end.
 */
export const entryRowSchema = z
  .tuple([
    z.string().describe("id"),
    z.string().describe("kind: in, out or undo"),
    z.string().describe("code"),
    z.string().describe("madeAt"),
    z.string().describe("deviceId"),
    z.string().nullable().describe("doorName"),
    z.string().describe("userId"),
    z.number().describe("manual, as 0 or 1"),
    z.string().nullable().describe("refusal"),
    z.string().nullable().describe("undoes"),
    z.string().nullable().describe("countsAt, where it differs from madeAt"),
    z.number().describe("Sum of afterRemoval 1, unverified 2"),
  ])
  .rest(z.unknown());
export type EntryRow = z.infer<typeof entryRowSchema>;

/** An entry as it is uploaded: the items that its author wrote, and then their signature. */
export const signedEntrySchema = z
  .tuple([
    entryIdField,
    z.enum(["in", "out", "undo"]),
    z.string().overwrite(readCode),
    instantField,
    idField,
    doorNameField.nullable(),
    idField,
    z.literal([0, 1]),
    scanResultSchema.exclude(["ok"]).nullable(),
    entryIdField.nullable(),
    z.string().max(128).nullable(),
  ])
  .rest(z.unknown());
export type SignedEntry = z.infer<typeof signedEntrySchema>;
