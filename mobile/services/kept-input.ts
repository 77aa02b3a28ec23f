import { type Event, may } from "@event-organizer/core";
import { z } from "zod";
import { readCached, removeCached, writeCached } from "./user-cache";

// What was typed and not yet saved. It outlasts a restart and an ended session, but not a sign-out.

const PREFIX = "kept-input:";

/** Input that belongs to an event leaves the phone with the right to edit that event. */
export function inputKey(form: string, eventId = ""): string {
  return `${PREFIX}${form}:${eventId}`;
}

export function readKeptInput<T>(key: string): Promise<T | null> {
  return readCached(key, z.custom<T>());
}

/** Null forgets it. A phone that cannot store it must still let the user type on. */
export function keepInput(key: string, input: unknown): void {
  const written = input === null ? removeCached(key) : writeCached(key, input);
  written.catch(console.warn);
}

export function isInputOfLostEvent(key: string, events: readonly Event[]): boolean {
  const eventId = key.split(":").slice(2).join(":");
  if (!key.startsWith(PREFIX) || eventId === "") return false;
  return !events.some(({ id, role }) => id === eventId && may(role, "editEvent"));
}
