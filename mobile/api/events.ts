import { type Event, type EventInput, type EventPatch, eventSchema } from "@event-organizer/core";
import { eventPath } from "@event-organizer/door";
import type { PickedPoster } from "@/services/poster";
import { api } from "./client";

function bodyOf(event: EventPatch, poster: PickedPoster | null): EventPatch | FormData {
  if (!poster) return event;
  const form = new FormData();
  form.append("event", JSON.stringify(event));
  form.append("poster", poster.part as Blob);
  return form;
}

export function readEvent(eventId: string): Promise<Event> {
  return api().read(eventSchema, { url: eventPath(eventId) });
}

export function createEvent(input: EventInput, poster: PickedPoster | null): Promise<Event> {
  return api().read(eventSchema, { method: "POST", url: "/events", data: bodyOf(input, poster) });
}

export function updateEvent(
  eventId: string,
  patch: EventPatch,
  poster: PickedPoster | null = null
): Promise<Event> {
  const data = bodyOf(patch, poster);
  return api().read(eventSchema, { method: "PATCH", url: eventPath(eventId), data });
}

export function deleteEvent(eventId: string): Promise<void> {
  return api().send({ method: "DELETE", url: eventPath(eventId) });
}
