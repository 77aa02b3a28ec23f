import type { Event } from "@event-organizer/core";
import { formatDateTime, formatMoment, type Venue } from "@/utils/dates";

/** "Fri 11 Jun 2027, 22:00 to Sat 12 Jun, 05:00", with `gap` before the "to". */
export function formatSchedule(
  event: Venue & Pick<Event, "startsAt" | "endsAt">,
  gap = " "
): string {
  const { startsAt, endsAt } = event;
  return `${formatDateTime(event, startsAt)}${gap}to ${formatMoment(event, endsAt, startsAt)}`;
}
