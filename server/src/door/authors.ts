import {
  DAY,
  type DoorSale,
  type EntryFacts,
  type Role,
  signEntry,
  signSale,
} from "@event-organizer/core";
import type { EventWrite } from "../events/write";
import { isSameSecret } from "../ids";
import { listMembers } from "../team/memberships";
import { readKeys } from "./keys";

const FORMER_MEMBERS_GRACE_MS = 7 * DAY;

/** Whom an entry is credited to, and where they stand now. */
export interface Author {
  userId: string;
  /** Null for a former member. */
  role: Role | null;
  hasAccess: boolean;
  /** The entry bore a signature that does not hold, so it is kept as its sender's. */
  isUnverified: boolean;
}

export interface Authors {
  /** Null for someone who was never on the team. */
  sender(userId: string): Author | null;
  of(entry: EntryFacts, signature: string | null, sender: Author): Author;
  ofSale(sale: DoorSale, sender: Author): Author;
}

export async function readAuthors({
  db,
  event,
  now,
}: Pick<EventWrite, "db" | "event" | "now">): Promise<Authors> {
  const team = new Map((await listMembers(db, event.id)).map((member) => [member.userId, member]));
  const keys = await readKeys(db, event.id);
  const isInGrace = Date.parse(now) < Date.parse(event.endsAt) + FORMER_MEMBERS_GRACE_MS;

  function standing(userId: string): Author {
    const member = team.get(userId);
    const role = member?.status === "active" ? member.role : null;
    return { userId, role, hasAccess: role !== null || isInGrace, isUnverified: false };
  }

  function signer(
    userId: string,
    signature: string | null,
    sign: (key: string) => string,
    sender: Author
  ): Author {
    if (signature === null) return sender;
    const isGenuine = isSameSecret(signature, sign(keys.of(userId)));
    return isGenuine ? standing(userId) : { ...sender, isUnverified: true };
  }

  return {
    sender: (userId) => (team.has(userId) ? standing(userId) : null),
    of: (entry, signature, sender) =>
      signer(entry.userId, signature, (key) => signEntry(key, entry), sender),
    ofSale: (sale, sender) =>
      signer(sale.userId ?? "", sale.signature ?? null, (key) => signSale(key, sale), sender),
  };
}
