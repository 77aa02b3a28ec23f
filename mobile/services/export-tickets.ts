import { dateIn, type Event } from "@event-organizer/core";
import { eventPath } from "@event-organizer/door";
import { downloadOf } from "@/api/client";
import { saveDownload } from "./save-download";

/** In letters, which keeps a name in any script inside a file system's 255 bytes. */
const LONGEST_TITLE = 50;

export function exportTickets({ id, title, startsAt, timezone }: Event): Promise<void> {
  const letters = Array.from(title.replace(/[^\p{L}\p{M}\p{N}]+/gu, " ").trim());
  const name = `${letters.slice(0, LONGEST_TITLE).join("")} ${dateIn(startsAt, timezone)} tickets.csv`;
  return saveDownload(downloadOf(`${eventPath(id)}/export`), name.trim());
}
