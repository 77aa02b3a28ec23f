import { type Stats, statsSchema } from "@event-organizer/core";
import { eventPath } from "@event-organizer/door";
import { api } from "./client";

export type SalesRange = 7 | 30;

export function readStats(eventId: string, days: SalesRange): Promise<Stats> {
  return api().read(statsSchema, { url: `${eventPath(eventId)}/stats`, params: { days } });
}
