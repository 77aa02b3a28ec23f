import { type Bulletin, type RowFeed, SECOND } from "@event-organizer/core";
import type { Connection } from "../engine";
import type { Clock, PageRequest } from "../ports";

interface Latest {
  userId: string;
  about: Omit<RowFeed, "tickets" | "checkIns">;
  /** The uptime at the last reply that was a page of its own. */
  wholeAt: number;
}

function toPage({ about }: Latest, { arrivedSince, senders, ...news }: Bulletin): RowFeed {
  const sent = new Set(senders.map(({ deviceId }) => deviceId));
  return {
    ...about,
    ...news,
    tickets: [],
    reset: false,
    event: { ...about.event, arrived: about.event.arrived + arrivedSince },
    doors: [...senders, ...about.doors.filter(({ deviceId }) => !sent.has(deviceId))],
  };
}

/** Fetches pages. A long poll may end with a bulletin, which is filled up from the page before. */
export class PageSource {
  private latest: Latest | null = null;

  constructor(private readonly clock: Clock) {}

  async read(
    { api, userId, signal }: Connection,
    eventId: string,
    request: PageRequest
  ): Promise<RowFeed> {
    const { latest, clock } = this;
    const followsLatest =
      latest?.userId === userId &&
      latest.about.event.id === eventId &&
      latest.about.cursor === request.since;
    if (!followsLatest || request.wait === 0) {
      return this.keep(userId, await api.readFeed(eventId, request, signal), clock.uptime());
    }
    // What wakes no one, such as another door's queue, still comes as often as on a quiet night.
    const waited = Math.floor((clock.uptime() - latest.wholeAt) / SECOND);
    const wait = Math.max(0, request.wait - waited);
    const reply = await api.readNews(eventId, { ...request, wait }, signal);
    return "event" in reply
      ? this.keep(userId, reply, clock.uptime())
      : this.keep(userId, toPage(latest, reply), latest.wholeAt);
  }

  private keep(userId: string, page: RowFeed, wholeAt: number): RowFeed {
    const { tickets, checkIns, ...about } = page;
    this.latest = { userId, about, wholeAt };
    return page;
  }
}
