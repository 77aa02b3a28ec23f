import type { Queue } from "@event-organizer/door";
import { formatMoment } from "./dates";
import type { Scene } from "./door-words";
import { countOf, formatCount } from "./words";

const LEADS: Record<Scene["state"]["link"], string> = {
  outdated: "Update the app",
  offline: "Offline",
  failing: "Not syncing",
  // An upload that got through says nothing about the list.
  online: "Connecting",
  unknown: "Connecting",
};

export function isUpToDate({ link, open }: Scene["state"]): boolean {
  return link === "online" && open?.freshness === "current";
}

export function syncWords({ event, state, now }: Scene, pending: number): string {
  const { link, open } = state;
  if (isUpToDate(state)) return pending > 0 ? "Sending" : "Up to date";
  const part = open?.download;
  const progress = part && `${formatCount(part.loaded)} of ${formatCount(part.total)}`;
  if (link === "online" && open?.freshness === "behind") {
    return progress ? `Downloading ${progress}` : "Catching up";
  }
  if (open?.ready && open.listTime) {
    return `${LEADS[link]}, list from ${formatMoment(event, open.listTime, now)}`;
  }
  return `${LEADS[link]}, ${progress ? `${progress} tickets` : "no list yet"}`;
}

/** "2 scans and 1 sale". */
export function unsentWords(queues: readonly Queue[]): string {
  const sales = queues.reduce((sum, { pendingSales }) => sum + pendingSales, 0);
  const scans = queues.reduce((sum, { pending }) => sum + pending, 0) - sales;
  const parts = [scans > 0 && countOf(scans, "scan"), sales > 0 && countOf(sales, "sale")];
  return parts.filter(Boolean).join(" and ");
}
