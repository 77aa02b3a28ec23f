import { ownTelegramSchema, telegramLinkSchema } from "@event-organizer/core";
import { noContent, type Routes } from "../http/api";
import { offerLink, readOwnTelegram, unlinkUser } from "./link";

export const saleAlertRoutes: Routes = (api, context) => {
  api.get(
    "/me/telegram",
    {
      schema: {
        summary: "Whether the server has a bot, and whether it tells you of sales",
        response: { 200: ownTelegramSchema },
      },
    },
    ({ userId }) => readOwnTelegram(context, userId)
  );

  api.post(
    "/me/telegram",
    {
      schema: {
        summary: "A one-time link to the chat in which the bot will tell you of sales",
        response: { 201: telegramLinkSchema },
      },
    },
    async ({ userId }, reply) => {
      const link = await offerLink(context, userId);
      reply.code(201);
      return { link };
    }
  );

  api.delete(
    "/me/telegram",
    { schema: { summary: "Stop hearing of sales on Telegram", response: noContent } },
    async ({ userId }, reply) => {
      await unlinkUser(context.db, userId);
      reply.code(204);
    }
  );
};
