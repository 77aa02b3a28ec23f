import type { RowFeed } from "@event-organizer/core";
import { failedWith } from "../api/failure";
import { type Connection, copyOf, type Engine } from "../engine";
import { PRIORITY, type Transaction } from "../store/database";
import { saveTeam } from "../store/events";
import { advanceList, type List, listsOf, startFreshList, sweepDroppedLists } from "../store/lists";
import { storeCheckIns, storeRows } from "../store/pages";
import { openQueue, requeueWaitingUndos } from "../store/queue";
import { dropEvent } from "./event-list";
import { PageSize } from "./page-size";
import { PageSource } from "./page-source";

interface Fetched {
  page: RowFeed;
  sentAt: number;
  receivedAt: number;
  /** `engine.ticketsAhead` when the request began. The feed must bring these before it is level. */
  due: string[];
}

export interface DownloadListener {
  /** A page has come, so the server is in reach. */
  onPage(): void;
  /** The server was restored, or has at last got a scan that an undo waits for. */
  onResendDue(): void;
}

function changesIn({ tickets, checkIns }: RowFeed): number {
  return tickets.length + checkIns.length;
}

/** Keeps an event's ticket copy level with the server's feed. */
export class Downloader {
  private readonly pageSize = new PageSize();
  private readonly pages: PageSource;

  constructor(
    private readonly engine: Engine,
    private readonly listener: DownloadListener
  ) {
    this.pages = new PageSource(engine.clock);
  }

  /** With `wait`, a copy that is already level waits up to that many seconds for a change. */
  async catchUp(connection: Connection, eventId: string, wait = 0): Promise<void> {
    try {
      let isLevel = await this.followPages(connection, eventId, wait);
      while (!isLevel) isLevel = await this.followPages(connection, eventId, 0);
    } catch (error) {
      if (connection.signal.aborted) throw error;
      if (failedWith(error, "not_member", "not_found")) return dropEvent(this.engine, eventId);
      this.pageSize.failed();
      throw error;
    }
  }

  /** False when the list has to be started again. */
  private async followPages(
    connection: Connection,
    eventId: string,
    wait: number
  ): Promise<boolean> {
    const { database, events, clock } = this.engine;
    let list = await database.write(PRIORITY.sync, async (tx) => {
      if (connection.signal.aborted || !events.get(eventId)) return null;
      return (await listsOf(tx, eventId)).at(-1) ?? startFreshList(tx, eventId);
    });
    if (!list) return true;

    const wasLoading = list.state === "loading";
    let coming = this.fetch(connection, eventId, list.cursor, wasLoading ? 0 : wait);
    for (;;) {
      const fetched = await coming;
      const { page } = fetched;
      if (page.more) {
        // The server prepares the next page while this one is written.
        coming = this.fetch(connection, eventId, page.cursor, 0);
        coming.catch(() => {});
        await new Promise<void>((resolve) => clock.after(0, resolve));
      }

      const expected: List = list;
      let writeStart = 0;
      list = await database.write(PRIORITY.sync, async (tx) => {
        writeStart = clock.now();
        return connection.signal.aborted ? null : this.store(tx, eventId, expected, fetched);
      });
      if (page.more) {
        this.pageSize.measured(
          changesIn(page),
          fetched.receivedAt - fetched.sentAt,
          clock.now() - writeStart
        );
      }
      const wasReplaced = list?.state !== expected.state || list.id !== expected.id;
      this.engine.announce(changesIn(page) > 0 || wasReplaced ? "records" : "status");
      if (!list) return false;
      if (page.more) continue;

      if (wasReplaced) await sweepDroppedLists(database);
      const ahead = this.engine.ticketsAhead.get(eventId);
      const wasLost = fetched.due.some((id) => ahead?.has(id));
      if (!wasLost && (list.total === page.total || ahead?.size)) return true;
      if (wasLoading) throw new Error(`The list has ${list.total} of ${page.total} tickets`);
      await database.write(PRIORITY.sync, async (tx) => {
        if (events.get(eventId)) await startFreshList(tx, eventId);
        tx.afterCommit(() => ahead?.clear());
      });
      return false;
    }
  }

  private async fetch(
    connection: Connection,
    eventId: string,
    cursor: string | null,
    wait: number
  ): Promise<Fetched> {
    const { clock, phone } = this.engine;
    const due = [...(this.engine.ticketsAhead.get(eventId) ?? [])];
    const sentAt = clock.now();
    const { deviceId } = phone.record;
    const request = { since: cursor ?? undefined, limit: this.pageSize.limit, wait, deviceId };
    const page = await this.pages.read(connection, eventId, request);
    const receivedAt = clock.now();
    this.listener.onPage();
    return { page, sentAt, receivedAt, due };
  }

  /** The page and its cursor, together. Null when the page does not belong in any list. */
  private async store(
    tx: Transaction,
    eventId: string,
    expected: List,
    { page, sentAt, receivedAt }: Fetched
  ): Promise<List | null> {
    const { events, phone } = this.engine;
    const current = (await listsOf(tx, eventId)).at(-1);
    if (current?.id !== expected.id || current.cursor !== expected.cursor) return null;

    await events.save(tx, page.event);
    await saveTeam(tx, eventId, page);
    await openQueue(tx, page.event);
    await phone.setClock(tx, { serverTime: page.serverTime, sentAt, receivedAt });

    const list = page.reset ? await startFreshList(tx, eventId) : current;
    if (list.role !== null && list.role !== page.event.role) {
      await startFreshList(tx, eventId);
      return null;
    }
    const copy = copyOf(this.engine, eventId);
    await storeRows(tx, copy, list, page.tickets);
    await storeCheckIns(tx, copy, list, page.checkIns);
    const ahead = this.engine.ticketsAhead.get(eventId);
    if (ahead?.size) tx.afterCommit(() => page.tickets.forEach(([id]) => ahead.delete(id)));
    const hasUndosToRetry =
      changesIn(page) > 0 && (await requeueWaitingUndos(tx, eventId, list.id));
    if (page.reset || hasUndosToRetry) tx.afterCommit(() => this.listener.onResendDue());
    return advanceList(tx, list, page);
  }
}
