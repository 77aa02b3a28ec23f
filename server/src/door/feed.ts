import { FEED_FORMAT, type FeedQuery } from "@event-organizer/core";
import type { Context } from "../context";
import { readSnapshot } from "../db/open";
import type { Db } from "../db/tables";
import { ApiError } from "../errors";
import { readEventRow } from "../events/view";
import { feedTopic } from "../events/write";
import { notMember } from "../team/access";
import { listMembers } from "../team/memberships";
import { type Cursor, isAtEnd, lookUpHeads, readCursor } from "./cursor";
import { noteFeedContact } from "./doors";
import { type WritePage, writeAppPage, writeWholeTickets } from "./pages";
import { type Snapshot, takeSnapshot } from "./snapshot";

type Json = Buffer | string;

interface Poll {
  userId: string;
  query: FeedQuery;
  given: Cursor | null;
  writePage: WritePage;
  /** Then a reading with nothing new gives null. */
  mayWait: boolean;
}

type Answer = Json | null | ApiError;

const FORMATS = new Map([
  ["objects", writeWholeTickets],
  [FEED_FORMAT, writeAppPage],
]);

async function answerAll(db: Db, eventId: string, polls: Poll[], now: number): Promise<Answer[]> {
  const event = await readEventRow(db, eventId);
  const team = await listMembers(db, eventId);
  const heads = polls.flatMap(({ given }) => given?.head ?? []);
  const isKnown = await lookUpHeads(db, event, heads);
  let snapshot: Snapshot | undefined;

  async function answer({ userId, query, given, writePage, mayWait }: Poll): Promise<Answer> {
    const member = team.find((each) => each.userId === userId);
    if (member?.status !== "active") return notMember();
    const cursor = given && isKnown(given.head) ? given : null;
    if (mayWait && cursor && event.shownVersion <= cursor.head.version) return null;
    snapshot ??= await takeSnapshot(db, event, team, now);
    return writePage(snapshot, { member, query, cursor });
  }

  const answers: Answer[] = [];
  for (const poll of polls) answers.push(await answer(poll));
  return answers;
}

export class FeedService {
  readonly #gathering = new Map<string, { polls: Poll[]; answers: Promise<Answer[]> }>();

  constructor(private readonly context: Context) {}

  async read(eventId: string, userId: string, query: FeedQuery): Promise<Json> {
    const writePage = FORMATS.get(query.format);
    if (!writePage) {
      throw new ApiError(
        "update_app",
        "This server no longer speaks this app's format. Update the app"
      );
    }
    const given = query.since ? readCursor(query.since) : null;
    const poll = { userId, query, given, writePage };
    let isNoted = false;
    const look = async (mayWait: boolean): Promise<Json | null> => {
      const json = await this.#join(eventId, { ...poll, mayWait });
      // Only a member's call is noted, and before it is held: the count in it may be urgent.
      if (!isNoted) noteFeedContact(this.context, eventId, userId, query);
      isNoted = true;
      return json;
    };
    const isCaughtUp = given !== null && isAtEnd(given) && !query.relist;
    const hold = { topic: feedTopic(eventId), seconds: query.wait };
    const news =
      isCaughtUp && query.wait > 0
        ? await this.context.wakeups.hold(hold, () => look(true), Boolean)
        : null;
    return news ?? ((await look(false)) as Json);
  }

  /**
   * One scan wakes all of an event's doors at once, and they share one reading of the database.
   * A group closes before its snapshot begins, so no one in it can miss the write that woke them.
   */
  async #join(eventId: string, poll: Poll): Promise<Json | null> {
    let group = this.#gathering.get(eventId);
    if (!group) {
      const { db, clock } = this.context;
      const polls: Poll[] = [];
      const answers = Promise.resolve().then(() => {
        this.#gathering.delete(eventId);
        return readSnapshot(db, (snapshot) => answerAll(snapshot, eventId, polls, clock.now()));
      });
      this.#gathering.set(eventId, (group = { polls, answers }));
    }
    const place = group.polls.push(poll) - 1;
    const answer = (await group.answers)[place] ?? null;
    if (answer instanceof ApiError) throw answer;
    return answer;
  }
}
