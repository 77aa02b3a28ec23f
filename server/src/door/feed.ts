import { type FeedQuery, type TicketRow, unpackTicket } from "@event-organizer/core";
import type { Context } from "../context";
import { feedTopic } from "../events/write";
import { withCaller } from "./doors";
import { FeedReader, type Reading } from "./feed-reader";
import { readCursor } from "./history";
import { UploadNews } from "./upload-news";

type ReadFeed = (eventId: string, userId: string, query: FeedQuery) => Promise<Buffer | string>;

function asObjects(rows: Buffer, eventId: string): Buffer {
  const tickets = (JSON.parse(`[${rows}]`) as TicketRow[]).map((row) => unpackTicket(row, eventId));
  return Buffer.from(JSON.stringify(tickets).slice(1, -1));
}

function listed(name: string, parts: Buffer[]): (string | Buffer)[] {
  return [`"${name}":[`, ...parts.flatMap((part, index) => (index ? [",", part] : part)), "],"];
}

/** Stored rows go out without being parsed. */
function toJson({ ticketRows, checkIns, about }: Reading, format: FeedQuery["format"]): Buffer {
  const lists =
    format === "compact"
      ? [...listed("tickets", ticketRows), ...listed("checkIns", checkIns)]
      : listed(
          "tickets",
          ticketRows.map((rows) => asObjects(rows, about.event.id))
        );
  const pieces = ["{", ...lists, JSON.stringify(about).slice(1)];
  return Buffer.concat(pieces.map((each) => (typeof each === "string" ? Buffer.from(each) : each)));
}

/** The returned function gives the reply's JSON. */
export function createFeed(context: Context): ReadFeed {
  const { clock, wakeups } = context;
  const reader = new FeedReader(context);

  return async (eventId, userId, query) => {
    const seenAt = clock.now();
    const given = query.since ? readCursor(query.since) : null;
    const request = { eventId, userId, query, given };
    const readNews = async (note: unknown): Promise<UploadNews | Reading | null> =>
      note instanceof UploadNews && query.brief && given && note.isAllSince(given.head, query.limit)
        ? note
        : reader.readNews(request);
    const mayWait = given?.pass === null && query.wait > 0;
    const hold = { topic: feedTopic(eventId), seconds: query.wait };
    const news = mayWait ? await wakeups.hold(hold, readNews, Boolean) : null;
    if (news instanceof UploadNews) return news.toBulletin();

    const reading = news ?? (await reader.read(request));
    const { deviceId } = query;
    const { about } = reading;
    if (deviceId) about.doors = withCaller(context, about.doors, { eventId, deviceId, seenAt });
    return toJson(reading, query.format);
  };
}
