import { type Stats, statsSchema, type Takings, takingsSchema } from "@event-organizer/core";
import { eventPath } from "@event-organizer/door";
import { api } from "./client";

export type SalesRange = 7 | 30;

export function readStats(eventId: string, days: SalesRange): Promise<Stats> {
  return api().read(statsSchema, { url: `${eventPath(eventId)}/stats`, params: { days } });
}

export function readTakings(eventId: string, own: boolean): Promise<Takings> {
  return api().read(takingsSchema, { url: `${eventPath(eventId)}/takings`, params: { own } });
}
