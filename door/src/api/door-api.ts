import { eventListSchema, receiptSchema, rowFeedSchema } from "@event-organizer/core";
import type { DoorApi } from "../ports";
import type { ApiClient } from "./client";

export function eventPath(eventId: string): string {
  return `/events/${encodeURIComponent(eventId)}`;
}

export function createDoorApi(client: ApiClient): DoorApi {
  return {
    listEvents: async (signal) =>
      (await client.read(eventListSchema, { url: "/events", signal })).events,
    readFeed: (eventId, request, signal) =>
      client.read(rowFeedSchema, {
        url: `${eventPath(eventId)}/tickets`,
        params: { ...request, format: "rows" },
        signal,
      }),
    sendScans: (eventId, data, signal) =>
      client.read(receiptSchema, {
        method: "POST",
        url: `${eventPath(eventId)}/scans`,
        data,
        signal,
      }),
  };
}
