import { sign } from "@event-organizer/core";
import type { Db } from "../db/tables";

export interface EventKeys {
  team(): string;
  of(userId: string): string;
}

/** Derived and not stored, so that a key still holds after a restore that lost its membership. */
export async function readKeys(db: Db, eventId: string): Promise<EventKeys> {
  const { secret } = await db.selectFrom("doorSecret").selectAll().executeTakeFirstOrThrow();
  const byUser = new Map<string, string>();
  return {
    team: () => sign(secret, ["team", eventId]),
    of(userId) {
      const key = byUser.get(userId) ?? sign(secret, ["member", eventId, userId]);
      byUser.set(userId, key);
      return key;
    },
  };
}
