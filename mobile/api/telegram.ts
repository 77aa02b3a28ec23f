import { type OwnTelegram, ownTelegramSchema, telegramLinkSchema } from "@event-organizer/core";
import { api } from "./client";

const url = "/me/telegram";

export function readOwnTelegram(): Promise<OwnTelegram> {
  return api().read(ownTelegramSchema, { url });
}

export async function createTelegramLink(): Promise<string> {
  return (await api().read(telegramLinkSchema, { method: "POST", url, data: {} })).link;
}

export function unlinkTelegram(): Promise<void> {
  return api().send({ method: "DELETE", url });
}
