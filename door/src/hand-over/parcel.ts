import {
  type DoorSale,
  doorSaleSchema,
  type EntryRow,
  entryRowSchema,
  type SignedEntry,
  signedEntrySchema,
} from "@event-organizer/core";
import { z } from "zod";
import { compress, expand } from "./compress";
import type { Giver } from "./types";

/** More would fit only if they were nearly alike, and would expand to too much. */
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

export function encodeParcel(parcel: Parcel): Uint8Array {
  return compress(JSON.stringify(parcel));
}

/** Throws for bytes that are not a parcel. */
export function decodeParcel(encoded: Uint8Array): Parcel {
  return parcelSchema.parse(JSON.parse(expand(encoded)));
}

/**
 * Cuts the items, in order, into encoded parcels of at most `room` bytes. Only compressing tells
 * how many fit, and that is slow on a phone. So each parcel first tries a little more than the last
 * one's size suggests, and gives some back if they are too many. An item that is too large goes alone.
 */
export function packParcels(giver: Giver, items: Item[], room: number): Uint8Array[] {
  const parcels: Uint8Array[] = [];
  let count = MOST_ITEMS;
  for (let from = 0; from < items.length;) {
    const some = items.slice(from, from + count);
    const encoded = encodeParcel({ ...giver, items: some });
    const estimate = (some.length * room) / encoded.length;
    if (encoded.length <= room || some.length === 1) {
      parcels.push(encoded);
      from += some.length;
      count = Math.min(MOST_ITEMS, Math.ceil(estimate));
    } else {
      count = Math.max(1, Math.floor(estimate));
    }
  }
  return parcels;
}
