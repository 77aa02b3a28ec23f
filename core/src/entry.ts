import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import type { EntryRow, SignedEntry } from "./schemas/entries";
import type { Direction, ScanResult } from "./schemas/tickets";

/** What a door did, as its author wrote it. It never changes. */
export interface EntryFacts {
  id: string;
  /** A later version may add kinds, which this one stores and leaves aside. */
  kind: Direction | "undo";
  code: string;
  madeAt: string;
  deviceId: string;
  doorName: string | null;
  userId: string;
  manual: boolean;
  /** What the door showed, if it turned the guest away. A refusal changes no ticket. */
  refusal: Exclude<ScanResult, "ok"> | null;
  /** For an undo, the id of the admission or exit that it cancels. */
  undoes: string | null;
}

/** An entry of the door log, with what the server adds on its arrival. */
export interface Entry extends EntryFacts {
  /** `madeAt`, but no later than its arrival. */
  countsAt: string;
  afterRemoval: boolean;
  unverified: boolean;
}

const FLAGS = { afterRemoval: 1, unverified: 2 } as const;
const SIGNATURE_BYTES = 16;

function factsRow(entry: EntryFacts) {
  return [
    entry.id,
    entry.kind,
    entry.code,
    entry.madeAt,
    entry.deviceId,
    entry.doorName,
    entry.userId,
    entry.manual ? 1 : 0,
    entry.refusal,
    entry.undoes,
  ] as const;
}

export function unpackFacts(row: EntryRow | SignedEntry): EntryFacts {
  return {
    id: row[0],
    kind: row[1] as Entry["kind"],
    code: row[2],
    madeAt: row[3],
    deviceId: row[4],
    doorName: row[5],
    userId: row[6],
    manual: row[7] === 1,
    refusal: row[8] as Entry["refusal"],
    undoes: row[9],
  };
}

/** The entry as it stands until the server has seen it. */
export function unconfirmed(facts: EntryFacts): Entry {
  return { ...facts, countsAt: facts.madeAt, afterRemoval: false, unverified: false };
}

export function packEntry(entry: Entry): EntryRow {
  return [
    ...factsRow(entry),
    entry.countsAt === entry.madeAt ? null : entry.countsAt,
    (entry.afterRemoval ? FLAGS.afterRemoval : 0) | (entry.unverified ? FLAGS.unverified : 0),
  ];
}

export function unpackEntry(row: EntryRow): Entry {
  return Object.assign(unpackFacts(row), {
    countsAt: row[10] ?? row[3],
    afterRemoval: (row[11] & FLAGS.afterRemoval) !== 0,
    unverified: (row[11] & FLAGS.unverified) !== 0,
  });
}

export function withSignature(entry: EntryFacts, signature: string | null): SignedEntry {
  return [...factsRow(entry), signature];
}

/** An HMAC-SHA-256 of the values, cut to 128 bits. */
export function sign(key: string, values: readonly unknown[]): string {
  const mac = hmac(sha256, utf8ToBytes(key), utf8ToBytes(JSON.stringify(values)));
  return bytesToHex(mac.subarray(0, SIGNATURE_BYTES));
}

/** With its author's key for the event, so that anyone may deliver it. */
export function signEntry(key: string, entry: EntryFacts): string {
  return sign(key, factsRow(entry));
}
