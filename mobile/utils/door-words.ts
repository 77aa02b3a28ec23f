import {
  type Event,
  type Passage,
  type ScanResult,
  type Ticket,
  unnamedDoor,
} from "@event-organizer/core";
import type { DoorState } from "@event-organizer/door";
import type { Tone } from "@/theme";
import { formatMoment } from "./dates";

/** What it takes to put a scan into words: the event, the phone's state and the time. */
export interface Scene {
  event: Event;
  state: Pick<DoorState, "deviceId" | "deviceName" | "link" | "open">;
  now: string;
}

export const RESULT_WORDS: Record<ScanResult, { word: string; tone: Tone }> = {
  ok: { word: "Valid", tone: "success" },
  used: { word: "Already used", tone: "warning" },
  wrongDay: { word: "Wrong day", tone: "danger" },
  wrongDoor: { word: "Wrong entrance", tone: "danger" },
  cancelled: { word: "Event cancelled", tone: "danger" },
  refunded: { word: "Refunded", tone: "danger" },
  unknown: { word: "Unknown ticket", tone: "danger" },
};

/** A void ticket settles as `refunded`, though no money went back. */
export function resultWord(result: ScanResult, ticket: Ticket | null): string {
  if (result !== "refunded" || ticket?.status !== "void") return RESULT_WORDS[result].word;
  return ticket.cancelled ? "Cancelled" : "Replaced";
}

export function typeName(event: Event, ticket: Pick<Ticket, "ticketTypeId">): string {
  return event.ticketTypes.find(({ id }) => id === ticket.ticketTypeId)?.name ?? "Ticket";
}

/** The name that a scan was made under. A door that had none then goes by the one it has now. */
export function doorName(
  { state }: Scene,
  { deviceId, doorName: nameThen }: { deviceId: string; doorName?: string | null }
): string {
  if (deviceId === state.deviceId) {
    const name = nameThen ?? state.deviceName;
    return name ? `${name} (this phone)` : "This phone";
  }
  const door = state.open?.doors.find((candidate) => candidate.deviceId === deviceId);
  return nameThen ?? door?.name ?? unnamedDoor(deviceId);
}

export function memberName({ state }: Scene, userId: string): string | undefined {
  return state.open?.members.find((member) => member.userId === userId)?.displayName;
}

/** To the second, since two doors' admissions can fall in one minute. */
export function exactMoment({ event, now }: Scene, instant: string): string {
  return formatMoment(event, instant, now, "HH:mm:ss");
}

const DEEDS = {
  in: { scanned: "Scanned", manual: "Checked in by hand" },
  out: { scanned: "Scanned out", manual: "Checked out by hand" },
};

export function madeBy(scene: Scene, { direction, manual, userId, unverified }: Passage): string {
  const name = memberName(scene, userId);
  const deed = DEEDS[direction][manual ? "manual" : "scanned"];
  if (unverified) return `${deed}, author not verified${name ? `, sent by ${name}` : ""}`;
  return name ? `${deed} by ${name}` : deed;
}
