import { SECOND } from "@event-organizer/core";

const PAUSE_MS = 2 * SECOND;

/** For a part of the web app itself, which a weak signal may fail to bring. */
export async function keepTrying<T>(load: () => Promise<T>): Promise<T> {
  for (;;) {
    try {
      return await load();
    } catch {
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
  }
}
