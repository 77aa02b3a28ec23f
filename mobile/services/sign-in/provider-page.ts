import { returnAddressOf } from "@event-organizer/core";
import { openAuthSessionAsync } from "expo-web-browser";
import type { Attempt, Visit } from "./attempt";

/** Shows the provider's page. Null when no reply comes back to this run of the app. */
export async function visitProvider(attempt: Attempt, url: string): Promise<Visit | null> {
  // `promptAsync` would wait for the provider's redirect address, which here is the backend's.
  const result = await openAuthSessionAsync(url, returnAddressOf(attempt.state), {
    // Otherwise Safari keeps the login for whoever holds this phone next. Android has no such mode.
    preferEphemeralSession: true,
  });
  return result.type === "success" ? { attempt, url: result.url } : null;
}

/** The visit that this start of the app returns from. Only a browser leaves the app for one. */
export function takeFinishedVisit(): Visit | null {
  return null;
}
