import type { Dayjs } from "dayjs";
import { HOUR } from "./limits";
import { addDays, calendar, dateIn, instantAt, isTimeZone, toInstant, wallClock } from "./zone";

export interface Schedule {
  startsAt: string;
  endsAt: string;
  timezone: string;
}

export interface EventDay {
  date: string;
  startsAt: string;
  /** Exclusive. */
  endsAt: string;
}

const LATEST_END_OF_A_NIGHT = "08:00";
const NIGHT_CLOSES = "06:00";

/** Until this time an event is upcoming, sells at the door and keeps its live display. */
export function closingTime(event: Pick<Schedule, "endsAt">): number {
  return Date.parse(event.endsAt) + 2 * HOUR;
}

export function isOver(event: Pick<Schedule, "endsAt">, now: number): boolean {
  return now >= closingTime(event);
}

export function eventDates({ startsAt, endsAt, timezone }: Schedule): string[] {
  const endDate = dateIn(endsAt, timezone);
  const endsWithTheNight =
    Date.parse(endsAt) <= Date.parse(instantAt(`${endDate}T${LATEST_END_OF_A_NIGHT}`, timezone));
  const first = dateIn(startsAt, timezone);
  const further = calendar(endDate).diff(calendar(first), "day") - (endsWithTheNight ? 1 : 0);
  return Array.from({ length: 1 + Math.max(0, further) }, (_, index) => addDays(first, index));
}

/** Each day as a pair of instants, so that a verdict needs no time-zone data. */
export function eventDays(schedule: Schedule): EventDay[] {
  const at = (date: string, time: string): string =>
    instantAt(`${date}T${time}`, schedule.timezone);
  return eventDates(schedule).map((date, index, dates) => {
    const next = addDays(date, 1);
    const endsAt =
      index < dates.length - 1
        ? at(next, NIGHT_CLOSES)
        : toInstant(Math.max(Date.parse(at(next, "00:00")), closingTime(schedule)));
    return { date, startsAt: at(date, "00:00"), endsAt };
  });
}

/** The days that are open at an instant: two between midnight and 06:00 of a festival. */
export function openDays(days: readonly EventDay[], at: string): EventDay[] {
  return days.filter((day) => day.startsAt <= at && at < day.endsAt);
}

/** The venue's wall clock. Some phones lack valid zones; the first day then gives the offset. */
export function venueClock(
  event: { timezone: string; days: readonly EventDay[] },
  instant: string | number
): Dayjs {
  const [first] = event.days;
  if (!first || isTimeZone(event.timezone)) return wallClock(instant, event.timezone);
  const offset = Date.parse(first.date) - Date.parse(first.startsAt);
  return calendar(new Date(instant).getTime() + offset);
}
