import type { Context } from "../context";

export async function isNamedOrganizer(context: Context, userId: string): Promise<boolean> {
  const { organizers } = context.settings;
  const user = await context.db
    .selectFrom("users")
    .select("email")
    .where("id", "=", userId)
    .where("emailVerified", "=", 1)
    .executeTakeFirst();
  const email = user?.email?.toLowerCase();
  if (!email) return false;
  return organizers.includes(email) || organizers.includes(email.slice(email.lastIndexOf("@")));
}
