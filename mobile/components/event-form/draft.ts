import type { Event } from "@event-organizer/core";
import { randomUUID } from "expo-crypto";
import type { Overtaken } from "./event-saver";
import { mergeVersions, type Side } from "./merge";
import { eventFormSchema } from "./schema";
import { type EventValues, valuesOf } from "./values";
import { isSame, toVersion, type Version } from "./version";

/** All that the phone keeps of an unsaved form, so that it can go on after a restart. */
export interface Draft {
  /** A new event has its id from the start, so that no retry can make a second one. */
  eventId: string;
  /** The event that the values began from. Null for a new one. */
  original: Event | null;
  values: EventValues;
  /** What was sent and not answered. */
  unanswered: Version[];
}

export function newDraft(original: Event | null, values: EventValues): Draft {
  return { eventId: original?.id ?? randomUUID(), original, values, unanswered: [] };
}

/** The form's changes on top of someone else's. */
export function joinedDraft({ latest, sides }: Overtaken, winner: Side, typed: EventValues): Draft {
  const { version } = mergeVersions(sides, winner);
  const values = valuesOf(latest, version);
  const poster = version.posterId === typed.poster?.id ? typed.poster : values.poster;
  return newDraft(latest, { ...values, poster });
}

/** A new event can have been saved without the form hearing of it. It is then no longer new. */
export function resumedDraft(kept: Draft | null, events: readonly Event[]): Draft | null {
  const saved = events.find(({ id }) => id === kept?.eventId);
  if (!kept || kept.original || !saved) return kept;
  const { data } = eventFormSchema(null).safeParse(kept.values);
  const posterId = kept.values.poster?.id ?? null;
  const isAllSent = kept.unanswered.every(
    (sent) => data && isSame(sent, toVersion({ ...data, status: sent.status }, posterId))
  );
  return isAllSent ? null : newDraft(saved, kept.values);
}
