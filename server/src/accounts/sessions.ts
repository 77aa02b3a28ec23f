import { DAY, HOUR, toInstant } from "@event-organizer/core";
import type { Context } from "../context";
import { ApiError } from "../errors";
import { newSecret, sha256 } from "../ids";

const LIFETIME_MS = 90 * DAY;
/** Noting every use would put a write to disk on every call. */
const NOTE_USE_AFTER_MS = HOUR;

/** Returns the access token, of which only a hash is stored. */
export async function openSession({ db, clock }: Context, userId: string): Promise<string> {
  const token = newSecret(32);
  const now = clock.now();
  await db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("lastUsedAt", "<", toInstant(now - LIFETIME_MS))
    .execute();
  await db
    .insertInto("sessions")
    .values({ tokenHash: sha256(token), userId, lastUsedAt: toInstant(now) })
    .execute();
  return token;
}

export async function closeSession({ db }: Context, token: string): Promise<void> {
  await db.deleteFrom("sessions").where("tokenHash", "=", sha256(token)).execute();
}

export async function userOfSession({ db, clock, log }: Context, token: string): Promise<string> {
  const tokenHash = sha256(token);
  const session = await db
    .selectFrom("sessions")
    .select(["userId", "lastUsedAt"])
    .where("tokenHash", "=", tokenHash)
    .executeTakeFirst();
  const now = clock.now();
  const idleMs = session ? now - Date.parse(session.lastUsedAt) : 0;
  if (!session || idleMs > LIFETIME_MS) {
    throw new ApiError("unauthorized", "Your session has ended. Sign in again");
  }
  if (idleMs > NOTE_USE_AFTER_MS) {
    await db
      .updateTable("sessions")
      .set("lastUsedAt", toInstant(now))
      .where("tokenHash", "=", tokenHash)
      .execute()
      // Reads must go on when the disk is full.
      .catch((err: unknown) => log.warn({ err }, "A session's use was not noted"));
  }
  return session.userId;
}
