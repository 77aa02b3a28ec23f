import { type Channel, type Message, toInstant } from "@event-organizer/core";
import type { Context } from "../context";
import { isAmong } from "../db/bulk";
import type { DeliveryRow, MessageRow } from "../db/delivery-tables";
import { giveWay, SLICE_ROWS } from "../db/slices";
import type { Db } from "../db/tables";
import { STOPPED } from "../delivery/compose";
import { returnMails, spendMails } from "../delivery/mail-limit";
import { OUTBOX_TOPIC, PRIORITY, requireChannel } from "../delivery/outbox";
import { type EventWrite, writeEvent } from "../events/write";
import { formerAddresses } from "./audience";
import { isOneOf, lockMessage, recount } from "./progress";
import { readMessage, toMessage } from "./view";

const NO_TICKET = "No longer has a ticket";

type Status = DeliveryRow["status"];

function updateThose(db: Db, messageId: string, status: Status, people: string[]) {
  return db
    .updateTable("deliveries")
    .where("messageId", "=", messageId)
    .where("status", "=", status)
    .where(isOneOf(people));
}

function countMetered(rows: readonly Pick<DeliveryRow, "metered">[]): number {
  return rows.filter(({ metered }) => metered).length;
}

/** Runs `change` for the people with a delivery in that status, a slice in each transaction. */
async function forPeopleWith(
  context: Context,
  { id, eventId }: MessageRow,
  status: Status,
  change: (write: EventWrite, people: string[]) => Promise<void>
): Promise<void> {
  for (let after: string | undefined = ""; after !== undefined; await giveWay()) {
    const from: string = after;
    after = await writeEvent(context, eventId, async (write) => {
      write.quiet = true;
      await lockMessage(write.db, id);
      const rows = await write.db
        .selectFrom("deliveries")
        .select("person")
        .where("messageId", "=", id)
        .where("status", "=", status)
        .where("person", ">", from)
        .orderBy("person")
        .limit(SLICE_ROWS)
        .execute();
      const people = [...new Set(rows.flatMap(({ person }) => person ?? []))];
      await recount(write.db, id, people, () => change(write, people));
      return rows.length < SLICE_ROWS ? undefined : people.at(-1);
    });
  }
}

/** What is being sent right now is left to its sender, who soon sees that the message is stopped. */
export function failWaiting(context: Context, message: MessageRow): Promise<void> {
  return forPeopleWith(context, message, "queued", async ({ db }, people) => {
    const failed = await updateThose(db, message.id, "queued", people)
      .set({ status: "failed", error: STOPPED })
      .where("claim", "is", null)
      .returning("metered")
      .execute();
    await returnMails({ ...context, db }, message.eventId, countMetered(failed));
  });
}

export async function stopMessage(context: Context, eventId: string, id: string): Promise<Message> {
  const { db, clock } = context;
  const message = await readMessage(db, eventId, id);
  if (toMessage(message).status === "done") return toMessage(message);
  await db
    .updateTable("messages")
    .set("stoppedAt", toInstant(clock.now()))
    .where("id", "=", id)
    .execute();
  await failWaiting(context, message);
  return toMessage(await readMessage(db, eventId, id));
}

export async function retryMessage(
  context: Context,
  eventId: string,
  id: string
): Promise<Message> {
  const message = await readMessage(context.db, eventId, id);
  const channels = JSON.parse(message.channels) as Channel[];
  const former = await formerAddresses(context.reader, { id, eventId, channels });
  await forPeopleWith(context, message, "failed", async (write, people) => {
    const { db, now, wakes } = write;
    await db.updateTable("messages").set("stoppedAt", null).where("id", "=", id).execute();
    const failed = await updateThose(db, id, "failed", people)
      .set("error", NO_TICKET)
      .returning(["id", "channel", "address", "metered"])
      .execute();
    const again = failed.filter(({ address }) => !former.has(address));
    for (const { channel } of again) requireChannel(context, channel);
    const overLimit = await spendMails(context, write, countMetered(again));
    if (overLimit) throw overLimit;
    await db
      .updateTable("deliveries")
      .set({ status: "queued", error: null, attempts: 0, priority: PRIORITY.message, dueAt: now })
      .where(
        isAmong(
          "id",
          again.map((delivery) => delivery.id)
        )
      )
      .execute();
    wakes.add(OUTBOX_TOPIC);
  });
  return toMessage(await readMessage(context.db, eventId, id));
}
