import type { Context } from "../context";
import { writeEvent } from "../events/write";
import { unlessWithdrawn } from "../team/memberships";
import type { AppleTokens } from "./apple-tokens";
import { giveUpEvents } from "./owned-events";

const DELETED_NAME = "Deleted account";
const PERSONAL_TABLES = ["sessions", "spentNonces", "pushDevices", "saleAlerts"] as const;

async function leaveTeams(context: Context, userId: string): Promise<void> {
  const memberships = await context.db
    .selectFrom("memberships")
    .select(["id", "eventId", "invitedEmail"])
    .where("userId", "=", userId)
    .execute();
  for (const { id, eventId, invitedEmail } of memberships) {
    await writeEvent(context, eventId, async ({ db }) => {
      await db
        .updateTable("memberships")
        .set({ status: "removed", invitedEmail: null })
        .where("id", "=", id)
        .execute();
      await db
        .deleteFrom("deliveries")
        .where("eventId", "=", eventId)
        .where("notice", "=", "invitation")
        .where("address", "=", invitedEmail)
        .execute();
    }).catch(unlessWithdrawn);
  }
}

/**
 * The user's row stays, with nothing of the person in it, because scans, sales and messages name
 * who made them. The name goes before the teams are left, so that each event's doors hear of the
 * new one. The way to sign in goes last, so that a deletion that is cut short can be asked for again.
 */
export async function deleteAccount(
  context: Context,
  apple: AppleTokens | null,
  userId: string
): Promise<void> {
  await giveUpEvents(context, userId);
  const { appleToken } = await context.db
    .updateTable("users")
    .set({ displayName: DELETED_NAME, email: null, emailVerified: 0 })
    .where("id", "=", userId)
    .returning("appleToken")
    .executeTakeFirstOrThrow();
  await leaveTeams(context, userId);
  if (appleToken) await apple?.revoke(appleToken);
  await context.db.transaction().execute(async (db) => {
    for (const table of PERSONAL_TABLES) {
      await db.deleteFrom(table).where("userId", "=", userId).execute();
    }
    await db
      .updateTable("users")
      .set({ provider: "deleted", subject: userId, appleToken: null })
      .where("id", "=", userId)
      .execute();
  });
}
