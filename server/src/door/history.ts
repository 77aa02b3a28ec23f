import { idField } from "@event-organizer/core";
import { z } from "zod";
import { lookupInEvent } from "../db/bulk";
import type { Db, EventRow } from "../db/tables";
import { decodeOpaque, encodeOpaque } from "../http/opaque";

/** A point in an event's history. After a restore, the points that it took back are not found. */
export interface Head {
  version: number;
  token: string;
}

/** A place in `feed` or `checkIns`, which both run by version and then by ticket. */
export interface Place {
  version: number;
  id: string;
}

/** One pass brings the tickets whose last change is after version `since`, and by `until`. */
export interface Pass {
  since: number;
  until: number;
  /** It reads `feed` first, and then what only `checkIns` has. */
  table: "feed" | "checkIns";
  next: Place;
}

export interface Cursor {
  /** The event's head when the cursor was given out. */
  head: Head;
  /** Null when the reader has everything up to the head. */
  pass: Pass | null;
}

const versionField = z.int32().min(0);
const markSchema = z.compile(z.tuple([versionField, idField]));
const passSchema = z.tuple([
  versionField,
  versionField,
  z.enum(["feed", "checkIns"]),
  versionField,
  idField.or(z.literal("")),
]);
const cursorSchema = z.compile(z.tuple([versionField, idField, passSchema.nullable()]));

export function writeMark({ version, token }: Head): string {
  return encodeOpaque([version, token]);
}

export function readMark(mark: string): Head | null {
  const parts = decodeOpaque(markSchema, mark);
  return parts && { version: parts[0], token: parts[1] };
}

export function writeCursor({ head, pass }: Cursor): string {
  const rest = pass && [pass.since, pass.until, pass.table, pass.next.version, pass.next.id];
  return encodeOpaque([head.version, head.token, rest]);
}

function toPass([since, until, table, version, id]: z.output<typeof passSchema>): Pass {
  return { since, until, table, next: { version, id } };
}

export function readCursor(cursor: string): Cursor | null {
  const parts = decodeOpaque(cursorSchema, cursor);
  if (!parts) return null;
  const [version, token, pass] = parts;
  const isInOrder = !pass || (pass[0] <= pass[1] && pass[1] <= version);
  return isInOrder ? { head: { version, token }, pass: pass && toPass(pass) } : null;
}

const selectHeads = lookupInEvent("version", (db, isWanted) =>
  db.selectFrom("history").select(["version", "token"]).where(isWanted)
);

/** Looks the heads up at once, and returns the test of whether one is in the event's history. */
export async function recall(
  db: Db,
  event: Pick<EventRow, "id" | "version" | "token">,
  heads: readonly Head[]
): Promise<(head: Head) => boolean> {
  const tokens = new Map([[event.version, event.token]]);
  const earlier = heads.map(({ version }) => version).filter((version) => version < event.version);
  for (const { version, token } of await selectHeads(db, event.id, earlier))
    tokens.set(version, token);
  return ({ version, token }) => tokens.get(version) === token;
}
