import {
  type Channel,
  channelSchema,
  type Message,
  type MessageList,
  type UnreachedPage,
} from "@event-organizer/core";
import type { Context } from "../context";
import type { MessageRow } from "../db/delivery-tables";
import type { Db } from "../db/tables";
import { listPauses } from "../delivery/channel-pause";
import { notFound } from "../errors";

const UNREACHED_PAGE = 50;

export function toMessage({
  version,
  listedTo,
  listedCount,
  channels,
  ...row
}: MessageRow): Message {
  const isDone = row.sentCount + row.failedCount >= row.recipientCount;
  return {
    ...row,
    channels: JSON.parse(channels) as Channel[],
    status: isDone ? "done" : "sending",
  };
}

export function findMessage(db: Db, id: string): Promise<MessageRow | undefined> {
  return db.selectFrom("messages").selectAll().where("id", "=", id).executeTakeFirst();
}

export async function readMessage(db: Db, eventId: string, id: string): Promise<MessageRow> {
  const message = await findMessage(db, id);
  if (message?.eventId !== eventId) throw notFound("message");
  return message;
}

export async function listMessages(
  { db, outside }: Context,
  eventId: string
): Promise<MessageList> {
  const rows = await db
    .selectFrom("messages")
    .selectAll()
    .where("eventId", "=", eventId)
    .orderBy("version", "desc")
    .execute();
  return {
    messages: rows.map(toMessage),
    channels: channelSchema.options.filter((channel) => outside[channel]),
    paused: (await listPauses(db)).filter(({ channel }) => outside[channel]),
  };
}

/** A page holds whole people, so that it can end on one. */
export async function listUnreached(db: Db, messageId: string, after = ""): Promise<UnreachedPage> {
  const failed = db
    .selectFrom("deliveries")
    .where("messageId", "=", messageId)
    .where("status", "=", "failed")
    .where("person", ">", after)
    .orderBy("person");
  const [last, further] = await failed
    .select("person")
    .offset(UNREACHED_PAGE - 1)
    .limit(2)
    .execute();
  const next = further ? (last?.person ?? null) : null;
  const rows = await failed
    .select(["name", "channel", "address", "error"])
    .$if(next !== null, (query) => query.where("person", "<=", next))
    .execute();
  return {
    unreached: rows.map(({ error, ...to }) => ({ ...to, reason: error ?? "" })),
    next,
  };
}
