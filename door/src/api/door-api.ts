import {
  FEED_FORMAT,
  feedPageSchema,
  issuedSchema,
  receiptSchema,
  tolerantEventSchema,
} from "@event-organizer/core";
import { z } from "zod";
import type { DoorApi } from "../ports";
import type { ApiClient } from "./client";

// Where code cannot be generated, as under the web app's content policy, these stay as they are.
const pageSchema = z.compile(feedPageSchema);
const answerSchema = z.compile(receiptSchema);
const eventListSchema = z.object({ events: z.array(tolerantEventSchema) });

export function eventPath(eventId: string): string {
  return `/events/${encodeURIComponent(eventId)}`;
}

export function createDoorApi(client: ApiClient): DoorApi {
  return {
    listEvents: async (signal) =>
      (await client.read(eventListSchema, { url: "/events", signal })).events,
    readFeed: (eventId, request, signal) =>
      client.read(pageSchema, {
        url: `${eventPath(eventId)}/tickets`,
        params: { ...request, format: FEED_FORMAT },
        signal,
      }),
    sendScans: (eventId, data, signal) =>
      client.read(answerSchema, {
        method: "POST",
        url: `${eventPath(eventId)}/scans`,
        data,
        signal,
      }),
    issueTicket: (data, signal) =>
      client.read(issuedSchema, { method: "POST", url: "/tickets", data, signal }),
  };
}
