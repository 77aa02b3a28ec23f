import { type Event, isOver } from "@event-organizer/core";

/** The next event first, then the most recent past one. An empty section is left out. */
export function eventSections(
  events: readonly Event[],
  now: number
): { key: string; data: Event[] }[] {
  const byStart = [...events].sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  return [
    { key: "Upcoming", data: byStart.filter((event) => !isOver(event, now)) },
    { key: "Past", data: byStart.filter((event) => isOver(event, now)).reverse() },
  ].filter(({ data }) => data.length > 0);
}
