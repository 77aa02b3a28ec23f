import { SERVER_URL } from "@/api/server-url";

/** Why the app cannot start here, in words for the user. */
export interface Obstacle {
  title: string;
  message: string;
}

/** Resolves once the app may open its database, and reports whatever it waits on until then. */
export function claimHost(report: (obstacle: Obstacle) => void): Promise<void> {
  if (SERVER_URL) return Promise.resolve();
  return new Promise(() =>
    report({
      title: "This build has no server",
      message: "Build the app again with EXPO_PUBLIC_SERVER_URL set to the server's address.",
    })
  );
}
