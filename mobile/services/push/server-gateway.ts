import { type NotificationPage, SECOND } from "@event-organizer/core";
import { failedWith } from "@event-organizer/door";
import type { Notifier, PushGateway, SaleListener } from "./gateway";

interface Parts {
  deviceId(): string;
  notifier: Pick<Notifier, "ask">;
  /** Waits for sales after the cursor. Without one it answers with the present cursor. */
  readSales(since: string | undefined, signal: AbortSignal): Promise<NotificationPage>;
}

const RETRY_MS = 5 * SECOND;

/** Follows the server's list of sales, so it hears of them only while the app is running. */
export function createServerGateway({ deviceId, notifier, readSales }: Parts): PushGateway {
  async function follow(listener: SaleListener, signal: AbortSignal): Promise<void> {
    let cursor: string | undefined;
    while (!signal.aborted) {
      try {
        const page = await readSales(cursor, signal);
        cursor = page.cursor;
        if (!signal.aborted) page.notifications.forEach((sale) => listener(sale));
      } catch (error) {
        if (failedWith(error, "invalid")) cursor = undefined;
        if (!signal.aborted) await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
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
