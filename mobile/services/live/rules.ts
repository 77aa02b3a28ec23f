import { closingTime, type Event, isOver, openDays, toInstant } from "@event-organizer/core";
import type { DoorState } from "@event-organizer/door";
import type { LiveContent, LiveDisplay } from "./display";

export type DoorView = Pick<DoorState, "events" | "open" | "link" | "queues">;

export function canGoLive(event: Event, now: string): boolean {
  return event.status === "published" && !isOver(event, Date.parse(now));
}

export function startsOnScan(event: Event, now: string): boolean {
  return canGoLive(event, now) && openDays(event.days, now).length > 0;
}

/** What the display should say about an event, or null when it should not run. */
export function liveEventOf(
  eventId: string | null,
  door: DoorView,
  now: string,
  shown: LiveContent | null
): LiveContent | null {
  const event = door.events?.find(({ id }) => id === eventId);
  if (!event || !canGoLive(event, now)) return null;

  // The server's figures lack this phone's unsent scans, so they must not replace fresher ones.
  const isBehind = door.link !== "online" || door.queues.some((queue) => queue.eventId === eventId);
  const fallback = isBehind && shown?.eventId === eventId ? shown : event;
  const { arrived, sold } =
    door.open?.eventId === eventId && door.open.ready ? door.open : fallback;
  return {
    eventId: event.id,
    title: event.title,
    arrived,
    sold,
    endsAt: toInstant(closingTime(event)),
  };
}

/** Makes the calls that take the display from one content to the next. True if it made any. */
export function redraw(
  display: LiveDisplay,
  from: LiveContent | null,
  to: LiveContent | null
): boolean {
  if (from?.eventId !== to?.eventId || from?.title !== to?.title || from?.endsAt !== to?.endsAt) {
    if (from) display.end();
    if (to) display.start(to);
    return true;
  }
  if (!to || (from?.arrived === to.arrived && from.sold === to.sold)) return false;
  display.update(to.arrived, to.sold);
  return true;
}
