import { type NotificationPage, SECOND } from "@event-organizer/core";
import { failedWith } from "@event-organizer/door";
import type { Notifier, PushGateway, SaleListener } from "./gateway";

interface Parts {
  deviceId(): string;
  notifier: Pick<Notifier, "ask">;
  /** Waits for sales after the cursor, summed by event. Without one it gives the present cursor. */
  readSales(since: string | undefined, signal: AbortSignal): Promise<NotificationPage>;
  /** Outlasts the app, so that what was sold meanwhile is announced on its return. */
  savedCursor: { read(): Promise<string | null>; write(cursor: string): Promise<void> };
}

/** After a failure, and after news, so that a rush of sales arrives as a few sums. */
const PAUSE_MS = 5 * SECOND;

const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, PAUSE_MS));

/** Follows the server's list of sales, so it hears of them only while the app is running. */
export function createServerGateway(parts: Parts): PushGateway {
  const { deviceId, notifier, readSales, savedCursor } = parts;

  async function follow(listener: SaleListener, signal: AbortSignal): Promise<void> {
    let cursor = (await savedCursor.read().catch(() => null)) ?? undefined;
    while (!signal.aborted) {
      try {
        const { notifications, cursor: next } = await readSales(cursor, signal);
        if (signal.aborted) return;
        if (next !== cursor) savedCursor.write(next).catch(console.warn);
        cursor = next;
        notifications.forEach((sale) => listener(sale));
        if (notifications.length > 0) await pause();
      } catch (error) {
        if (failedWith(error, "invalid")) cursor = undefined;
        if (!signal.aborted) await pause();
      }
    }
  }

  return {
    register: async () => ((await notifier.ask()) === "granted" ? deviceId() : null),
    onReceive(listener) {
      const following = new AbortController();
      void follow(listener, following.signal);
      return () => following.abort();
    },
  };
}
