import { may } from "@event-organizer/core";
import type { Door } from "@event-organizer/door";
import { wipeUserCache } from "./user-cache";

const PREFIX = "sales:";

export function figuresKey(eventId: string): string {
  return PREFIX + eventId;
}

/** An event's figures leave the phone with the event, or with the role that may see them. */
export function dropFiguresWithAccess(door: Pick<Door, "getState" | "subscribe">): void {
  let lastKept: string | undefined;
  function sweep(): void {
    const kept = door
      .getState()
      .events?.filter(({ role }) => may(role, "seeFigures"))
      .map(({ id }) => figuresKey(id));
    if (!kept || kept.join() === lastKept) return;
    lastKept = kept.join();
    wipeUserCache((key) => key.startsWith(PREFIX) && !kept.includes(key)).catch(console.warn);
  }
  door.subscribe(sweep);
  sweep();
}
