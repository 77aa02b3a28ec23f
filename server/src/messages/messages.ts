import {
  type Channel,
  channelSchema,
  type Message,
  type MessageInput,
  type MessageList,
} from "@event-organizer/core";
import type { Context } from "../context";
import type { MessageRow } from "../db/sales-tables";
import type { Db } from "../db/tables";
import { spendMails } from "../delivery/mail-limit";
import { OUTBOX_TOPIC, requireChannel } from "../delivery/outbox";
import { ApiError, notFound } from "../errors";
import { type EventWrite, writeEvent } from "../events/write";
import { newId } from "../ids";
import { queueMessage } from "./audience";

function toMessage({ version, channels, ...row }: MessageRow): Message {
  const isDone = row.sentCount + row.failedCount >= row.recipientCount;
  return {
    ...row,
    channels: JSON.parse(channels) as Channel[],
    status: isDone ? "done" : "sending",
  };
}

async function admitMails(context: Context, write: EventWrite, metered: number): Promise<void> {
  const overLimit = await spendMails(context, write, metered);
  if (overLimit) throw overLimit;
  write.wakes.add(OUTBOX_TOPIC);
}

function measure(db: Db, messageId: string): Promise<{ people: number; metered: number }> {
  return db
    .selectFrom("deliveries")
    .select(({ fn, lit }) => [
      fn.count<number>("person").distinct().as("people"),
      fn.coalesce(fn.sum<number>("metered"), lit(0)).as("metered"),
    ])
    .where("messageId", "=", messageId)
    .executeTakeFirstOrThrow();
}

export function sendMessage(
  context: Context,
  eventId: string,
  userId: string,
  input: MessageInput
): Promise<{ message: Message; isNew: boolean }> {
  const id = input.id ?? newId();
  return writeEvent(context, eventId, async (write) => {
    const { db, event, now } = write;
    write.quiet = true;
    const earlier = await db
      .selectFrom("messages")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirst();
    if (earlier?.createdBy === userId && earlier.eventId === eventId) {
      return { message: toMessage(earlier), isNew: false };
    }
    if (earlier) throw new ApiError("conflict", "Another message has that id");

    for (const channel of input.channels) requireChannel(context, channel);
    await queueMessage(write, { ...input, id });
    const { people, metered } = await measure(db, id);
    await admitMails(context, write, metered);
    const row: MessageRow = {
      ...input,
      id,
      eventId,
      version: event.version,
      channels: JSON.stringify(input.channels),
      recipientCount: people,
      sentCount: 0,
      failedCount: 0,
      createdBy: userId,
      createdAt: now,
    };
    await db.insertInto("messages").values(row).execute();
    return { message: toMessage(row), isNew: true };
  });
}

export function retryMessage(context: Context, eventId: string, id: string): Promise<Message> {
  return writeEvent(context, eventId, async (write) => {
    const { db, now } = write;
    write.quiet = true;
    // First, since the row's lock keeps the worker from counting anyone meanwhile.
    const row = await db
      .updateTable("messages")
      .set("failedCount", 0)
      .where("id", "=", id)
      .where("eventId", "=", eventId)
      .returningAll()
      .executeTakeFirst();
    if (!row) throw notFound("message");
    const again = await db
      .updateTable("deliveries")
      .set({ status: "queued", error: null, attempts: 0, dueAt: now })
      .where("messageId", "=", id)
      .where("status", "=", "failed")
      .returning(["channel", "metered"])
      .execute();
    for (const { channel } of again) requireChannel(context, channel);
    await admitMails(context, write, again.filter(({ metered }) => metered).length);
    return toMessage(row);
  });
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
  };
}
