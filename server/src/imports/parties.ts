import { hash } from "node:crypto";
import { inSlices, SLICE_ROWS } from "../db/slices";
import type { Entry } from "./file/entries";

export interface KeyedEntry extends Entry {
  /** Finds the row's tickets that carry no seller's code. Null if it can have none. */
  key: string | null;
}

/** The rows of one guest. */
export type Party = KeyedEntry[];

/** Stored keys are made from this, so unlike the search's folding it must never change. */
function personOf({ name, email }: Entry): string {
  const letters = (name ?? "").normalize("NFKC").toLowerCase();
  return `${letters.replace(/[^\p{L}\p{M}\p{N}]+/gu, " ").trim()}\n${email ?? ""}`;
}

const keyOf = (text: string): string => hash("sha256", text, "base64url").slice(0, 22);

/** A row is the same by its code or, with no code, by its guest, its type and its occurrence. */
function keyMaker(): (entry: Entry) => string | null {
  const occurrences = new Map<string, number>();
  return (entry) => {
    if (entry.code !== null) {
      return entry.count > 1 || entry.standing !== "admits" ? keyOf(entry.code) : null;
    }
    const alike = `${personOf(entry)}\n${entry.typeId}`;
    const occurrence = (occurrences.get(alike) ?? 0) + 1;
    occurrences.set(alike, occurrence);
    return keyOf(`${alike}\n${occurrence}`);
  };
}

const sizeOf = (party: Party): number => party.reduce((sum, { count }) => sum + count, 0);

/** Rows of one order that name one person are one guest, up to what a slice holds. */
async function partiesOf(entries: Entry[]): Promise<Party[]> {
  const parties: Party[] = [];
  const byOrder = new Map<string, Party>();
  const byPerson = new Map<string, Party>();
  const nextKey = keyMaker();

  function place(entry: KeyedEntry): void {
    const party = [entry];
    if (entry.order !== null && (entry.name !== null || entry.email !== null)) {
      // Most orders have one row, and then nobody needs to be compared.
      const first = byOrder.get(entry.order);
      if (!first) byOrder.set(entry.order, party);
      else {
        const person = personOf(entry);
        const id = `${entry.order}\n${person}`;
        const known = byPerson.get(id) ?? (first[0] && personOf(first[0]) === person && first);
        if (known && sizeOf(known) + entry.count <= SLICE_ROWS) return void known.push(entry);
        byPerson.set(id, party);
      }
    }
    parties.push(party);
  }

  const placeAll = (slice: Entry[]): void =>
    slice.forEach((entry) => place(Object.assign(entry, { key: nextKey(entry) })));
  await inSlices(entries, placeAll, 4 * SLICE_ROWS);
  return parties;
}

/** Whole guests, with those who give places back first, so that capacity rises no more than needed. */
export async function slicesOf(entries: Entry[]): Promise<Party[][]> {
  const parties = await partiesOf(entries);
  const gives = (party: Party): boolean => party.some(({ standing }) => standing !== "admits");
  const slices: Party[][] = [];
  let room = 0;
  for (const party of parties.filter(gives).concat(parties.filter((each) => !gives(each)))) {
    if (room <= 0) {
      slices.push([]);
      room = SLICE_ROWS;
    }
    slices.at(-1)?.push(party);
    room -= sizeOf(party);
  }
  return slices;
}
