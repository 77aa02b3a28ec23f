import {
  deletionSchema,
  type Event,
  type EventInput,
  type EventPatch,
  eventSchema,
} from "@event-organizer/core";
import { eventPath } from "@event-organizer/door";
import type { PickedPoster } from "@/services/poster";
import { formPart } from "@/services/poster-file";
import { api } from "./client";

async function bodyOf(
  event: EventPatch,
  poster: PickedPoster | null
): Promise<EventPatch | FormData> {
  if (!poster) return event;
  const form = new FormData();
  form.append("event", JSON.stringify(event));
  form.append("poster", await formPart(poster));
  return form;
}

export function readEvent(eventId: string): Promise<Event> {
  return api().read(eventSchema, { url: eventPath(eventId) });
}

export async function createEvent(input: EventInput, poster: PickedPoster | null): Promise<Event> {
  return api().read(eventSchema, {
    method: "POST",
    url: "/events",
    data: await bodyOf(input, poster),
  });
}

export async function updateEvent(
  eventId: string,
  patch: EventPatch,
  poster: PickedPoster | null = null
): Promise<Event> {
  const data = await bodyOf(patch, poster);
  return api().read(eventSchema, { method: "PATCH", url: eventPath(eventId), data });
}

export async function isDeletable(eventId: string): Promise<boolean> {
  return (await api().read(deletionSchema, { url: `${eventPath(eventId)}/deletion` })).allowed;
}

export function deleteEvent(eventId: string): Promise<void> {
  return api().send({ method: "DELETE", url: eventPath(eventId) });
}
