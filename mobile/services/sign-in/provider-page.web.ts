import { SIGNED_IN_PATH } from "@event-organizer/core";
import type { Attempt, Visit } from "./attempt";

// The whole page goes to the provider: Safari blocks a window that does not open within the tap,
// and an app on the Home Screen loses track of one that does.

const ATTEMPT_KEY = "sign-in-attempt";

export async function visitProvider(attempt: Attempt, url: string): Promise<Visit | null> {
  localStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  // A page that is kept alive for Back could hold on to the database. One that is replaced is
  // discarded, and the extra entry still gives Back somewhere to go.
  history.pushState(history.state, "");
  location.replace(url);
  return null;
}

export function takeFinishedVisit(): Visit | null {
  if (location.pathname !== `/${SIGNED_IN_PATH}`) return null;
  const url = location.href;
  const stored = localStorage.getItem(ATTEMPT_KEY);
  localStorage.removeItem(ATTEMPT_KEY);
  history.replaceState(null, "", "/");
  return stored === null ? null : { attempt: JSON.parse(stored) as Attempt, url };
}
