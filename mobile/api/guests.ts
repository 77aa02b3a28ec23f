import {
  type Guest,
  type GuestPatch,
  guestSchema,
  type ImportAnswers,
  type ImportReport,
  importReportSchema,
  MINUTE,
} from "@event-organizer/core";
import { eventPath } from "@event-organizer/door";
import type { GuestList } from "@/services/guest-list";
import { api } from "./client";

/** The largest file takes minutes to send and to store. */
const IMPORT_TIMEOUT_MS = 10 * MINUTE;

export function correctGuest(eventId: string, guestId: string, data: GuestPatch): Promise<Guest> {
  const url = `${eventPath(eventId)}/guests/${encodeURIComponent(guestId)}`;
  return api().read(guestSchema, { method: "PATCH", url, data });
}

interface ImportCall {
  list: GuestList;
  answers: ImportAnswers;
  commit: boolean;
  /** From 0 to 1. */
  onSent(share: number): void;
}

export function importGuests(eventId: string, call: ImportCall): Promise<ImportReport> {
  const data = new FormData();
  data.append("answers", JSON.stringify(call.answers));
  data.append("file", call.list.part as Blob);
  return api().read(importReportSchema, {
    method: "POST",
    url: `${eventPath(eventId)}/imports`,
    params: { commit: call.commit },
    data,
    timeoutMs: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => call.onSent(progress ?? 0),
  });
}
