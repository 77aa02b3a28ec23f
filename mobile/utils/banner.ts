import { MINUTE, type ScanResult, type Ticket, validDays, winnerOf } from "@event-organizer/core";
import type { ScanOutcome } from "@event-organizer/door";
import type { Signal } from "@/theme";
import { formatAge, formatDate, formatMoment } from "./dates";
import { doorName, memberName, resultWord, type Scene, typeName } from "./door-words";
import { formatCount, joinParts } from "./words";

export interface Banner {
  signal: Signal;
  word: string;
  /** Whose ticket it is. */
  subject: string | null;
  /** Of the ticket, or of several that were admitted together. */
  type?: string;
  /** The organizer's note on the guest. */
  note?: string | null;
  detail: string;
}

const SIGNALS: Record<ScanResult, Signal> = {
  ok: "green",
  used: "yellow",
  wrongDay: "red",
  refunded: "red",
  unknown: "red",
};
const JUST_NOW_MS = 10 * MINUTE;
const DAYS_NAMED = 3;

function firstEntry(scene: Scene, ticket: Ticket): string {
  const winner = winnerOf(ticket.admissions);
  if (!winner) return "";
  const { event, state, now } = scene;
  const isJustNowHere =
    winner.deviceId === state.deviceId &&
    Date.parse(now) - Date.parse(winner.scannedAt) < JUST_NOW_MS;
  return joinParts(
    formatMoment(event, winner.scannedAt, now),
    isJustNowHere
      ? `This phone, ${formatAge(winner.scannedAt, now)}`
      : doorName(scene, winner.deviceId),
    memberName(scene, winner.userId)
  );
}

function goodDays({ event }: Scene, ticket: Ticket): string {
  const days = validDays(event, ticket.ticketTypeId).map(({ date }) => formatDate(date));
  const further = days.length - DAYS_NAMED;
  return `Valid ${days.slice(0, DAYS_NAMED).join(", ")}${further > 0 ? ` and ${further} more` : ""}`;
}

function notOnList({ event, state, now }: Scene): string {
  const listTime = state.open?.listTime;
  if (state.link === "online" || !listTime) return "This code is not a ticket for this event";
  return `Not on the list from ${formatMoment(event, listTime, now)} (${formatAge(listTime, now)}). A newer ticket needs a connection`;
}

function detailOf(scene: Scene, result: ScanResult, ticket: Ticket): string {
  if (result === "ok") return "";
  if (result === "used") return firstEntry(scene, ticket);
  if (result === "wrongDay") return goodDays(scene, ticket);
  return ticket.status === "void" ? "Replaced by a newer ticket" : "This ticket no longer admits";
}

export function bannerFor(outcome: ScanOutcome, scene: Scene): Banner {
  const noVerdict = (word: string, detail: string): Banner => ({
    signal: "none",
    word,
    subject: null,
    detail,
  });
  switch (outcome.kind) {
    case "noList":
      return noVerdict(
        "No ticket list on this phone",
        "Connect once to download it, then scan again"
      );
    case "listLoading":
      return noVerdict(
        "List still loading",
        `${formatCount(outcome.loaded)} of ${formatCount(outcome.total)} tickets. Scan again in a moment`
      );
    case "notSaved":
      return noVerdict("Scan not saved", `Free some storage and scan again. ${outcome.reason}`);
    case "verdict": {
      const { result, ticket } = outcome;
      return {
        signal: SIGNALS[result],
        word: resultWord(result, ticket),
        subject: ticket?.guestName ?? null,
        type: ticket ? typeName(scene.event, ticket) : undefined,
        detail: ticket ? detailOf(scene, result, ticket) : notOnList(scene),
      };
    }
  }
}

export function spoken({ word, subject, type, note, detail }: Banner): string {
  return [word, subject, type, note, detail].filter(Boolean).join(". ");
}
