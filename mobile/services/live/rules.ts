import { closingTime, type Event, isOver, openDays, toInstant } from "@event-organizer/core";
import type { DoorState, OpenEvent } from "@event-organizer/door";
import { formatCount, joinParts } from "@/utils/words";
import type { LiveContent, LiveDisplay } from "./display";

export type DoorView = Pick<DoorState, "events" | "open" | "link" | "queues">;

export function canGoLive(event: Event, now: string): boolean {
  return event.status === "published" && !isOver(event, Date.parse(now));
}

export function startsOnScan(event: Event, now: string): boolean {
  return canGoLive(event, now) && openDays(event.days, now).length > 0;
}

/** On a festival's day the count is that day's. */
function countsOf({
  arrived,
  sold,
  today,
  inside,
}: OpenEvent): Pick<LiveContent, "arrived" | "sold" | "detail"> {
  return {
    arrived: today?.admitted ?? arrived,
    sold: today?.valid ?? sold,
    detail: joinParts(today && "Today", inside !== null && `${formatCount(inside)} inside`),
  };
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
  const fallback = isBehind && shown?.eventId === eventId ? shown : { ...event, detail: "" };
  const { arrived, sold, detail } =
    door.open?.eventId === eventId && door.open.ready ? countsOf(door.open) : fallback;
  return {
    eventId: event.id,
    title: event.title,
    arrived,
    sold,
    detail,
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
  if (!from || !to) return false;
  if (from.arrived === to.arrived && from.sold === to.sold && from.detail === to.detail)
    return false;
  display.update(to.arrived, to.sold, to.detail);
  return true;
}
