import {
  type Invitation,
  type Invited,
  invitedSchema,
  type Membership,
  membershipListSchema,
  membershipSchema,
} from "@event-organizer/core";
import { eventPath } from "@event-organizer/door";
import { api } from "./client";

type MemberKey = Pick<Membership, "eventId" | "id">;

const teamPath = (eventId: string): string => `${eventPath(eventId)}/memberships`;
const memberPath = ({ eventId, id }: MemberKey): string =>
  `${teamPath(eventId)}/${encodeURIComponent(id)}`;

export async function listTeam(eventId: string): Promise<Membership[]> {
  return (await api().read(membershipListSchema, { url: teamPath(eventId) })).memberships;
}

export function inviteMember(eventId: string, data: Invitation): Promise<Invited> {
  return api().read(invitedSchema, { method: "POST", url: teamPath(eventId), data });
}

export function changeRole(member: Membership, role: Invitation["role"]): Promise<Membership> {
  return api().read(membershipSchema, { method: "PATCH", url: memberPath(member), data: { role } });
}

export function removeMember(member: MemberKey): Promise<void> {
  return api().send({ method: "DELETE", url: memberPath(member) });
}
