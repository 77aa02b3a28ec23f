import type { Event } from "@event-organizer/core";
import { z } from "zod";
import { create } from "zustand";
import type { LiveContent } from "@/services/live/display";
import { readCached, writeCached } from "@/services/user-cache";

const KEY = "live-display";

const choiceSchema = z.object({
  /** The event to show, for as long as it may be shown. */
  eventId: z.string().nullable(),
  /** Only a scan after this time moves the display to another event. */
  chosenAt: z.string().default(""),
  /** Stopped by hand, so that a scan does not start it again. */
  stopped: z.array(z.string()),
  /** The date on which each of those events began when the choice was made. */
  firstDays: z.record(z.string(), z.string()).default({}),
});
type Choice = z.infer<typeof choiceSchema>;

const NO_CHOICE: Choice = { eventId: null, chosenAt: "", stopped: [], firstDays: {} };

export const useLiveStore = create<Choice & { shown: LiveContent | null }>(() => ({
  ...NO_CHOICE,
  shown: null,
}));

const firstDayOf = (event: Event): string => event.days[0]?.date ?? "";

function choose(event: Event, changes: Partial<Choice> & { isStopped: boolean }): void {
  const { stopped, firstDays, ...before } = useLiveStore.getState();
  const others = stopped.filter((id) => id !== event.id);
  const choice = choiceSchema.parse({
    ...before,
    ...changes,
    stopped: changes.isStopped ? [...others, event.id] : others,
    firstDays: { ...firstDays, [event.id]: firstDayOf(event) },
  });
  // First, because a listener may make the next choice at once.
  writeCached(KEY, choice).catch(console.warn);
  useLiveStore.setState(choice);
}

export async function restoreLive(): Promise<void> {
  useLiveStore.setState((await readCached(KEY, choiceSchema)) ?? NO_CHOICE);
}

export function startLive(event: Event, now: string): void {
  choose(event, { eventId: event.id, chosenAt: now, isStopped: false });
}

export function stopLive(event: Event): void {
  choose(event, { eventId: null, isStopped: true });
}

export function hasMovedSinceChoice(event: Event): boolean {
  const chosenFor = useLiveStore.getState().firstDays[event.id];
  return chosenFor !== undefined && chosenFor !== firstDayOf(event);
}

/** A start or a stop was meant for the old date. The display stays only if the event is still on. */
export function followMove(event: Event, isOnToday: boolean): void {
  const mustEnd = useLiveStore.getState().eventId === event.id && !isOnToday;
  choose(event, { isStopped: false, ...(mustEnd && { eventId: null }) });
}
