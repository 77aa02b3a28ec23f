import type { FeedPage } from "@event-organizer/core";
import { failedWith } from "../api/failure";
import type { Connection, Engine } from "../engine";
import type { PageRequest, Sql } from "../ports";
import { isTimely, type TimeReading } from "../server-clock";
import { PRIORITY } from "../store/database";
import { readTags } from "../store/events";
import { newestList } from "../store/lists";
import { latestHearsay } from "../store/log";
import { readQueues } from "../store/queue";
import { findSales } from "../store/sales";
import { provisionalTickets } from "../store/ticket-list";
import { tidyUp } from "../store/tidy-up";
import type { Freshness } from "../types";
import { dropEvent } from "./event-list";
import { PageSize } from "./page-size";
import { type FetchedPage, storePage } from "./store-page";

type Start = Pick<PageRequest, "since" | "tags" | "pending"> & {
  provisional: string[];
  hearsay: number | null;
};

export interface DownloadListener {
  /** A page has come, so the server is in reach. */
  onPage(): void;
  onStored(eventId: string, freshness: Freshness): void;
  /** The server was restored, or has at last got a scan that an undo waits for. */
  onResendDue(): void;
}

function rowsIn({ tickets, entries }: FeedPage): number {
  return tickets.length + entries.length;
}

/** Keeps the phone's copy of an event's ticket list and door log up to date. */
export class Downloader {
  private readonly pageSize = new PageSize();

  constructor(
    private readonly engine: Engine,
    private readonly listener: DownloadListener
  ) {}

  /** With `wait`, a copy that is up to date waits up to that many seconds for a change. */
  async catchUp(connection: Connection, eventId: string, wait = 0): Promise<void> {
    try {
      let next = await this.readToEnd(connection, eventId, { wait });
      while (next) next = await this.readToEnd(connection, eventId, next);
    } catch (error) {
      if (connection.signal.aborted) throw error;
      if (failedWith(error, "not_member", "not_found")) return dropEvent(this.engine, eventId);
      this.pageSize.failed();
      throw error;
    }
  }

  /**
   * Reads pages until the last, storing each while the next is fetched, and returns how to ask again
   * if that was not the end. The list is whole when it has as many tickets as the server, and the
   * feed has brought every ticket that was provisional when the reading began. If not, a restore
   * has taken back something that only this phone had heard of, and the list starts afresh.
   */
  private async readToEnd(
    connection: Connection,
    eventId: string,
    how: Pick<PageRequest, "wait" | "relist">
  ): Promise<typeof how | null> {
    const { database, events, clock } = this.engine;
    const start = await database.alone(PRIORITY.sync, (sql) =>
      this.startOf(sql, connection, eventId)
    );
    if (connection.signal.aborted || !events.get(eventId)) return null;

    const { provisional, hearsay, ...position } = start;
    // Without tags, the event that the phone holds may be out of date.
    const wait = position.tags ? how.wait : 0;
    let coming = this.fetch(connection, eventId, { ...position, ...how, wait });
    let wasRelisted = false;
    for (;;) {
      const fetched = await coming;
      const { page, time } = fetched;
      if (page.more) {
        const next = { since: page.cursor, tags: page.tags, pending: start.pending, wait: 0 };
        coming = this.fetch(connection, eventId, next);
        coming.catch(() => {});
        await new Promise<void>((resolve) => clock.after(0, resolve));
      }

      let writeStart = 0;
      const stored = await database.write(PRIORITY.sync, async (tx) => {
        writeStart = clock.now();
        return connection.signal.aborted
          ? null
          : storePage(this.engine, tx, connection, fetched, hearsay);
      });
      if (!stored) return { wait: 0 };
      if (stored.isResendDue) this.listener.onResendDue();
      wasRelisted ||= page.isNewList;
      // What is provisional in a new list was put there since the reading began.
      const wasLost =
        !page.more && !wasRelisted && provisional.some((id) => stored.provisional.includes(id));
      const isWhole = !wasLost && (stored.total === page.total || stored.provisional.length > 0);
      const reached = isTimely(time) ? "current" : "unknown";
      this.listener.onStored(eventId, page.more || !isWhole ? "behind" : reached);
      const hasChanged = rowsIn(page) > 0 || stored.isNewlyLive || stored.hasDroppedHearsay;
      this.engine.announce(hasChanged ? "records" : "status");

      if (page.event || stored.isNewlyLive) await tidyUp(this.engine);
      if (page.more) {
        this.pageSize.measured(
          rowsIn(page),
          time.receivedAt - time.sentAt,
          clock.now() - writeStart
        );
      } else if (isWhole) return null;
      else if (wasRelisted)
        throw new Error(`The list has ${stored.total} of ${page.total} tickets`);
      else return { wait: 0, relist: true };
    }
  }

  private async startOf(sql: Sql, { userId }: Connection, eventId: string): Promise<Start> {
    const list = await newestList(sql, eventId);
    const [queue] = await readQueues(sql, userId, eventId);
    // The feed cannot bring a sale that the server has not got.
    const unsent = await findSales(sql, eventId, "delivery = 'pending'");
    const unsentIds = new Set(unsent.map(({ sale }) => sale.id));
    const provisional = list ? await provisionalTickets(sql, list.id) : [];
    return {
      since: list?.cursor,
      tags: (await readTags(sql, eventId)) ?? undefined,
      pending: queue?.pending ?? 0,
      provisional: provisional.filter((id) => !unsentIds.has(id)),
      hearsay: await latestHearsay(sql, eventId),
    };
  }

  private async fetch(
    { api, signal }: Connection,
    eventId: string,
    asked: Omit<PageRequest, "limit" | "deviceId">
  ): Promise<FetchedPage> {
    const { clock, phone } = this.engine;
    const request = { ...asked, limit: this.pageSize.limit, deviceId: phone.record.deviceId };
    const sentAt = clock.now();
    const page = await api.readFeed(eventId, request, signal);
    const time: TimeReading = { serverTime: page.serverTime, sentAt, receivedAt: clock.now() };
    this.listener.onPage();
    return { eventId, request, page, time };
  }
}
