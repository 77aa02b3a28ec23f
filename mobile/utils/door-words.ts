import type { Admission, Event, ScanResult, Ticket } from "@event-organizer/core";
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
  refunded: { word: "Refunded", tone: "danger" },
  unknown: { word: "Unknown ticket", tone: "danger" },
};

/** A void ticket settles as `refunded`, though no money went back. */
export function resultWord(result: ScanResult, ticket: Ticket | null): string {
  return result === "refunded" && ticket?.status === "void"
    ? "Replaced"
    : RESULT_WORDS[result].word;
}

export function typeName(event: Event, ticket: Pick<Ticket, "ticketTypeId">): string {
  return event.ticketTypes.find(({ id }) => id === ticket.ticketTypeId)?.name ?? "Ticket";
}

export function unnamedDoor(deviceId: string): string {
  return `Phone ${deviceId.slice(-4).toUpperCase()}`;
}

export function doorName({ state }: Scene, deviceId: string): string {
  if (deviceId === state.deviceId) {
    return state.deviceName ? `${state.deviceName} (this phone)` : "This phone";
  }
  const door = state.open?.doors.find((candidate) => candidate.deviceId === deviceId);
  return door?.name ?? unnamedDoor(deviceId);
}

export function memberName({ state }: Scene, userId: string): string | undefined {
  return state.open?.members.find((member) => member.userId === userId)?.displayName;
}

/** To the second, since two doors' admissions can fall in one minute. */
export function exactMoment({ event, now }: Scene, instant: string): string {
  return formatMoment(event, instant, now, "HH:mm:ss");
}

export function admittedBy(scene: Scene, admission: Admission): string {
  const name = memberName(scene, admission.userId);
  return `${admission.manual ? "Checked in by hand" : "Scanned"}${name ? ` by ${name}` : ""}`;
}
