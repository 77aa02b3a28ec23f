import { idField } from "@event-organizer/core";
import { z } from "zod";
import { isAmongInEvent } from "../db/bulk";
import type { Db, EventRow } from "../db/tables";
import { decodeOpaque, encodeOpaque } from "../http/opaque";

/** A point in an event's history. After a restore, the points that it took back are not found. */
export interface Head {
  version: number;
  token: string;
}

/** The next row to read in the ticket list or the log, which both run by version and then by id. */
export type Position = [version: number, id: string];

export interface Cursor {
  /** The event's head when the cursor was given out. */
  head: Head;
  list: Position;
  log: Position;
  /** Whether the reader's list was made with amounts. */
  withAmounts: boolean;
  /**
   * The event's version when the reader's list began. A change moves a ticket past it, so a ticket
   * that is not past it comes for the first time.
   */
  listBegan: number;
}

export const START: Position = [0, ""];

export function endOf({ version }: Head): Position {
  return [version + 1, ""];
}

export function isAtEnd({ head, list, log }: Cursor): boolean {
  return list[0] > head.version && log[0] > head.version;
}

const versionField = z.int32().min(0);
const markSchema = z.tuple([versionField, idField]);
export const positionSchema = z.tuple([
  versionField,
  z.string().refine((id) => !id.includes("\0")),
]);
const cursorSchema = z.tuple([
  versionField,
  idField,
  positionSchema,
  positionSchema,
  z.boolean(),
  // A stored cursor may lack it, and then any page may repeat a ticket.
  versionField.default(0),
]);

export function writeMark({ version, token }: Head): string {
  return encodeOpaque([version, token]);
}

export function readMark(mark: string): Head | null {
  const parts = decodeOpaque(markSchema, mark);
  return parts && { version: parts[0], token: parts[1] };
}

export function writeCursor({ head, list, log, withAmounts, listBegan }: Cursor): string {
  return encodeOpaque([head.version, head.token, list, log, withAmounts, listBegan]);
}

export function readCursor(cursor: string): Cursor | null {
  const parts = decodeOpaque(cursorSchema, cursor);
  if (!parts) return null;
  const [version, token, list, log, withAmounts, listBegan] = parts;
  const isWithinHead = Math.max(list[0], log[0]) <= version + 1;
  return isWithinHead ? { head: { version, token }, list, log, withAmounts, listBegan } : null;
}

/** Looks the heads up at once, and returns the test of whether one is in the event's history. */
export async function lookUpHeads(
  db: Db,
  event: Pick<EventRow, "id" | "version" | "token">,
  heads: readonly Head[]
): Promise<(head: Head) => boolean> {
  const earlier = heads.map(({ version }) => version).filter((version) => version < event.version);
  const rows = await db
    .selectFrom("history")
    .select(["version", "token"])
    .where(isAmongInEvent(event.id, "version", earlier))
    .execute();
  const tokens = new Map([...rows, event].map(({ version, token }) => [version, token]));
  return ({ version, token }) => tokens.get(version) === token;
}
