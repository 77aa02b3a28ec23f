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

/** Only such a type can admit once on each day. */
export function coversSeveralDays(
  type: { validDates?: readonly string[] | null },
  eventDays: readonly unknown[]
): boolean {
  return (type.validDates?.length || eventDays.length) > 1;
}
