import { type Event, SECOND } from "@event-organizer/core";
import type { Door } from "@event-organizer/door";
import { followMove, hasMovedSinceChoice, startLive, useLiveStore } from "@/stores/live";
import type { LiveDisplay } from "./display";
import { liveEventOf, redraw, startsOnScan } from "./rules";

type WatchedDoor = Pick<Door, "getState" | "subscribe" | "now" | "history">;

/** A timer for the end itself would not survive the phone's sleep. */
const CLOCK_CHECK_MS = 10 * SECOND;

/** The open event, if this is one of its days and a scan there would start the display. */
function eventAwaitingScan(door: WatchedDoor): Event | null {
  const { events, open } = door.getState();
  const { eventId, stopped } = useLiveStore.getState();
  const event = events?.find(({ id }) => id === open?.eventId);
  if (!event || event.id === eventId || stopped.includes(event.id)) return null;
  return startsOnScan(event, door.now()) ? event : null;
}

/** Any door's scan starts the display. Only a new one on this phone takes it from another event. */
async function isBeingScanned(door: WatchedDoor, event: Event): Promise<boolean> {
  const arrived = door.getState().open?.arrived ?? 0;
  const [latest] = await door.history(event.id, { limit: 1 });
  const scannedAt = latest && startsOnScan(event, latest.scannedAt) ? latest.scannedAt : "";
  const { shown, chosenAt } = useLiveStore.getState();
  return shown ? scannedAt > chosenAt : arrived > 0 || scannedAt !== "";
}

/** Keeps the display in step with the door, until the result is called. */
export function runLiveDisplay(door: WatchedDoor, display: LiveDisplay): () => void {
  let isRunning = true;

  async function startOnScan(): Promise<void> {
    const event = eventAwaitingScan(door);
    if (!event || !(await isBeingScanned(door, event))) return;
    if (isRunning && eventAwaitingScan(door)?.id === event.id) startLive(event, door.now());
  }

  function update(): void {
    const state = door.getState();
    const moved = state.events?.find(hasMovedSinceChoice);
    if (moved) followMove(moved, startsOnScan(moved, door.now()));

    const { eventId, shown } = useLiveStore.getState();
    const next = isRunning ? liveEventOf(eventId, state, door.now(), shown) : null;
    if (redraw(display, shown, next)) useLiveStore.setState({ shown: next });
    if (isRunning) startOnScan().catch(console.warn);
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
