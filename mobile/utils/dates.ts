import { calendar, type Event, MINUTE, HOUR, DAY, SECOND, venueClock } from "@event-organizer/core";

// Every time in the app is the venue's, whatever zone the phone is set to.

export type Venue = Pick<Event, "timezone" | "days">;
type Instant = string | number;

const DAY_FORMAT = "ddd D MMM";
export const DATE_TIME_FORMAT = `${DAY_FORMAT} YYYY, HH:mm`;

/** `2027-06-11` as "Fri 11 Jun". */
export function formatDate(date: string): string {
  return calendar(date).format(DAY_FORMAT);
}

export function formatTime(venue: Venue, instant: Instant): string {
  return venueClock(venue, instant).format("HH:mm");
}

/** "Fri 11 Jun 2027, 22:00". */
export function formatDateTime(venue: Venue, instant: Instant): string {
  return venueClock(venue, instant).format(DATE_TIME_FORMAT);
}

/** "22:04" today, and "Fri 11 Jun, 22:04" on any other day. */
export function formatMoment(venue: Venue, instant: Instant, now: Instant, time = "HH:mm"): string {
  const then = venueClock(venue, instant);
  return then.format(then.isSame(venueClock(venue, now), "day") ? time : `${DAY_FORMAT}, ${time}`);
}

/** "8 s", "12 min", "3 h" or "2 days". */
export function formatDuration(ms: number): string {
  if (ms < MINUTE) return `${Math.max(0, Math.floor(ms / SECOND))} s`;
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)} min`;
  const hours = Math.round(ms / HOUR);
  return hours < 48 ? `${hours} h` : `${Math.round(ms / DAY)} days`;
}

export function formatAge(instant: string, now: string): string {
  return `${formatDuration(Date.parse(now) - Date.parse(instant))} ago`;
}
