import { type ApiClient, type ClientOptions, createApiClient } from "@event-organizer/door";
import { SERVER_URL } from "./server-url";

let client = createApiClient({ serverUrl: SERVER_URL });

/** The server, as whoever is signed in now. */
export function api(): ApiClient {
  return client;
}

export function setCredentials(
  credentials: Pick<ClientOptions, "accessToken" | "onUnauthorized">
): ApiClient {
  client = createApiClient({ serverUrl: SERVER_URL, ...credentials });
  return client;
}
