import { type ParsedUpload, type Receipt, toInstant } from "@event-organizer/core";
import type { Context } from "../context";
import { readEventRow } from "../events/view";
import { type EventWrite, writeEvent } from "../events/write";
import { notMember } from "../team/access";
import { receiveSales } from "../tickets/door-sales";
import { type Authors, readAuthors } from "./authors";
import { lookUpHeads, readMark, writeMark } from "./cursor";
import { noteContacts } from "./doors";
import { Ledger } from "./ledger";
import {
  type Answers,
  answerSales,
  type Delivery,
  enterItems,
  idsIn,
  salesIn,
  sizeOf,
} from "./upload-items";

export interface SentUpload {
  userId: string;
  upload: ParsedUpload;
}

type Scope = Pick<EventWrite, "db" | "event" | "now">;

type AllAnswers = Answers & Pick<Receipt, "sales">;

const NO_ANSWERS: AllAnswers = { sales: [], scans: [], undos: [], entries: [] };

/** The uploads of present and former members, whose doors are noted as seen. */
async function takeDeliveries(
  { db, event, now }: Scope,
  authors: Authors,
  sent: SentUpload[]
): Promise<Delivery[]> {
  const accepted = sent.flatMap(({ userId, upload }) => {
    const sender = authors.sender(userId);
    return sender ? { upload, sender } : [];
  });
  // Throwing takes the write back, so that a stranger's upload leaves no trace.
  if (accepted.length === 0) throw notMember();
  const contacts = accepted
    .filter(({ sender }) => sender.hasAccess)
    .map(({ upload: { deviceId, deviceName, pending }, sender: { userId } }) => ({
      eventId: event.id,
      deviceId,
      userId,
      name: deviceName,
      lastSeenAt: now,
      pending: pending ?? null,
    }));
  const names = await noteContacts(db, contacts);
  return accepted.map(({ upload, sender }) => ({
    upload,
    sender,
    doorName: upload.deviceName ?? names.get(upload.deviceId) ?? null,
  }));
}

async function acknowledge(
  { db, event, now }: Scope,
  answered: { upload: ParsedUpload; answers: AllAnswers }[]
): Promise<Map<ParsedUpload, Receipt>> {
  const heads = answered.map(({ upload }) => (upload.mark ? readMark(upload.mark) : null));
  const isKnown = await lookUpHeads(
    db,
    event,
    heads.filter((head) => head !== null)
  );
  const mark = writeMark(event);
  return new Map(
    answered.map(({ upload, answers }, index) => {
      const head = heads[index];
      const forgotten = Boolean(upload.mark) && !(head && isKnown(head));
      return [upload, { ...answers, serverTime: now, mark, forgotten }];
    })
  );
}

/** Takes any number of one event's uploads in one commit. Someone never on the team gets no receipt. */
export async function receiveUploads(
  context: Context,
  eventId: string,
  sent: SentUpload[]
): Promise<Map<ParsedUpload, Receipt>> {
  if (sent.every(({ upload }) => sizeOf(upload) === 0)) {
    const { db, clock } = context;
    const scope = { db, event: await readEventRow(db, eventId), now: toInstant(clock.now()) };
    const heartbeats = await takeDeliveries(scope, await readAuthors(scope), sent);
    return acknowledge(
      scope,
      heartbeats.map(({ upload }) => ({ upload, answers: NO_ANSWERS }))
    );
  }
  return writeEvent(context, eventId, async (write) => {
    const authors = await readAuthors(write);
    const deliveries = await takeDeliveries(write, authors, sent);
    const sales = await receiveSales(
      context,
      write,
      deliveries.flatMap((delivery) => salesIn(authors, delivery))
    );
    const ledger = await Ledger.open(
      write,
      deliveries.flatMap(({ upload }) => idsIn(upload))
    );
    const entered = deliveries.map((delivery) => ({
      upload: delivery.upload,
      answer: enterItems(ledger, authors, delivery),
    }));
    write.quiet = !(await ledger.save()) && !sales.isAnyNew;
    return acknowledge(
      write,
      entered.map(({ upload, answer }) => ({
        upload,
        answers: { ...answer(), sales: answerSales(upload, sales.stored) },
      }))
    );
  });
}
