import type { Invitation, Invited, Member, Membership } from "@event-organizer/core";
import type { Context } from "../context";
import type { Db, MembershipRow } from "../db/tables";
import { queueInvitation } from "../delivery/notices";
import { ApiError, notFound } from "../errors";
import { type EventWrite, writeEvent } from "../events/write";
import { newId } from "../ids";
import { accountsOf, selectTwinless, updateWithTwin, withoutTwins } from "./twins";

function selectTeam(db: Db, eventId: string) {
  return db
    .selectFrom("memberships")
    .leftJoin("users", "users.id", "memberships.userId")
    .selectAll("memberships")
    .select("users.displayName")
    .where("eventId", "=", eventId)
    .where("status", "!=", "removed")
    .$narrowType<{ status: Membership["status"] }>();
}

export async function listMemberships(db: Db, eventId: string): Promise<Membership[]> {
  return withoutTwins(
    await selectTeam(db, eventId).orderBy("role", "desc").orderBy("memberships.id").execute()
  );
}

export interface TeamMember extends Member, Pick<MembershipRow, "role" | "status"> {
  membershipId: string;
}

/** Former members too, since a check-in names who made it. */
export function listMembers(db: Db, eventId: string): Promise<TeamMember[]> {
  return db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select([
      "users.id as userId",
      "memberships.id as membershipId",
      "displayName",
      "role",
      "status",
    ])
    .where("eventId", "=", eventId)
    .orderBy("userId")
    .execute();
}

async function readMembership({ db, event }: EventWrite, id: string): Promise<Membership> {
  const found = await selectTeam(db, event.id).where("memberships.id", "=", id).executeTakeFirst();
  if (!found) throw notFound("team member");
  return found;
}

async function readChangeable(write: EventWrite, id: string): Promise<Membership> {
  const membership = await readMembership(write, id);
  if (membership.role === "owner") {
    throw new ApiError("conflict", "The owner cannot be removed or given another role");
  }
  return membership;
}

/** False when the user is on the team already. */
async function activate({ db, event }: EventWrite, id: string, userId: string): Promise<boolean> {
  const earlier = await db
    .selectFrom("memberships")
    .select(["id", "status"])
    .where("eventId", "=", event.id)
    .where("userId", "=", userId)
    .executeTakeFirst();
  if (earlier?.status === "active") return false;
  if (earlier) await db.deleteFrom("memberships").where("id", "=", earlier.id).execute();
  await db
    .updateTable("memberships")
    .set({ userId, status: "active" })
    .where("id", "=", id)
    .execute();
  return true;
}

function selectWaitingFor(db: Db, email: string) {
  return db
    .selectFrom("memberships")
    .select(["id", "eventId"])
    .where("invitedEmail", "=", email)
    .where("status", "=", "pending");
}

async function insertPending(
  { db, event }: EventWrite,
  { email, role }: Invitation
): Promise<string> {
  const id = newId();
  await db
    .insertInto("memberships")
    .values({ id, eventId: event.id, role, invitedEmail: email, status: "pending" })
    .execute();
  return id;
}

/** Someone who is on the team already keeps the role that they have. */
async function accept(write: EventWrite, id: string, userId: string): Promise<void> {
  if (await activate(write, id, userId)) return;
  await write.db.deleteFrom("memberships").where("id", "=", id).execute();
}

/** `appAddress` goes into the invitation's mail. Without it, none is sent. */
export function inviteMember(
  context: Context,
  eventId: string,
  invitation: Invitation,
  appAddress: string | null
): Promise<Invited> {
  const { email } = invitation;
  return writeEvent(context, eventId, async (write) => {
    const { db } = write;
    if (await selectWaitingFor(db, email).where("eventId", "=", eventId).executeTakeFirst()) {
      throw new ApiError("conflict", `${email} is already invited`);
    }
    const id = await insertPending(write, invitation);
    const [account, twin] = await accountsOf(db, email);
    if (account && !(await activate(write, id, account))) {
      throw new ApiError("conflict", `${email} is already on the team`);
    }
    if (twin) await accept(write, await insertPending(write, invitation), twin);
    const mailed =
      appAddress !== null &&
      (await queueInvitation(context, write, { membershipId: id, email, link: appAddress }));
    return { ...(await readMembership(write, id)), mailed };
  });
}

/** For work on a membership that may be gone by now, or its whole event. */
export function unlessWithdrawn(error: unknown): void {
  if (!(error instanceof ApiError && error.code === "not_found")) throw error;
}

/** The email must be verified. */
export async function acceptInvitations(
  context: Context,
  userId: string,
  email: string
): Promise<void> {
  for (const { id, eventId } of await selectWaitingFor(context.db, email).execute()) {
    await writeEvent(context, eventId, async (write) => {
      if ((await readMembership(write, id)).status === "pending") await accept(write, id, userId);
    }).catch(unlessWithdrawn);
  }
  for (const { id, eventId } of await selectTwinless(context.db, userId, email).execute()) {
    await writeEvent(context, eventId, async (write) => {
      const { role } = await readMembership(write, id);
      if (role !== "owner")
        await accept(write, await insertPending(write, { email, role }), userId);
    }).catch(unlessWithdrawn);
  }
}

export function changeRole(
  context: Context,
  eventId: string,
  id: string,
  role: Invitation["role"]
): Promise<Membership> {
  return writeEvent(context, eventId, async (write) => {
    const membership = await readChangeable(write, id);
    await updateWithTwin(write.db, membership).set({ role }).execute();
    return { ...membership, role };
  });
}

export function removeMember(context: Context, eventId: string, id: string): Promise<void> {
  return writeEvent(context, eventId, async (write) => {
    const membership = await readChangeable(write, id);
    await (membership.status === "pending"
      ? write.db.deleteFrom("memberships").where("id", "=", id).execute()
      : updateWithTwin(write.db, membership).set("status", "removed").execute());
  });
}
