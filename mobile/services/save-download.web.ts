import { MINUTE } from "@event-organizer/core";
import type { Download } from "@/api/client";

/** The whole file arrives before any of it is saved, so a broken link leaves no short one. */
export async function saveDownload({ url, headers }: Download, name: string): Promise<void> {
  const file = await fetch(url, { headers, signal: AbortSignal.timeout(5 * MINUTE) })
    .then((reply) => (reply.ok ? reply.blob() : null))
    .catch(() => null);
  // A captive portal answers 200 too.
  if (!file?.type.startsWith("text/csv")) {
    throw new Error("The file could not be downloaded. Try again");
  }
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
