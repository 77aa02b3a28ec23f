import { type Provider, toInstant, type User } from "@event-organizer/core";
import type { Context } from "../context";
import type { Db } from "../db/tables";
import { ApiError } from "../errors";
import { sha256 } from "../ids";
import { acceptInvitations } from "../team/memberships";
import type { Claims } from "./providers";

const KEPT_PUSH_DEVICES = 20;
/** Every door downloads it with each entry. */
const USER_ID_LENGTH = 16;
const LATEST_STORED_TIME = Date.UTC(9000, 0);

export interface Identity {
  provider: Provider;
  subject: string;
  name: string | null;
  email: string | null;
  emailVerified: boolean;
}

function selectPushDevices(db: Db, userId: string) {
  return db
    .selectFrom("pushDevices")
    .select("deviceId")
    .where("userId", "=", userId)
    .orderBy("registeredAt", "desc")
    .limit(KEPT_PUSH_DEVICES);
}

/**
 * The id follows from the sign-in, so that an account which a restore took comes back as the author
 * of what its phones send again: never change this. A deleted account keeps its id, and whoever
 * signs up once more gets the next.
 */
function userIdOf(provider: string, subject: string, deletions: number): string {
  return sha256(JSON.stringify([provider, subject, deletions])).slice(0, USER_ID_LENGTH);
}

async function saveUser(
  { db, clock, settings }: Context,
  identity: Identity
): Promise<Pick<User, "id" | "displayName" | "email">> {
  const { subject, name, email, emailVerified } = identity;
  // One issuer stands in for both in the demo, so either button finds the same account.
  const provider = settings.demo ? "demo" : identity.provider;
  // Apple gives the name only once, so what a sign-in lacks is kept from the last.
  const news = {
    signedInAt: toInstant(clock.now()),
    ...(name && { displayName: name }),
    ...(email && { email, emailVerified: emailVerified ? (1 as const) : (0 as const) }),
  };
  for (let deletions = 0; ; deletions++) {
    const user = await db
      .updateTable("users")
      .set(news)
      .where("provider", "=", provider)
      .where("subject", "=", subject)
      .returning(["id", "displayName", "email"])
      .executeTakeFirst();
    if (user) return user;
    await db
      .insertInto("users")
      .values({
        id: userIdOf(provider, subject, deletions),
        provider,
        subject,
        displayName: email?.split("@")[0] ?? "Team member",
        emailVerified: 0,
        ...news,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Creates or refreshes the user, and lets them into the teams that have invited them. */
export async function welcomeUser(context: Context, identity: Identity): Promise<User> {
  const { subject, email, emailVerified } = identity;
  const user = await saveUser(context, identity);
  if (email && emailVerified) await acceptInvitations(context, user.id, email);
  const devices = await selectPushDevices(context.db, user.id).execute();
  return { ...user, authSubject: subject, pushDeviceIds: devices.map(({ deviceId }) => deviceId) };
}

/** An ID token opens one session. Its nonce is remembered for as long as the token is good. */
export async function spendNonce(
  { db, clock }: Context,
  userId: string,
  claims: Claims
): Promise<void> {
  await db
    .deleteFrom("spentNonces")
    .where("userId", "=", userId)
    .where("expiresAt", "<", toInstant(clock.now()))
    .execute();
  const expiresAt = toInstant(Math.min(claims.exp * 1000, LATEST_STORED_TIME));
  const spent = await db
    .insertInto("spentNonces")
    .values({ userId, nonceHash: claims.nonce, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning("nonceHash")
    .executeTakeFirst();
  if (!spent) throw new ApiError("unauthorized", "That sign-in was already used. Sign in again");
}

export async function addPushDevice(
  { db, clock }: Context,
  userId: string,
  deviceId: string
): Promise<void> {
  const registeredAt = toInstant(clock.now());
  await db
    .insertInto("pushDevices")
    .values({ userId, deviceId, registeredAt })
    .onConflict((conflict) =>
      conflict.columns(["userId", "deviceId"]).doUpdateSet({ registeredAt })
    )
    .execute();
  await db
    .deleteFrom("pushDevices")
    .where("userId", "=", userId)
    .where("deviceId", "not in", selectPushDevices(db, userId))
    .execute();
}
