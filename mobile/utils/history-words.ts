import {
  admissionBefore,
  DATE_FORMAT,
  judgePassages,
  type Rejection,
  rulesOf,
  venueClock,
} from "@event-organizer/core";
import type { HistoryEntry } from "@event-organizer/door";
import type { Tone } from "@/theme";
import { formatDate } from "./dates";
import { doorName, exactMoment, RESULT_WORDS, resultWord, type Scene } from "./door-words";

export const REJECTIONS: Record<Rejection, string> = {
  invalid: "The server could not read it",
  access_ended: "The server refused it: your access to the event had ended",
  forbidden: "Your role does not allow it",
  too_late: "It came more than 10 minutes after the check-in",
  unknown_scan: "The server does not have that check-in yet",
};

export function historyMark(entry: HistoryEntry): { label: string; tone: Tone } {
  if (entry.rejection) return { label: "Rejected", tone: "danger" };
  if (entry.undoneAt) return { label: "Undone", tone: "muted" };
  if (entry.direction === "out" && entry.result === "ok") return { label: "Out", tone: "accent" };
  return { label: resultWord(entry.result, entry.ticket), tone: RESULT_WORDS[entry.result].tone };
}

/** Names the day of a pass that a scan after midnight counts for. */
export function countedFor(
  { event }: Scene,
  { id, ticket, scannedAt }: HistoryEntry
): string | null {
  if (!ticket || rulesOf(event, ticket.ticketTypeId).admits !== "daily") return null;
  const day = judgePassages(ticket, event).passages.find(({ passage }) => passage.id === id)?.day;
  const isOtherDate = day && day !== venueClock(event, scannedAt).format(DATE_FORMAT);
  return isOtherDate ? `For ${formatDate(day)}` : null;
}

/** What happened to a scan after its banner, if anything did. */
export function aftermath(scene: Scene, entry: HistoryEntry): string | null {
  if (entry.rejection) return REJECTIONS[entry.rejection];
  if (entry.undoneAt) return `Undone at ${exactMoment(scene, entry.undoneAt)}`;
  if (entry.result === entry.shown) return null;
  const { ticket, scannedAt } = entry;
  const earlier = ticket && admissionBefore(ticket, scene.event, scannedAt, entry.id);
  if (entry.result === "used" && earlier) {
    return `Showed green here, but entered first at ${exactMoment(scene, earlier.scannedAt)}, ${doorName(scene, earlier)}`;
  }
  return entry.result === "refunded"
    ? "Showed green here, before this phone heard that the ticket was closed"
    : "Showed green here, but the server has no such ticket";
}
