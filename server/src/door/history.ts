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

export interface Cursor {
  /** The event's head when the cursor was given out. */
  head: Head;
  /** The feed goes on with the tickets that follow this version and id. */
  after: { version: number; id: string };
}

const versionField = z.int32().min(0);
const markSchema = z.tuple([versionField, idField]);
const cursorSchema = z.tuple([versionField, idField, versionField, idField.or(z.literal(""))]);

export function writeMark({ version, token }: Head): string {
  return encodeOpaque([version, token]);
}

export function readMark(mark: string): Head | null {
  const parts = decodeOpaque(markSchema, mark);
  return parts && { version: parts[0], token: parts[1] };
}

export function writeCursor({ head, after }: Cursor): string {
  return encodeOpaque([head.version, head.token, after.version, after.id]);
}

export function readCursor(cursor: string): Cursor | null {
  const parts = decodeOpaque(cursorSchema, cursor);
  return (
    parts && {
      head: { version: parts[0], token: parts[1] },
      after: { version: parts[2], id: parts[3] },
    }
  );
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
