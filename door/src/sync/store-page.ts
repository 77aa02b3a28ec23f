import type { FeedPage } from "@event-organizer/core";
import type { Connection, Engine } from "../engine";
import type { PageRequest } from "../ports";
import type { TimeReading } from "../server-clock";
import type { Transaction } from "../store/database";
import { advanceList, newestList, startList } from "../store/lists";
import { dropHearsay, dropUnlogged, signUnsigned, storeLog } from "../store/log";
import { openQueue } from "../store/queue";
import { relistSales } from "../store/sales";
import { provisionalTickets, storeFromFeed } from "../store/ticket-list";

export interface FetchedPage {
  eventId: string;
  request: PageRequest;
  page: FeedPage;
  time: TimeReading;
}

export interface StoredPage {
  /** The list's tickets, and the ids of those that the feed has yet to bring. */
  total: number;
  provisional: string[];
  /** This page completed a new list. */
  isNewlyLive: boolean;
  isResendDue: boolean;
  hasDroppedHearsay: boolean;
}

/**
 * Stores a page and its cursor together. Null when it no longer follows what the phone holds.
 * `hearsay` is the `latestHearsay` from before the reading began.
 */
export async function storePage(
  { events, phone }: Engine,
  tx: Transaction,
  { userId }: Connection,
  { eventId, request, page, time }: FetchedPage,
  hearsay: number | null
): Promise<StoredPage | null> {
  const held = events.get(eventId);
  const newest = await newestList(tx, eventId);
  if (!held || newest?.cursor !== request.since) return null;

  const event = await events.saveParts(tx, held, page, request.tags ?? null);
  if (page.team) await signUnsigned(tx, eventId, userId, page.team.keys.member);
  await openQueue(tx, event);
  await phone.setClock(tx, time);

  const logId = newest && !page.reset ? newest.logId : null;
  const list = newest && !page.isNewList ? newest : await startList(tx, eventId, logId);
  const givesWork = await storeLog(tx, event, list.logId, page.entries);
  await storeFromFeed(tx, event, list, page);
  await advanceList(tx, eventId, list, page);
  const isNewlyLive = !page.more && list.state === "loading";
  if (isNewlyLive) await dropUnlogged(tx, event, list.logId);
  const hasDroppedHearsay =
    !page.more && hearsay !== null && (await dropHearsay(tx, event, hearsay));
  const lacksSales = isNewlyLive && (await relistSales(tx, event, list));

  return {
    total: (await newestList(tx, eventId))?.total ?? 0,
    provisional: await provisionalTickets(tx, list.id),
    isNewlyLive,
    isResendDue: page.reset || givesWork || lacksSales,
    hasDroppedHearsay,
  };
}
