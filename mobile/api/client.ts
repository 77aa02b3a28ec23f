import { type ApiClient, type ClientOptions, createApiClient } from "@event-organizer/door";
import { SERVER_URL } from "./server-url";

let client = createApiClient({ serverUrl: SERVER_URL });
let accessToken: string | undefined;

/** The server, as whoever is signed in now. */
export function api(): ApiClient {
  return client;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
}

/** For a file, which the platform fetches itself. */
export function downloadOf(path: string): Download {
  return { url: `${SERVER_URL}/api${path}`, headers: { Authorization: `Bearer ${accessToken}` } };
}

export function setCredentials(
  credentials: Pick<ClientOptions, "accessToken" | "onUnauthorized">
): ApiClient {
  ({ accessToken } = credentials);
  client = createApiClient({ serverUrl: SERVER_URL, ...credentials });
  return client;
}
