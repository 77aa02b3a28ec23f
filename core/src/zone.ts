import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc.js";
import { DAY, SECOND } from "./limits";

dayjs.extend(utc);

export const DATE_FORMAT = "YYYY-MM-DD";

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(zone: string): Intl.DateTimeFormat {
  const key = zone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone: zone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      second: "numeric",
    });
  formatters.set(key, formatter);
  return formatter;
}

export function isTimeZone(zone: string): boolean {
  try {
    formatterFor(zone);
    return true;
  } catch {
    return false;
  }
}

// dayjs's own timezone plugin reparses locale strings, which Hermes cannot read.
function offsetAt(time: number, zone: string): number {
  const parts = formatterFor(zone).formatToParts(time);
  const part = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((candidate) => candidate.type === type)?.value);
  const wall = Date.UTC(
    part("year"),
    part("month") - 1,
    part("day"),
    part("hour") % 24,
    part("minute"),
    part("second")
  );
  return wall - Math.floor(time / SECOND) * SECOND;
}

export function toInstant(time: number): string {
  return new Date(time).toISOString();
}

/** A date or date and time with no zone, for formatting and calendar arithmetic. */
export function calendar(wall: string | number): Dayjs {
  return dayjs.utc(wall);
}

/** What clocks in the zone show at that instant. Format it; it is not itself an instant. */
export function wallClock(instant: string | number, zone: string): Dayjs {
  const time = new Date(instant).getTime();
  return calendar(time + offsetAt(time, zone));
}

export function dateIn(instant: string | number, zone: string): string {
  return wallClock(instant, zone).format(DATE_FORMAT);
}

export function addDays(date: string, days: number): string {
  return calendar(date).add(days, "day").format(DATE_FORMAT);
}

/**
 * The instant at which the zone's clocks show `wall` (YYYY-MM-DDTHH:mm). A time that occurs twice
 * is its first occurrence; one that the clocks skip moves forward with them.
 */
export function instantAt(wall: string, zone: string): string {
  const shown = calendar(wall).valueOf();
  const byEarlierOffset = shown - offsetAt(shown - DAY, zone);
  const byLaterOffset = shown - offsetAt(shown + DAY, zone);
  const exact = [byEarlierOffset, byLaterOffset].find(
    (time) => time + offsetAt(time, zone) === shown
  );
  return toInstant(exact ?? byEarlierOffset);
}
