import { type Feed, type FeedQuery, may, toInstant } from "@event-organizer/core";
import type { Context } from "../context";
import { readSnapshot } from "../db/open";
import type { Db } from "../db/tables";
import { ApiError } from "../errors";
import { readEventRow, readStock, sumOf, toEvent } from "../events/view";
import { notMember } from "../team/access";
import { listMembers } from "../team/memberships";
import { listDoors } from "./doors";
import { type Page, type PageRequest, readPage, startPass } from "./feed-page";
import { type Cursor, recall, writeCursor } from "./history";

export interface FeedRequest {
  eventId: string;
  userId: string;
  query: FeedQuery;
  given: Cursor | null;
}

export interface Reading extends Pick<Page, "ticketRows" | "checkIns"> {
  about: Omit<Feed, "tickets">;
}

interface Asked extends FeedRequest {
  onlyNews: boolean;
}

type Outcome = Reading | null | ApiError;

interface Group {
  asked: Asked[];
  outcomes: Promise<Outcome[]>;
}

function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

async function readAll(db: Db, eventId: string, group: Asked[], now: number): Promise<Outcome[]> {
  const event = await readEventRow(db, eventId);
  const team = await listMembers(db, eventId);
  const heads = group.flatMap(({ given }) => given?.head ?? []);
  const isKnown = await recall(db, event, heads);
  const readShared = once(async () => ({
    stock: await readStock(db, eventId),
    doors: await listDoors(db, eventId),
    members: team.map(({ userId, displayName }) => ({ userId, displayName })),
  }));
  const lastPages = new Map<string, Page>();

  /** Each phone has its own limit, but all those that a last page fits can have it. */
  async function readOrShare(wanted: PageRequest): Promise<Page> {
    const key = JSON.stringify({ ...wanted, limit: null });
    const shared = lastPages.get(key);
    if (shared && shared.count <= wanted.limit) return shared;
    const page = await readPage(db, event, wanted);
    if (!page.rest) lastPages.set(key, page);
    return page;
  }

  async function readOne({ userId, query, given, onlyNews }: Asked): Promise<Outcome> {
    const member = team.find((each) => each.userId === userId);
    if (member?.status !== "active") return notMember();
    const cursor = given && isKnown(given.head) ? given : null;
    if (onlyNews && cursor && event.shownVersion <= cursor.head.version) return null;

    const page = await readOrShare({
      from: cursor?.pass ?? startPass(cursor?.head.version ?? 0, event.version),
      limit: query.limit,
      withAmounts: may(member.role, "seeFigures"),
      allWhole: query.format === "objects",
    });
    const { stock, doors, members } = await readShared();
    const about = {
      cursor: writeCursor({ head: event, pass: page.rest }),
      more: page.rest !== null,
      reset: Boolean(query.since) && cursor === null,
      total: sumOf(stock, "total"),
      event: toEvent(event, stock, member.role, now),
      serverTime: toInstant(now),
      members,
      doors,
    };
    return { ...page, about };
  }

  const outcomes: Outcome[] = [];
  for (const asked of group) outcomes.push(await readOne(asked));
  return outcomes;
}

/** One scan wakes all of an event's doors at once, and they share one reading of the database. */
export class FeedReader {
  readonly #forming = new Map<string, Group>();

  constructor(private readonly context: Context) {}

  read(request: FeedRequest): Promise<Reading> {
    return this.#join({ ...request, onlyNews: false }) as Promise<Reading>;
  }

  /** Null when the feed shows nothing new since the cursor was given. */
  readNews(request: FeedRequest): Promise<Reading | null> {
    return this.#join({ ...request, onlyNews: true });
  }

  async #join(one: Asked): Promise<Reading | null> {
    const group = this.#forming.get(one.eventId) ?? this.#form(one.eventId);
    const place = group.asked.push(one) - 1;
    const outcome = (await group.outcomes)[place] ?? null;
    if (outcome instanceof ApiError) throw outcome;
    return outcome;
  }

  /** It closes before its snapshot begins, so no one in it can miss the write that woke them. */
  #form(eventId: string): Group {
    const { db, clock } = this.context;
    const asked: Asked[] = [];
    const outcomes = Promise.resolve().then(() => {
      this.#forming.delete(eventId);
      return readSnapshot(db, (snapshot) => readAll(snapshot, eventId, asked, clock.now()));
    });
    this.#forming.set(eventId, { asked, outcomes });
    return { asked, outcomes };
  }
}
