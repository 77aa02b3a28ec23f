import { type DoorStatus, type Event, MINUTE } from "@event-organizer/core";

/** Doors that may hold check-ins which the server lacks, so that "came" could be wrong. */
export function unsyncedDoors(
  event: Pick<Event, "startsAt" | "endsAt">,
  doors: readonly DoorStatus[],
  now: string
): DoorStatus[] {
  const hasStarted = event.startsAt <= now;
  const dueSince = Math.min(Date.parse(event.endsAt), Date.parse(now) - MINUTE);
  return doors.filter(
    (door) => door.pending > 0 || (hasStarted && Date.parse(door.lastSeenAt) < dueSince)
  );
}
