import { type ScanResult, type Ticket, validDays } from "@event-organizer/core";
import type { ScanOutcome } from "@event-organizer/door";
import type { Signal } from "@/theme";
import { formatAge, formatDate, formatMoment } from "./dates";
import { resultWord, type Scene, typeName } from "./door-words";
import { entranceWords, exitWords, usedWords, welcomeWords } from "./visit-words";
import { formatCount } from "./words";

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
  wrongDoor: "red",
  refunded: "red",
  cancelled: "red",
  unknown: "red",
};
const DAYS_NAMED = 3;

function goodDays({ event }: Scene, ticket: Ticket): string {
  const days = validDays(event, ticket.ticketTypeId).map(({ date }) => formatDate(date));
  const further = days.length - DAYS_NAMED;
  return `Valid ${days.slice(0, DAYS_NAMED).join(", ")}${further > 0 ? ` and ${further} more` : ""}`;
}

/** All that is known until the feed has been asked again: a link can hang without a sign. */
function notOnList({ event, state, now }: Scene): string {
  const listTime = state.open?.listTime;
  if (!listTime) return "Not on this phone's list";
  return `Not on the list from ${formatMoment(event, listTime, now)} (${formatAge(listTime, now)}). A newer ticket needs a connection`;
}

function detailOf(scene: Scene, result: ScanResult, ticket: Ticket): string {
  if (result === "ok") return welcomeWords(scene, ticket);
  if (result === "used") return usedWords(scene, ticket);
  if (result === "wrongDay") return goodDays(scene, ticket);
  if (result === "wrongDoor") {
    const { event, state } = scene;
    return `${typeName(event, ticket)} ticket. ${entranceWords(event, state.open?.entrance ?? [])}`;
  }
  if (result === "cancelled") return "Its tickets no longer admit";
  const isReplaced = ticket.status === "void" && !ticket.cancelled;
  return isReplaced ? "Replaced by a newer ticket" : "This ticket no longer admits";
}

function noVerdict(word: string, detail: string): Banner {
  return { signal: "none", word, subject: null, detail };
}

/** What an unknown code's banner becomes once the feed has answered. */
export function afterRecheck(banner: Banner, answer: "absent" | "arrived"): Banner {
  return answer === "absent"
    ? { ...banner, detail: "This code is not a ticket for this event" }
    : noVerdict("Ticket just in", "It has now reached this phone. Scan it again");
}

export function afterUndo({ subject }: Banner): Banner {
  return { ...noVerdict("Undone", "That scan no longer counts"), subject };
}

export function bannerFor(outcome: ScanOutcome, scene: Scene): Banner {
  switch (outcome.kind) {
    case "noList":
      return noVerdict(
        "No ticket list on this phone",
        "Connect once to download it, then scan again"
      );
    case "listLoading":
      return noVerdict(
        "List still loading",
        `${formatCount(outcome.loaded)} of ${formatCount(outcome.total)} tickets. Scan again once it is complete`
      );
    case "notSaved":
      return noVerdict("Scan not saved", `Free some storage and scan again. ${outcome.reason}`);
    case "verdict": {
      const { result, direction, ticket } = outcome;
      const banner = {
        signal: SIGNALS[result],
        word: resultWord(result, ticket),
        subject: ticket?.guestName ?? null,
        type: ticket ? typeName(scene.event, ticket) : undefined,
        note: ticket?.guestNote,
        detail: ticket ? detailOf(scene, result, ticket) : notOnList(scene),
      };
      const isExit = ticket && direction === "out" && result === "ok";
      return isExit
        ? { ...banner, signal: "out", word: "Out", detail: exitWords(scene, ticket) }
        : banner;
    }
  }
}

export function spoken({ word, subject, type, note, detail }: Banner): string {
  return [word, subject, type, note, detail].filter(Boolean).join(". ");
}
