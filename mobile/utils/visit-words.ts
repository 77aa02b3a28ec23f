import {
  admissionBefore,
  type Event,
  judgePassages,
  MINUTE,
  rulesOf,
  type Ticket,
  verdictFor,
} from "@event-organizer/core";
import { formatAge, formatDate, formatMoment, formatTime } from "./dates";
import { doorName, memberName, type Scene } from "./door-words";
import { visitToday } from "./presence";
import { joinParts } from "./words";

const JUST_NOW_MS = 10 * MINUTE;

/** For a green banner. A ticket's first admission needs no words. */
export function welcomeWords({ event }: Scene, ticket: Ticket): string {
  const visits = [...judgePassages(ticket, event).visits.values()];
  if ((visits.at(-1)?.admissions.length ?? 0) > 1) return "Welcome back";
  const before = visits.at(-2);
  return before ? joinParts("Welcome back", `Last here ${formatDate(before.day)}`) : "";
}

/** For a yellow banner: the admission that used the ticket up, and what became of the guest. */
export function usedWords(scene: Scene, ticket: Ticket): string {
  const { event, state, now } = scene;
  const entry = admissionBefore(ticket, event, now);
  if (!entry) return "";
  const isJustNowHere =
    entry.deviceId === state.deviceId &&
    Date.parse(now) - Date.parse(entry.scannedAt) < JUST_NOW_MS;
  const door = isJustNowHere
    ? `This phone, ${formatAge(entry.scannedAt, now)}`
    : doorName(scene, entry);

  const { admits, reentry } = rulesOf(event, ticket.ticketTypeId);
  const visit = visitToday(ticket, scene);
  const left =
    visit?.last.direction === "out" &&
    `Left at ${formatTime(event, visit.last.scannedAt)}. No re-entry`;
  if (visit && (admits === "daily" || reentry)) {
    const cameIn = `Came in today at ${formatTime(event, entry.scannedAt)}, ${door}`;
    return joinParts(cameIn, reentry ? "Not scanned out" : left);
  }
  const when = formatMoment(event, entry.scannedAt, now);
  return joinParts(when, door, left || memberName(scene, entry.userId));
}

export function exitWords({ event, now }: Scene, ticket: Ticket): string {
  const { reentry } = rulesOf(event, ticket.ticketTypeId);
  return reentry && verdictFor(ticket, event, now) === "ok" ? "Can come back in" : "No re-entry";
}

/** The ticket types that a phone is limited to. */
export function entranceWords({ ticketTypes }: Event, entrance: readonly string[]): string {
  const names = ticketTypes.filter(({ id }) => entrance.includes(id)).map(({ name }) => name);
  return names.length > 0 ? `Only ${names.join(", ")} at this door` : "No ticket type at this door";
}
