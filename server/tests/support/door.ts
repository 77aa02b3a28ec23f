import {
  type Event,
  type Feed,
  feedSchema,
  type Receipt,
  receiptSchema,
  type Upload,
} from "@event-organizer/core";
import { bodyOf, type Caller } from "./caller";

/** The door's two calls for one member, with replies checked against core's schemas. */
export function doorOf(member: Caller, event: Pick<Event, "id">, deviceId = "phone") {
  async function read(query: Record<string, string | number> = {}): Promise<Feed> {
    const search = new URLSearchParams(query as Record<string, string>);
    return feedSchema.parse(await bodyOf(member.get(`/events/${event.id}/tickets?${search}`)));
  }
  async function send(upload: Partial<Upload> = {}): Promise<Receipt> {
    const body = { deviceId, scans: [], ...upload };
    return receiptSchema.parse(await bodyOf(member.post(`/events/${event.id}/scans`, body)));
  }
  return {
    read,
    send,
    results: async (...scans: Upload["scans"]) =>
      (await send({ scans })).scans.map(({ result, rejected }) => rejected ?? result),
    undo: async (scanId: string, undoneAt: string) =>
      (await send({ undos: [{ scanId, undoneAt }] })).undos[0]!.rejected,
    ticket: async ({ id }: { id: string }) => (await read()).tickets.find((one) => one.id === id)!,
  };
}
