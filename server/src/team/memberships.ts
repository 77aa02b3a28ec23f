import type { Invitation, Member, Membership } from "@event-organizer/core";
import type { Context } from "../context";
import { prepared } from "../db/prepared";
import type { Db, MembershipRow } from "../db/tables";
import { ApiError, notFound } from "../errors";
import { type EventWrite, writeEvent } from "../events/write";
import { newId } from "../ids";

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

export function listMemberships(db: Db, eventId: string): Promise<Membership[]> {
  return selectTeam(db, eventId).orderBy("role", "desc").orderBy("memberships.id").execute();
}

const selectMembers = prepared((db, { eventId }: { eventId: string }) =>
  db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select(["users.id as userId", "users.displayName", "role", "status"])
    .where("eventId", "=", eventId)
    .orderBy("userId")
);

/** Former members too, since a check-in names who made it. */
export function listMembers(
  db: Db,
  eventId: string
): Promise<(Member & Pick<MembershipRow, "role" | "status">)[]> {
  return selectMembers(db, { eventId });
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

export function inviteMember(
  context: Context,
  eventId: string,
  { email, role }: Invitation
): Promise<Membership> {
  return writeEvent(context, eventId, async (write) => {
    const { db } = write;
    if (await selectWaitingFor(db, email).where("eventId", "=", eventId).executeTakeFirst()) {
      throw new ApiError("conflict", `${email} is already invited`);
    }
    const id = newId();
    await db
      .insertInto("memberships")
      .values({ id, eventId, role, invitedEmail: email, status: "pending" })
      .execute();
    // One address can have both an Apple and a Google account; the one in use is the likelier.
    const user = await db
      .selectFrom("users")
      .select("id")
      .where("email", "=", email)
      .where("emailVerified", "=", 1)
      .orderBy("signedInAt", "desc")
      .executeTakeFirst();
    if (user && !(await activate(write, id, user.id))) {
      throw new ApiError("conflict", `${email} is already on the team`);
    }
    return readMembership(write, id);
  });
}

/** The email must be verified. */
export async function acceptInvitations(
  context: Context,
  userId: string,
  email: string
): Promise<void> {
  for (const { id, eventId } of await selectWaitingFor(context.db, email).execute()) {
    await writeEvent(context, eventId, async (write) => {
      const { status } = await readMembership(write, id);
      if (status === "pending" && !(await activate(write, id, userId))) {
        await write.db.deleteFrom("memberships").where("id", "=", id).execute();
      }
    }).catch((error: unknown) => {
      const wasWithdrawn = error instanceof ApiError && error.code === "not_found";
      if (!wasWithdrawn) throw error;
    });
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
    await write.db.updateTable("memberships").set({ role }).where("id", "=", id).execute();
    return { ...membership, role };
  });
}

export function removeMember(context: Context, eventId: string, id: string): Promise<void> {
  return writeEvent(context, eventId, async (write) => {
    const { status } = await readChangeable(write, id);
    await (status === "pending"
      ? write.db.deleteFrom("memberships").where("id", "=", id).execute()
      : write.db
          .updateTable("memberships")
          .set("status", "removed")
          .where("id", "=", id)
          .execute());
  });
}
