import type { Event, EventInput, EventPatch } from "@event-organizer/core";
import { randomUUID } from "expo-crypto";
import { createEvent, updateEvent } from "@/api/events";
import { mayHaveSucceeded } from "@/api/outcome";
import type { PickedPoster } from "@/services/poster";

/** Saves one form. It can be called again after a failure, with whatever the form holds by then. */
export type EventSaver = (input: EventInput, poster: PickedPoster | null) => Promise<Event>;

export function newEventSaver(): EventSaver {
  const id = randomUUID();
  let mayExist = false;
  return async (input, poster) => {
    if (mayExist) {
      // The server answers a repeated id with the event as first sent, so later edits must follow.
      await createEvent({ ...input, id }, null);
      return updateEvent(id, input, poster);
    }
    mayExist = true;
    return createEvent({ ...input, id }, poster).catch((error: unknown) => {
      mayExist = mayHaveSucceeded(error);
      throw error;
    });
  };
}

/** Sends only what this form has changed, so that a teammate's change to the rest survives. */
export function changesSaver(eventId: string, before: EventInput | null): EventSaver {
  const changed = new Set<string>();
  return (input, poster) => {
    for (const key of Object.keys(input) as (keyof EventInput)[]) {
      if (JSON.stringify(input[key]) !== JSON.stringify(before?.[key])) changed.add(key);
    }
    const patch: EventPatch = Object.fromEntries(
      Object.entries(input).filter(([key]) => changed.has(key))
    );
    return updateEvent(eventId, patch, poster);
  };
}
