import { expect } from "vitest";
import type { TestServer } from "./server";

/** Restarts once `fetch` has noticed the stop, so that it does not reuse a closed connection. */
export function restart(server: TestServer, whileStopped?: () => unknown) {
  const knock = () => fetch(server.url).catch((error) => error.cause.code);
  return server.restart(async () => {
    await expect.poll(knock).toBe("ECONNREFUSED");
    await whileStopped?.();
  });
}
