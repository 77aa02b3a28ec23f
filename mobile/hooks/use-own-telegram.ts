import type { OwnTelegram } from "@event-organizer/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { readOwnTelegram } from "@/api/telegram";
import { useServerQuery } from "./use-server-query";

/** `isLinking`: the user is in Telegram, and may press Start at any moment. */
export function useOwnTelegram(isLinking = false): UseQueryResult<OwnTelegram> {
  return useServerQuery(["ownTelegram"], readOwnTelegram, {
    isChanging: ({ linked }) => isLinking && !linked,
  });
}
