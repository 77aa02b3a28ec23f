import {
  type Entry,
  type Event,
  FEED_FORMAT,
  type FeedPage,
  feedPageSchema,
  type Feed,
  feedSchema,
  type Receipt,
  receiptSchema,
  type Upload,
} from "@event-organizer/core";
import { parseEntry } from "../../src/store/entries";
import { bodyOf, type Caller } from "./caller";
import type { TestServer } from "./server";

/** All that the server holds of the door log, refusals included, oldest first. */
export async function entriesOn({ context }: Pick<TestServer, "context">): Promise<Entry[]> {
  const rows = await context.db.selectFrom("entries").select("data").orderBy("version").execute();
  return rows.map(parseEntry).sort((a, b) => a.countsAt.localeCompare(b.countsAt));
}

/** The door's two calls for one member, with replies checked against core's schemas. */
export function doorOf(member: Caller, event: Pick<Event, "id">, deviceId = "phone") {
  async function read(query: Record<string, string | number> = {}): Promise<Feed> {
    const search = new URLSearchParams(query as Record<string, string>);
    return feedSchema.parse(await bodyOf(member.get(`/events/${event.id}/tickets?${search}`)));
  }
  async function page(query: Record<string, string | number> = {}): Promise<FeedPage> {
    const search = new URLSearchParams({ ...query, format: FEED_FORMAT });
    return feedPageSchema.parse(await bodyOf(member.get(`/events/${event.id}/tickets?${search}`)));
  }
  async function send(upload: Partial<Upload> = {}): Promise<Receipt> {
    const body = { deviceId, scans: [], ...upload };
    return receiptSchema.parse(await bodyOf(member.post(`/events/${event.id}/scans`, body)));
  }
  return {
    read,
    page,
    send,
    results: async (...scans: Upload["scans"]) =>
      (await send({ scans })).scans.map(({ result, rejected }) => rejected ?? result),
    undo: async (scanId: string, undoneAt: string) =>
      (await send({ undos: [{ scanId, undoneAt }] })).undos[0]!.rejected,
    ticket: async ({ id }: { id: string }) => (await read()).tickets.find((one) => one.id === id)!,
  };
}
