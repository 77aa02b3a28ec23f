import type { Event } from "@event-organizer/core";
import type { OpenEvent } from "@event-organizer/door";
import { createContext, useContext } from "react";
import { useDoorState } from "@/stores/door";

export const EventContext = createContext<Event | null>(null);

/** The event that this screen belongs to, as the phone last heard of it. */
export function useEvent(): Event {
  const event = useContext(EventContext);
  if (!event) throw new Error("This screen is not inside an event");
  return event;
}

/** A part of this event's live state at the door; undefined for the moment it takes to open. */
export function useOpenEvent<T>(select: (open: OpenEvent) => T): T | undefined {
  const { id } = useEvent();
  return useDoorState(({ open }) => (open?.eventId === id ? select(open) : undefined));
}
