import { addDays, calendar, isTimeZone, wallClock } from "@event-organizer/core";
import { dateOf, WALL_FORMAT } from "@/components/date-time/wall-time";
import type { EventValues, TicketTypeValues } from "./values";
import { isSame } from "./version";

// All of this is done on the venue's wall clock, so a change of the clocks shifts no time of day.

function daysBetween(from: string, to: string): number {
  return calendar(dateOf(to)).diff(calendar(dateOf(from)), "day");
}

/** As in a calendar app, moving the start to another day takes the end along. */
export function endAfterMove(values: EventValues, newStart: string): string {
  if (!values.startsAt || !values.endsAt) return values.endsAt;
  const days = daysBetween(values.startsAt, newStart);
  return calendar(values.endsAt).add(days, "day").format(WALL_FORMAT);
}

/**
 * The ticket types as they would be after following the event from the dates that they were planned
 * for, or null if nothing of theirs would change. Ticket days and wave ends move as the start did,
 * and a wave that lasted to the event's end moves as the end did. A wave that is over and was
 * followed by another stays over, so that no early price comes back.
 */
export function followingTheMove(values: EventValues, now: string): TicketTypeValues[] | null {
  const { plannedFor, ticketTypes, timezone } = values;
  if (!plannedFor.startsAt || !isTimeZone(timezone)) return null;
  const days = daysBetween(plannedFor.startsAt, values.startsAt);
  const wallNow = wallClock(now, timezone).format(WALL_FORMAT);

  function moveEnd(wall: string, isLastWave: boolean): string {
    if (!wall || (wall <= wallNow && !isLastWave)) return wall;
    const anchor = wall >= plannedFor.endsAt ? "endsAt" : "startsAt";
    const minutes = calendar(values[anchor]).diff(calendar(plannedFor[anchor]), "minute");
    return calendar(wall).add(minutes, "minute").format(WALL_FORMAT);
  }

  const moved = ticketTypes.map((type) => ({
    ...type,
    validDates: type.validDates.map((date) => addDays(date, days)),
    waves: type.waves.map((wave, index) => ({
      ...wave,
      endsAt: moveEnd(wave.endsAt, index === type.waves.length - 1),
    })),
  }));
  return isSame(moved, ticketTypes) ? null : moved;
}
