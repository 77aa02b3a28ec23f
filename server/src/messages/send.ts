import type { Message, MessageInput } from "@event-organizer/core";
import type { Context } from "../context";
import type { MessageRow } from "../db/delivery-tables";
import type { Db } from "../db/tables";
import { spendMails } from "../delivery/mail-limit";
import { requireChannel } from "../delivery/outbox";
import { ApiError } from "../errors";
import { writeEvent } from "../events/write";
import { newId } from "../ids";
import { readList, total } from "./audience";
import { type Lister, listSlice } from "./listing";
import { findMessage, toMessage } from "./view";

type Identity = Pick<MessageRow, "id" | "eventId" | "createdBy">;

interface Sent {
  message: Message;
  isNew: boolean;
}

async function findRepeat(db: Db, { id, eventId, createdBy }: Identity): Promise<Sent | null> {
  const earlier = await findMessage(db, id);
  if (!earlier) return null;
  if (earlier.createdBy !== createdBy || earlier.eventId !== eventId) {
    throw new ApiError("conflict", "Another message has that id");
  }
  return { message: toMessage(earlier), isNew: false };
}

export async function sendMessage(
  context: Context,
  lister: Lister,
  { eventId, userId }: Record<"eventId" | "userId", string>,
  input: MessageInput
): Promise<Sent> {
  const identity = { id: input.id ?? newId(), eventId, createdBy: userId };
  const repeat = await findRepeat(context.db, identity);
  if (repeat) return repeat;
  for (const channel of input.channels) requireChannel(context, channel);
  const list = await readList(context.reader, { ...input, eventId });

  const created = await writeEvent(context, eventId, async (write) => {
    const { db, event, now } = write;
    write.quiet = true;
    // Its twin may have come in while the list was read.
    const twin = await findRepeat(db, identity);
    if (twin) return twin;
    const overLimit = await spendMails(context, write, total(list, "metered"));
    if (overLimit) throw overLimit;
    const row: MessageRow = {
      ...input,
      ...identity,
      version: event.version,
      channels: JSON.stringify(input.channels),
      recipientCount: 0,
      sentCount: 0,
      failedCount: 0,
      createdAt: now,
      stoppedAt: null,
      listedTo: null,
      listedCount: null,
    };
    await db.insertInto("messages").values(row).execute();
    return listSlice(write, row, list);
  });
  if ("message" in created) return created;
  lister.finish(created, list.slice(1));
  return { message: toMessage(created), isNew: true };
}
