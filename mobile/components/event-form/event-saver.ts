import { type Event, eventInputSchema } from "@event-organizer/core";
import { failedWith } from "@event-organizer/door";
import { createEvent, readEvent, updateEvent } from "@/api/events";
import type { PickedPoster } from "@/services/poster";
import { mergeVersions, needsSecondLook, type Sides } from "./merge";
import { isSame, type Version, versionOf } from "./version";

export interface Save {
  eventId: string;
  /** The event that the form began from. Null for a new one. */
  original: Event | null;
  copiedFromId: string | null;
  version: Version;
  picked: PickedPoster | null;
  /** What this form sent before and heard nothing of. Any of it may have been saved. */
  unanswered: Version[];
}

/** Someone else saved first, and the two sets of changes need a person to join them. */
export class Overtaken extends Error {
  constructor(
    readonly latest: Event,
    readonly sides: Sides<Version>,
    readonly collisions: string[]
  ) {
    super("Someone else changed the event meanwhile. Open it for editing to go on");
    this.name = "Overtaken";
  }
}

function posterToSend({ picked, version }: Save): PickedPoster | null {
  return picked?.id === version.posterId ? picked : null;
}

async function saveOnto(event: Event, save: Save): Promise<Event> {
  const { currency: _, posterId, ...input } = save.version;
  const removePoster = posterId === null && event.posterUrl !== null;
  const patch = { ...input, removePoster, revision: event.revision };
  return updateEvent(event.id, patch, posterToSend(save)).catch(async (error: unknown) => {
    const latest = failedWith(error, "conflict") ? await readEvent(event.id) : event;
    if (latest.revision === event.revision) throw error;
    return catchUp(latest, versionOf(event), save);
  });
}

/**
 * The server's event is no longer `base`. Either an unanswered try of this form got through, and
 * only what was changed since is still to be saved, or someone else has edited the event. Their
 * changes and these are then saved together, unless that takes a person's judgement.
 */
async function catchUp(latest: Event, base: Version, save: Save): Promise<Event> {
  const { version: mine, unanswered } = save;
  const theirs = versionOf(latest);
  // A picked poster gets another id from the server.
  if (unanswered.some((sent) => isSame({ ...sent, posterId: theirs.posterId }, theirs))) {
    const isSaved = unanswered.every((sent) => isSame(sent, mine));
    return isSaved ? latest : saveOnto(latest, { ...save, unanswered: [] });
  }
  const sides = { base, mine, theirs };
  const { version, collisions } = mergeVersions(sides, "mine");
  if (collisions.length > 0 || needsSecondLook(sides) || !eventInputSchema.validate(version)) {
    throw new Overtaken(latest, sides, collisions);
  }
  return saveOnto(latest, { ...save, version, unanswered: [] });
}

function create(save: Save): Promise<Event> {
  const { currency: _, posterId, ...input } = save.version;
  const { eventId: id, copiedFromId } = save;
  const event = { ...input, id, copiedFromId, removePoster: posterId === null };
  return createEvent(event, posterToSend(save)).catch((error: unknown) => {
    // The source is gone or out of reach. The form holds all of it but the poster.
    if (!copiedFromId || !failedWith(error, "not_found", "not_member", "forbidden")) throw error;
    return create({ ...save, copiedFromId: null });
  });
}

/** Safe to call again after any failure, with whatever the form holds by then. */
export async function saveEvent(save: Save): Promise<Event> {
  if (save.original) return saveOnto(save.original, save);
  const event = await create(save);
  const [first] = save.unanswered;
  // The server answers a repeated id with the event as it is, and ignores what was sent.
  return first
    ? catchUp(event, first, { ...save, unanswered: [...save.unanswered, save.version] })
    : event;
}
