import { may } from "@event-organizer/core";
import type { Door } from "@event-organizer/door";
import { isInputOfLostEvent } from "./kept-input";
import { wipeUserCache } from "./user-cache";

const PREFIX = "sales:";

export function figuresKey(eventId: string): string {
  return PREFIX + eventId;
}

/** An event's figures and kept input leave the phone with the event, or with the role for them. */
export function dropFiguresWithAccess(door: Pick<Door, "getState" | "subscribe">): void {
  let lastKept: string | undefined;
  function sweep(): void {
    const { events } = door.getState();
    if (!events) return;
    const kept = events
      .filter(({ role }) => may(role, "seeFigures"))
      .map(({ id }) => figuresKey(id));
    if (kept.join() === lastKept) return;
    lastKept = kept.join();
    wipeUserCache((key) =>
      key.startsWith(PREFIX) ? !kept.includes(key) : isInputOfLostEvent(key, events)
    ).catch(console.warn);
  }
  door.subscribe(sweep);
  sweep();
}
