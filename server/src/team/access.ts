import { type Action, idField, may, type Role, ROLE_NAMES } from "@event-organizer/core";
import type { Db } from "../db/tables";
import { ApiError, notFound } from "../errors";

export function notMember(): ApiError {
  return new ApiError("not_member", "You are not on this event's team");
}

export function requireRole(role: Role, action: Action): void {
  if (!may(role, action)) {
    throw new ApiError("forbidden", `Your role, ${ROLE_NAMES[role]}, does not allow this`);
  }
}

export interface Standing {
  role: Role;
  membershipId: string;
}

/** The user's place in the event's team, if it allows the action. */
export async function requireStanding(
  db: Db,
  eventId: string,
  userId: string,
  action: Action
): Promise<Standing> {
  if (!idField.safeParse(eventId).success) throw notFound("event");
  const found = await db
    .selectFrom("events")
    .leftJoin("memberships", (join) =>
      join.onRef("memberships.eventId", "=", "events.id").on("memberships.userId", "=", userId)
    )
    .select(["memberships.id", "memberships.role", "memberships.status"])
    .where("events.id", "=", eventId)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
  if (!found) throw notFound("event");
  if (!found.id || !found.role || found.status !== "active") throw notMember();
  requireRole(found.role, action);
  return { role: found.role, membershipId: found.id };
}

export async function requireAccess(...ask: Parameters<typeof requireStanding>): Promise<Role> {
  return (await requireStanding(...ask)).role;
}
