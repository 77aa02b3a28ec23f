import { z } from "zod";
import { create } from "zustand";
import type { LiveEvent } from "@/services/live/rules";
import { readCached, writeCached } from "@/services/user-cache";

const KEY = "live-display";

const choiceSchema = z.object({
  /** The event to show, for as long as it may be shown. */
  eventId: z.string().nullable(),
  /** Stopped by hand, so that a scan does not start it again. */
  stopped: z.array(z.string()),
});
type Choice = z.infer<typeof choiceSchema>;

const NO_CHOICE: Choice = { eventId: null, stopped: [] };

export const useLiveStore = create<Choice & { shown: LiveEvent | null }>(() => ({
  ...NO_CHOICE,
  shown: null,
}));

function choose(choice: Choice): void {
  useLiveStore.setState(choice);
  writeCached(KEY, choice).catch(console.warn);
}

export async function restoreLive(): Promise<void> {
  useLiveStore.setState((await readCached(KEY, choiceSchema)) ?? NO_CHOICE);
}

export function startLive(eventId: string): void {
  choose({ eventId, stopped: useLiveStore.getState().stopped.filter((id) => id !== eventId) });
}

export function stopLive(eventId: string): void {
  choose({ eventId: null, stopped: [...useLiveStore.getState().stopped, eventId] });
}
