import { SECOND } from "@event-organizer/core";
import type { Door } from "@event-organizer/door";
import { startLive, useLiveStore } from "@/stores/live";
import type { LiveDisplay } from "./display";
import { liveEventOf, redraw, startsOnScan } from "./rules";

type WatchedDoor = Pick<Door, "getState" | "subscribe" | "now" | "history">;

/** A timer for the end itself would not survive the phone's sleep. */
const CLOCK_CHECK_MS = 10 * SECOND;

/** The open event, once scanning has begun on one of its days. */
async function scannedEventId(door: WatchedDoor): Promise<string | null> {
  const { events, open } = door.getState();
  const event = events?.find(({ id }) => id === open?.eventId);
  if (!open || !event || !startsOnScan(event, door.now())) return null;
  if (open.arrived > 0) return event.id;
  const [latest] = await door.history(event.id, { limit: 1 });
  return latest && startsOnScan(event, latest.scannedAt) ? event.id : null;
}

/** Keeps the display in step with the door, until the result is called. */
export function runLiveDisplay(door: WatchedDoor, display: LiveDisplay): () => void {
  let isRunning = true;

  async function startOnScan(): Promise<void> {
    const eventId = await scannedEventId(door);
    const { shown, stopped, eventId: chosen } = useLiveStore.getState();
    if (!isRunning || shown || !eventId || eventId === chosen) return;
    if (!stopped.includes(eventId)) startLive(eventId);
  }

  function update(): void {
    const { eventId, shown } = useLiveStore.getState();
    const next = isRunning ? liveEventOf(eventId, door.getState(), door.now(), shown) : null;
    if (redraw(display, shown, next)) useLiveStore.setState({ shown: next });
    if (!next && isRunning) startOnScan().catch(console.warn);
  }

  const timer = setInterval(update, CLOCK_CHECK_MS);
  const subscriptions = [door.subscribe(update), useLiveStore.subscribe(update)];
  update();
  return () => {
    isRunning = false;
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    update();
  };
}
