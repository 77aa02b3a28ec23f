import { LIMITS, SECOND } from "@event-organizer/core";
import type { Phone } from "./phone";
import type { Venue } from "./venue";

/** Within this time a phone has found out that its link hangs, or has read a failed screen again. */
const LATELY_MS = LIMITS.callTimeoutMs + 5 * SECOND;

/** A phone may say that it is up to date only if it has just stored the feed's last page. */
export function checkClaim(
  { time, problems }: Venue,
  { door, received, lastDiskErrorAt }: Phone
): void {
  const state = door?.getState();
  const isClaiming = state?.link === "online" && state.open?.freshness === "current";
  if (!isClaiming || time.now - lastDiskErrorAt < LATELY_MS) return;
  const { latest, cursor } = received;
  const isTrue =
    latest &&
    !latest.page.more &&
    latest.page.cursor === cursor &&
    time.now - latest.at <= LATELY_MS;
  if (!isTrue) problems.push("A phone said that it was up to date, and could not know that");
}
