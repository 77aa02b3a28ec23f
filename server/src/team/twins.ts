import type { Db, MembershipRow } from "../db/tables";

// An invitation is to an address, and an address can have both an Apple and a Google account. Each
// gets a membership. These twins share `invitedEmail` and `role`, are listed as one, and change together.

/** For each provider, the account of that verified address that was used last. */
export async function accountsOf(db: Db, email: string): Promise<string[]> {
  const users = await db
    .selectFrom("users")
    .select(["id", "provider"])
    .where("email", "=", email)
    .where("emailVerified", "=", 1)
    .orderBy("signedInAt")
    .execute();
  return [...new Map(users.map(({ provider, id }) => [provider, id])).values()].reverse();
}

/** Memberships that the address holds with the other provider, in teams that lack this account. */
export function selectTwinless(db: Db, userId: string, email: string) {
  const provider = db.selectFrom("users").select("provider").where("id", "=", userId);
  const joined = db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select("eventId")
    .where("status", "=", "active");
  return db
    .selectFrom("memberships")
    .select(["id", "eventId"])
    .where("invitedEmail", "=", email)
    .where("status", "=", "active")
    .where("role", "!=", "owner")
    .where("eventId", "not in", joined.where("userId", "=", userId))
    .where(
      "eventId",
      "not in",
      joined.where("invitedEmail", "=", email).where("provider", "=", provider)
    );
}

type Seat = Pick<MembershipRow, "id" | "eventId" | "invitedEmail" | "role">;

export function withoutTwins<Row extends Seat>(rows: readonly Row[]): Row[] {
  const seats = new Map<string, Row>();
  for (const row of rows) {
    const key = `${row.role} ${row.invitedEmail ?? row.id}`;
    if (!seats.has(key)) seats.set(key, row);
  }
  return [...seats.values()];
}

export function updateWithTwin(db: Db, { id, eventId, invitedEmail, role }: Seat) {
  return db
    .updateTable("memberships")
    .where("eventId", "=", eventId)
    .where("role", "=", role)
    .where((eb) => eb("id", "=", id).or("invitedEmail", "=", invitedEmail));
}
