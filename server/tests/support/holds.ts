import { expect, vi } from "vitest";
import type { TestServer } from "./server";

/** Starts a long poll, and returns once the server has looked, found no news and holds it. */
export async function held<T>(server: TestServer, poll: () => Promise<T>) {
  const { wakeups } = server.context;
  const hold = wakeups.hold.bind(wakeups);
  let readings = 0;
  // A poll that is held for an hour can only end by being woken.
  vi.spyOn(wakeups, "hold").mockImplementationOnce(({ topic }, read, hasNews) =>
    hold({ topic, seconds: 3600 }, () => read().finally(() => readings++), hasNews)
  );
  const reply = poll();
  await expect.poll(() => readings).toBe(1);
  return { reply, readings: () => readings };
}
