import { failedWith, isOutOfReach } from "@event-organizer/door";

/** The call failed, but the server may have carried it out all the same. */
export function mayHaveSucceeded(error: unknown): boolean {
  return isOutOfReach(error) || failedWith(error, "internal");
}
