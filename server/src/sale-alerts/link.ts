import type { OwnTelegram } from "@event-organizer/core";
import type { Context } from "../context";
import type { Db } from "../db/tables";
import { requireChannel } from "../delivery/outbox";
import { startLink } from "../delivery/telegram-link";
import { ApiError } from "../errors";
import { newSecret } from "../ids";
import type { TelegramStart } from "../outside/telegram";

export async function readOwnTelegram(
  { db, outside }: Context,
  userId: string
): Promise<OwnTelegram> {
  const row = await db
    .selectFrom("saleAlerts")
    .select("chatId")
    .where("userId", "=", userId)
    .executeTakeFirst();
  return { available: outside.telegram !== null, linked: Boolean(row?.chatId) };
}

/** Whoever opens it hears of the user's sales. It works once, and ends any earlier link. */
export async function offerLink(context: Context, userId: string): Promise<string> {
  requireChannel(context, "telegram");
  const username = await context.outside.telegram?.username();
  if (!username) {
    throw new ApiError("not_configured", "The server cannot reach its Telegram bot at present");
  }
  const linkToken = newSecret();
  await context.db
    .insertInto("saleAlerts")
    .values({ userId, linkToken, position: 0 })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet({ linkToken }))
    .execute();
  return startLink(username, linkToken);
}

/** Whether the token was a user's. The chat hears of sales from now on. */
export async function linkUser(db: Db, { chatId, token }: TelegramStart): Promise<boolean> {
  const linked = await db
    .updateTable("saleAlerts")
    .set({
      chatId,
      linkToken: null,
      position: db.selectFrom("notificationHead").select("position"),
    })
    .where("linkToken", "=", token)
    .returning("userId")
    .executeTakeFirst();
  return linked !== undefined;
}

export async function unlinkUser(db: Db, userId: string): Promise<void> {
  await db.deleteFrom("saleAlerts").where("userId", "=", userId).execute();
}
