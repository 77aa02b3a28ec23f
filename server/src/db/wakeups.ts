import { SECOND } from "@event-organizer/core";

type Listener = () => void;

/** Tells waiting requests and workers to look at the database again. */
export class Wakeups {
  readonly #listeners = new Map<string, Set<Listener>>();
  #released = false;

  /** Returns the function that stops listening. */
  listen(topic: string, listener: Listener): () => void {
    const listeners = this.#listeners.get(topic) ?? new Set();
    this.#listeners.set(topic, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.#listeners.delete(topic);
    };
  }

  /** Call it after the commit. It reaches every process on the database. */
  wake(topic: string): void {
    this.wakeHere(topic);
  }

  /**
   * A long poll: reads until there is news, the time is up or the server stops, and returns the
   * last reading. It listens before it reads, so nothing slips in between.
   */
  async hold<T>(
    { topic, seconds }: { topic: string; seconds: number },
    read: () => Promise<T>,
    hasNews: (reading: T) => boolean
  ): Promise<T> {
    if (seconds === 0) return read();
    let isDue = false;
    let rouse: Listener = () => {};
    const stopListening = this.listen(topic, () => rouse());
    const timer = setTimeout(() => {
      isDue = true;
      rouse();
    }, seconds * SECOND);
    try {
      for (;;) {
        const roused = new Promise<void>((resolve) => (rouse = resolve));
        const reading = await read();
        if (isDue || this.#released || hasNews(reading)) return reading;
        await roused;
      }
    } finally {
      clearTimeout(timer);
      stopListening();
    }
  }

  /** Answers every held poll now, and holds no more. */
  async close(): Promise<void> {
    this.#released = true;
    this.wakeAllHere();
  }

  protected wakeHere(topic: string): void {
    this.#listeners.get(topic)?.forEach((listener) => listener());
  }

  protected wakeAllHere(): void {
    for (const topic of this.#listeners.keys()) this.wakeHere(topic);
  }
}
