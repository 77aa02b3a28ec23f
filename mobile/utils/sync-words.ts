import { formatMoment } from "./dates";
import type { Scene } from "./door-words";
import { formatCount } from "./words";

export function syncWords({ event, state: { link, open }, now }: Scene, pending: number): string {
  if (link !== "online") {
    const lead = { offline: "Offline", failing: "Not syncing", unknown: "Connecting" }[link];
    if (open?.ready && open.listTime) {
      return `${lead}, list from ${formatMoment(event, open.listTime, now)}`;
    }
    return link === "unknown"
      ? lead
      : `${lead}, ${open?.download?.loaded ? "part of the list" : "no list yet"}`;
  }
  if (open?.download) {
    return `Downloading ${formatCount(open.download.loaded)} of ${formatCount(open.download.total)}`;
  }
  if (!open?.ready) return "Downloading the list";
  return pending > 0 ? "Sending" : "Up to date";
}
