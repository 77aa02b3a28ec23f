import type { Provider } from "@event-organizer/core";
import { queryOptions } from "@tanstack/react-query";
import { createSession, readSignInOptions } from "@/api/accounts";
import { queryClient } from "@/api/query-client";
import { beginSession, rememberDemo } from "@/services/session";
import { useSessionStore } from "@/stores/session";
import { showError } from "@/stores/toast";
import { readProof, startAttempt, type Visit } from "./attempt";
import { takeFinishedVisit, visitProvider } from "./provider-page";

export const signInOptionsQuery = queryOptions({
  queryKey: ["sign-in-options"],
  async queryFn() {
    const options = await readSignInOptions();
    await rememberDemo(options.demo);
    return options;
  },
});

async function signInAfter(provider: Provider, visit: () => Promise<Visit | null>): Promise<void> {
  if (useSessionStore.getState().signingInWith) return;
  useSessionStore.setState({ signingInWith: provider });
  try {
    const finished = await visit();
    if (finished) await beginSession(await createSession(readProof(finished)));
  } catch (error) {
    showError(error);
  }
  useSessionStore.setState({ signingInWith: null });
}

export function signIn(provider: Provider): void {
  void signInAfter(provider, async () => {
    // Asked anew, so that a browser with no signal stays here instead of leaving for an error page.
    const options = await queryClient.fetchQuery(signInOptionsQuery);
    const { attempt, url } = await startAttempt(options, provider);
    return visitProvider(attempt, url);
  });
}

/** Completes the sign-in that a browser has just come back from, if there is one. */
export function resumeSignIn(): void {
  const visit = takeFinishedVisit();
  if (visit) void signInAfter(visit.attempt.provider, async () => visit);
}
