import type { Context } from "../context";
import type { Db } from "../db/tables";
import { newSecret } from "../ids";

/** Made on first use. Null once the guest has linked a chat. */
async function linkToken(db: Db, guestId: string): Promise<string | null> {
  await db
    .updateTable("guests")
    .set("telegramLinkToken", newSecret())
    .where("id", "=", guestId)
    .where("telegramLinkToken", "is", null)
    .where("telegramChatId", "is", null)
    .execute();
  const guest = await db
    .selectFrom("guests")
    .select("telegramLinkToken")
    .where("id", "=", guestId)
    .executeTakeFirst();
  return guest?.telegramLinkToken ?? null;
}

export function startLink(botName: string, token: string): string {
  return `https://t.me/${botName}?start=${token}`;
}

/** A bot cannot write first, so a guest opens this and presses Start. Not for use in a write. */
export async function telegramLink(
  { db, outside }: Context,
  guestId: string
): Promise<string | null> {
  const username = await outside.telegram?.username();
  const token = username && (await linkToken(db, guestId));
  return username && token ? startLink(username, token) : null;
}
