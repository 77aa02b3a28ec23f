import {
  type DoorSale,
  doorSaleSchema,
  type EntryRow,
  entryRowSchema,
  type SignedEntry,
  signedEntrySchema,
} from "@event-organizer/core";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import { z } from "zod";
import type { Giver } from "./types";

/** Several times what a frame that this app makes can unfold to. */
const MOST_UNFOLDED_BYTES = 64 * 1024;
/** More would fit only if they were nearly alike, and would unfold to too much. */
const MOST_ITEMS = 24;

export type Item =
  | [kind: "sale", sale: DoorSale]
  | [kind: "unsent", entry: SignedEntry]
  | [kind: "confirmed", entry: EntryRow];

/** What one frame holds. */
export interface Parcel extends Giver {
  /** Null in place of one that is not valid, which must not keep the others out. */
  items: (Item | null)[];
}

const itemSchema = z.union([
  z.tuple([z.literal("sale"), doorSaleSchema]),
  z.tuple([z.literal("unsent"), signedEntrySchema]),
  z.tuple([z.literal("confirmed"), entryRowSchema]),
]);
const parcelSchema = z.object({
  deviceId: z.string(),
  doorName: z.string().nullable(),
  items: z.array(itemSchema.nullable().catch(null)),
});

export function foldParcel(parcel: Parcel): Uint8Array {
  return deflateSync(strToU8(JSON.stringify(parcel)));
}

/** Throws for bytes that are not a parcel. */
export function unfoldParcel(folded: Uint8Array): Parcel {
  const json = inflateSync(folded, { out: new Uint8Array(MOST_UNFOLDED_BYTES) });
  return parcelSchema.parse(JSON.parse(strFromU8(json)));
}

/**
 * Cuts the items, in order, into folded parcels of at most `room` bytes. Only compressing tells how
 * many fit, and that is slow on a phone. So each parcel starts from as many as the last would have
 * held, and gives some back if they are too many. An item that alone is too large goes alone.
 */
export function packParcels(giver: Giver, items: Item[], room: number): Uint8Array[] {
  const parcels: Uint8Array[] = [];
  let count = MOST_ITEMS;
  for (let from = 0; from < items.length;) {
    const some = items.slice(from, from + count);
    const folded = foldParcel({ ...giver, items: some });
    const share = room / folded.length;
    if (share >= 1 || some.length === 1) {
      parcels.push(folded);
      from += some.length;
    }
    count = Math.max(1, Math.min(MOST_ITEMS, Math.floor(some.length * share)));
  }
  return parcels;
}
